import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { formatFault } from '../content/compile';
import { buildSampleMedia, renderKind } from '../content/testing/media';
import { compileSample, edit, setOf, WORDS } from '../content/testing/sample';
import { buildMedia } from './build';
import { bundledIndex } from './bundled';

const REWORDED = edit(WORDS, 'next spring', 'next year');

describe('buildMedia', () => {
  it('rebuilds only what changed, and removes only its own unused files', async () => {
    const { output } = await buildSampleMedia();
    writeFileSync(join(output.dir, 'notes.txt'), '');
    const compiled = compileSample(REWORDED);
    expect(await buildMedia(compiled, output, renderKind)).toEqual({
      built: 1,
      removed: 1,
      failures: [],
    });
    expect(new Set(readdirSync(output.dir))).toEqual(
      new Set([...compiled.media.keys(), 'notes.txt']),
    );
  });

  it('keeps the media of a file that has a fault', async () => {
    const { output } = await buildSampleMedia();
    const compiled = compileSample(edit(setOf(2), 'answer: C', 'answer: D'));
    expect(await buildMedia(compiled, output, renderKind)).toMatchObject({ removed: 0 });
  });

  it('names the line of a clip that fails halfway, and changes nothing', async () => {
    const { output } = await buildSampleMedia();
    const published = () => [readdirSync(output.dir), readFileSync(output.index, 'utf8')];
    const before = published();
    const { failures } = await buildMedia(
      compileSample(REWORDED),
      output,
      async (source, draft) => {
        await renderKind(source, draft);
        throw new Error('disk full');
      },
    );
    expect(failures.map(formatFault)).toEqual([
      expect.stringMatching(/storage\.yaml:13: disk full/),
    ]);
    expect(published()).toEqual(before);
  });
});

describe('own files', () => {
  const withOwn = (field: string, bytes: string, savedAs = 'của-tôi.bin') => {
    const { course, media } = compileSample({
      ...edit(WORDS, 'pos: verb', `pos: verb\n    ${field}: của-tôi.bin`),
      [`own/${savedAs}`]: bytes,
    });
    const word = course.vocabTopics[0]?.words[0];
    const names = [word?.audio, word?.example.audio, word?.image];
    return { names, kinds: names.map((name) => media.get(name ?? '')?.kind) };
  };

  it.each([
    ['recording', ['recording', 'speech', 'emoji']],
    ['exampleRecording', ['speech', 'recording', 'emoji']],
    ['photo', ['speech', 'speech', 'photo']],
  ])('take the place of built ones, by %s', (field, kinds) => {
    expect(withOwn(field, 'bytes').kinds).toEqual(kinds);
  });

  it('are known by their bytes, wherever the project is', () => {
    const { names } = withOwn('photo', 'first');
    expect(withOwn('photo', 'first').names).toEqual(names);
    expect(withOwn('photo', 'second').names).not.toEqual(names);
  });

  it('are found under a name with decomposed accents', () => {
    expect(withOwn('photo', 'bytes', 'của-tôi.bin'.normalize('NFD')).kinds).toContain('photo');
  });
});

describe('bundledIndex', () => {
  it.each([
    ['placement-1', /vocabulary|placement-1/],
    ['placement-2', /vocabulary/],
  ])('lists the first topic and the first placement form, given %s', (form, bundled) => {
    const [question = ''] = Object.values(
      edit(setOf(2), 'Dana', 'Omar', edit(setOf(2), 'p2-99', 'pl-p2')),
    );
    const { course, media, placeOf } = compileSample({ [`tests/${form}/part2.yaml`]: question });
    const names = [...media]
      .filter(([, source]) => bundled.test(placeOf(source).file))
      .map(([name]) => name);
    expect(bundledIndex(course).match(/(?<=public\/media\/)[\w.]+/g)).toEqual(names.sort());
  });
});

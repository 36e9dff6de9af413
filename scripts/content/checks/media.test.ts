import { truncateSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { formatFault } from '../compile';
import { buildSampleMedia } from '../testing/media';
import { compileSample, edit, WORDS } from '../testing/sample';
import { checkCourse } from './index';
import { checkMedia } from './media';

describe('the media check', () => {
  it('passes after a build', async () => {
    const { compiled, output } = await buildSampleMedia();
    expect([...checkMedia(compiled, output)]).toEqual([]);
  });

  it.each([
    /01-storage\.yaml:13: media is missing or out of date/,
    /media:1: unused files: 1/,
    /index\.ts:1: the list of bundled media is out of date/,
  ])('reports %s once a spoken text changes', async (report) => {
    const { output } = await buildSampleMedia();
    const faults = checkCourse(compileSample(edit(WORDS, 'next spring', 'next year')), output);
    expect(faults.map(formatFault)).toContainEqual(expect.stringMatching(report));
  });

  it('holds the size limit', async () => {
    const { compiled, output } = await buildSampleMedia();
    const [name = ''] = compiled.media.keys();
    truncateSync(join(output.dir, name), 90e6);
    expect([...checkMedia(compiled, output)]).toEqual([
      { file: output.dir, line: 1, cause: 'megabytes of media: 91, expected 0 to 90' },
    ]);
  });
});

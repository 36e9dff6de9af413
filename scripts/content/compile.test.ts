import { describe, expect, it } from 'vitest';
import { formatFault } from './compile';
import { fault, faultsOf, itReports } from './testing/faults';
import { ARTICLE, compileSample, edit, LESSON, SAMPLE, setOf, WORDS } from './testing/sample';

describe('a sound course', () => {
  const savings: Record<string, (text: string) => string> = {
    'a byte-order mark': (text) => `\uFEFF${text}`,
    CRLF: (text) => text.replaceAll('\n', '\r\n'),
    'decomposed accents': (text) => text.normalize('NFD'),
    'no-break spaces': (text) => text.replaceAll(' ', '\u00A0'),
  };

  it.each(Object.entries(savings))('is the same when saved with %s', (_, save) => {
    const saved = Object.entries(SAMPLE).map(([path, text]) => [path, save(text)] as const);
    const { course, faults } = compileSample(Object.fromEntries(saved));
    expect(faults).toEqual([]);
    expect(course).toEqual(compileSample().course);
  });

  it('ignores the files that an operating system leaves', () => {
    expect(compileSample({ '.DS_Store': '', 'articles/Thumbs.db': '' }).faults).toEqual([]);
  });

  it('gets a new version when a text changes', () => {
    const edited = compileSample(edit(ARTICLE, 'Scan First', 'Look First'));
    expect(edited.course.version).not.toBe(compileSample().course.version);
  });

  it('interpolates the conversion table in steps of 5', () => {
    const { listening } = compileSample().course.conversion;
    expect([0, 25, 51, 100].map((raw) => listening[raw])).toEqual([5, 130, 260, 495]);
  });

  it('keeps markup, numbers and keywords in a text as typed', () => {
    const options = ['<b>A & B</b>', '1.50', 'null', 'No **way**'];
    const { course } = compileSample(
      edit(setOf(5), 'who, whose, their, which', options.join(', ')),
    );
    const set = course.sets.find(({ part }) => part === 5);
    expect(set?.groups[0]?.questions[0]?.options).toEqual(options);
  });
});

describe('a faulty file', () => {
  it('is left out with its media, and every fault is reported at once', () => {
    const { course, media, faults } = compileSample({
      ...edit(setOf(2), 'indirect-reply', 'guessing'),
      ...edit(setOf(5), 'answer: B', 'answer: E'),
    });
    expect(faults.map(formatFault)).toEqual([
      expect.stringMatching(/p2-99\.yaml:11: "guessing" is neither/),
      expect.stringMatching(/p5-99\.yaml:5: questions\.answer/),
    ]);
    expect(course.sets.map(({ part }) => part)).toEqual([1, 3, 4, 6, 7]);
    expect(media.size).toBe(compileSample().media.size - 1);
  });

  it('is refused in another encoding', () => {
    const { faults } = compileSample({ [LESSON]: Buffer.from('\uFEFF## Rule', 'utf16le') });
    expect(faults.map(formatFault)).toEqual([expect.stringMatching(/en\.md:1: save .* UTF-8/)]);
  });

  it.each([
    ['not part of the course', 'practice/p5-98.yaml', 'practice/p5-98.yaml'],
    ['the file is missing', 'tests/full-1/part5.yaml', 'tests/full-1/part6.yaml'],
    ['the file is missing', 'articles/new.yaml', 'articles/new.vi.md'],
  ])('%s, after adding %s', (cause, added, named) => {
    expect(faultsOf({ [added]: '' }, named)).toEqual([fault(cause)]);
  });

  it('cannot retire one part of a form', () => {
    const path = 'tests/full-1/part5.yaml';
    const part = `retired: true\n${SAMPLE[setOf(5)]?.replace('p5-99', 'ft1-p5')}`;
    expect(faultsOf({ [path]: part }, path)).toContainEqual(fault('in its form.yaml'));
  });

  itReports(setOf(5), [
    ['check the indentation', 'Tenants ____', 'Note: Tenants ____'],
    ['Tabs are not allowed', '    answer', '\tanswer'],
    ['the file is empty', /[^]*/, ''],
    ['is cut from the value', 'rental office', 'office #2'],
    ['starts with "*"', 'Tenants ____', '*Tenants ____'],
    ['starts with "&"', 'Tenants ____', '&Tenants ____'],
    ['unknown field "level"', 'difficulty:', 'level:'],
    ['explanation.vi: is missing', / +vi:[^]*/, '', 'explanation:'],
    ['one blank of four underscores', '____', '___'],
    ['two of them are the same', 'their, which', 'their, their'],
    ['id "p2-99-01" is already used at', 'p5-99-01', 'p2-99-01'],
  ]);

  itReports(setOf(1), [
    ['scenes/nobody.yaml is missing', 'woman-typing', 'nobody'],
    ['own/desk.jpg is missing', 'scene: woman-typing', 'photo: desk.jpg'],
    ['needs a "scene" or a "photo"', 'scene: woman-typing', '', 'id: p1-99-01'],
  ]);

  itReports(setOf(3), [
    ['must have 2 cells', '| $65 |', '| $65 | each |', 'text: |'],
    ['at most 4 columns', '| Rate |', '| Rate | a | b | c |', 'text: |'],
    ['a chat has "messages"', 'kind: list', 'kind: chat', 'graphic:'],
    ['start each turn with its own', '- woman:', '  woman:', '- man: Hello'],
  ]);

  itReports(WORDS, [
    ['headword "enlarge" is already used at', 'word: deposit', 'word: Enlarge'],
    ['must be English letters', 'word: deposit', 'word: deposit.'],
    ['needs a "picture"', 'picture: [money-bag]', '', 'word: deposit'],
    ['scenes/vault.yaml is missing', 'picture: [money-bag]', 'scene: vault'],
    ['no emoji is named "cash-bag"', 'money-bag', 'cash-bag'],
    ['without slashes', 'dɪˈpɑːzɪt', '/dɪˈpɑːzɪt/'],
    ['must be ARPAbet', 'pos: verb', 'pos: verb\n    say: { plan: plan }', 'say:'],
  ]);

  itReports(ARTICLE, [
    ['920 or more', 'sample: true', 'author: Lan\nauthorScore: 915', 'authorScore'],
    ['give either "author"', 'sample: true', 'author: Lan', 'part: 1'],
  ]);

  itReports('conversion.yaml', [
    ['must rise from 5 to 495', '255', '500'],
    ['each raw score must appear once', '0, 50', '0, 25, 50'],
  ]);

  itReports('scenes/woman-typing.yaml', [['unknown field "colour"', 'desk', 'desk, colour: red']]);
});

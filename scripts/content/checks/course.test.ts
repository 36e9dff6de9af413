import { describe, expect, it } from 'vitest';
import { PARTS } from '../../../domain/exam';
import { compileCourse } from '../compile';
import { fault, faultsOf } from '../testing/faults';
import {
  compileSample,
  edit,
  SAMPLE,
  setOf,
  SUBTOPIC,
  WORDS,
  writeProject,
} from '../testing/sample';
import { checkCourse, checkFiles } from './index';
import { countCourse } from './totals';

/** The sample's set for `part`, its questions repeated under new ids. */
function repeated(part: number, times: number) {
  const [heading, ...items] = (SAMPLE[setOf(part)] ?? '').split('\n');
  const copy = (_: unknown, n: number) => items.join('\n').replaceAll('id: ', `id: copy${n}-`);
  return [heading, ...Array.from({ length: times }, copy)].join('\n');
}

const formOf = (folder: string) =>
  Object.fromEntries(
    PARTS.map((part) => [
      `${folder}/part${part}.yaml`,
      repeated(part, 1).replace(/difficulty: \w+/g, 'difficulty: easy'),
    ]),
  );

describe('sizes', () => {
  it('are all that the sample is faulted for', () => {
    const causes = checkFiles(compileSample(), () => true).map(({ cause }) => cause.split(':')[0]);
    expect(new Set(causes)).toEqual(
      new Set([
        'theory questions',
        'practice questions',
        'questions in the set',
        'words in the topic',
      ]),
    );
  });

  it.each([
    [setOf(3), 'questions in the set: 3, expected 9', 'groups:'],
    [WORDS, 'words in the topic: 2, expected 12', 'words:'],
    [SUBTOPIC, 'theory questions: 1, expected 5', 'theory:'],
    [SUBTOPIC, 'practice questions: 1, expected 10', 'practice:'],
    ['tests/placement-1/part2.yaml', 'questions in Part 2: 1, expected 9', 'questions:'],
  ])('%s: %s', (path, cause, line) => {
    expect(faultsOf(formOf('tests/placement-1'), path)).toContainEqual(fault(cause, line));
  });

  it('are met by a whole set', () => {
    const faults = faultsOf({ [setOf(3)]: repeated(3, 3) }, setOf(3));
    expect(faults).not.toContainEqual(fault('questions in the set'));
  });

  it('are not asked of a retired set', () => {
    expect(faultsOf(edit(setOf(3), 'groups:', 'retired: true\ngroups:'), setOf(3))).toEqual([]);
  });
});

describe('a full test', () => {
  it.each([
    ['/part3.yaml', 'three-speaker conversations in the full test: 0, expected 1 to 2'],
    ['', 'graphic questions in the full test: 1, expected 5'],
    ['', 'implied-meaning questions in the full test: 0, expected 4 to 8'],
    ['/part7.yaml', 'single passages in the full test: 1, expected 10'],
    ['/part7.yaml', 'double passages in the full test: 0, expected 2'],
    ['/part7.yaml', 'triple passages in the full test: 0, expected 3'],
    ['/part7.yaml', 'chat chains in the full test: 0, expected 2'],
    ['/part7.yaml', 'sentence-placement questions in the full test: 1, expected 2'],
    ['', 'easy questions in the listening section: 8'],
    ['', 'easy questions in the reading section: 7'],
  ])('tests/full-1%s: %s', (file, cause) => {
    expect(faultsOf(formOf('tests/full-1'), `tests/full-1${file}`)).toContainEqual(fault(cause));
  });
});

describe('balance', () => {
  it.each([
    'keys at B among all 10 Part 5 questions checked: 10, expected 1 to 4',
    'keys that are the longest option among all 10 Part 5 questions checked: 10, expected 0 to 4',
    'hard questions in the set: 0, expected 1 to 4',
  ])('%s', (cause) => {
    const changes = { [setOf(5)]: repeated(5, 10).replaceAll('whose,', 'whosever,') };
    expect(faultsOf(changes, setOf(5))).toContainEqual(fault(cause, 'questions:'));
  });
});

describe('totals', () => {
  it.each([
    'vocabulary topics: 1, expected 50 or more',
    'grammar topics: 1, expected 17 or more',
    'grammar subtopics: 1, expected 40 or more',
    'placement forms: 0, expected 2 or more',
    'checkpoint forms: 0, expected 8 or more',
    'full tests: 0, expected 2 or more',
    'Part 7 practice questions: 2, expected 200 or more',
    'Part 1 articles: 1, expected 2 or more',
    'e-mails among the reading texts: 1, expected 0',
  ])('%s', (cause) => {
    const { content, output } = writeProject(edit(setOf(7), 'kind: memo', 'kind: email'));
    expect(checkCourse(compileCourse(content), output)).toContainEqual({
      file: content,
      line: 1,
      cause,
    });
  });

  it('are counted from what is offered', () => {
    const { course } = compileSample({
      ...formOf('tests/checkpoint-1'),
      ...edit(setOf(5), 'questions:', 'retired: true\nquestions:'),
    });
    expect(countCourse(course)).toEqual({
      words: 2,
      vocabTopics: 1,
      grammarTopics: 1,
      subtopics: 1,
      practiceQuestions: 14,
      placementForms: 0,
      checkpointForms: 1,
      fullTests: 0,
      articles: 1,
    });
  });
});

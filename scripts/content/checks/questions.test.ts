import { describe, expect, it } from 'vitest';
import { fault, faultsOf, itReports } from '../testing/faults';
import { ARTICLE, edit, LESSON, setOf, SUBTOPIC, WORDS } from '../testing/sample';

const SECOND_PASSAGE = '      - { kind: notice, text: Closed today. }\n    questions:';

describe('lengths', () => {
  itReports(setOf(1), [
    ['words in the statement: 3, expected 6 to 10', 'working at a keyboard.', 'typing.'],
  ]);
  itReports(setOf(2), [
    ['words in the script: 5, expected 6 to 12', 'the new price list', 'it', 'script:'],
  ]);
  itReports(setOf(5), [
    ['words in the sentence: 4, expected 12 to 25', /expire in June.*/, 'expire.'],
  ]);
  itReports(setOf(3), [['expected 70 to 115', 'Hello', 'word '.repeat(50), 'script:']]);
  itReports(setOf(4), [['expected 75 to 115', /woman2: .*/g, 'woman2: Hello.', 'script:']]);
  itReports(setOf(6), [['expected 80 to 130', '__(1)__', 'word '.repeat(60), 'passages:']]);
  itReports(SUBTOPIC, [['words in the sentence: 4', /repaired the.*/, 'left.']]);
  itReports(setOf(7), [
    ['expected 60 to 300', 'Collect', 'word '.repeat(300), 'passages:'],
    ['expected 250 to 450', '    questions:', SECOND_PASSAGE, 'passages:'],
  ]);
});

describe('groups', () => {
  itReports(setOf(2), [
    ['speakers (one asks, another replies): 1', 'speaker: man2', 'speaker: woman'],
  ]);
  itReports(setOf(3), [
    ['speakers: 1, expected 2 to 3', /- woman:/g, '- man:', 'script:'],
    ['graphic questions (one for a graphic): 0', 'skill: graphic', 'skill: detail', 'script:'],
  ]);
  itReports(setOf(4), [['speakers: 2, expected 1', 'woman2', 'man', 'script:']]);
  itReports(setOf(6), [
    ['must have the blanks', '__(2)__', '__(3)__', 'passages:'],
    ['sentence-placement questions: 0', 'sentence-placement', 'detail', 'passages:'],
  ]);
  itReports(setOf(7), [
    ['questions on the text: 1, expected 2 to 4', /- id: p7-99-02[^]*/, '', 'questions:'],
    ['questions on the text: 2, expected 5', '    questions:', SECOND_PASSAGE, 'questions:'],
    ['cross-text questions: 1, expected 0', 'detail', 'cross-text', 'questions:'],
    ['sentence placement needs [1] to [4]', '[3] Guards', 'Guards', 'passages:'],
  ]);
});

describe('evidence', () => {
  itReports(setOf(3), [
    ['evidence "a larger unit" is not in', '- I can give you the next size up', '- a larger unit'],
    ['is not in any one turn', '[Could I see it]', "[the deposit. That's fine]"],
  ]);
});

describe('explanations', () => {
  itReports(setOf(5), [
    ['"Option C" names an option by letter', '"Their" shows', 'Option C shows', 'en:'],
    ['"Đáp án thứ ba" names an option', '"Their" chỉ', 'Đáp án thứ ba chỉ', 'vi:'],
  ]);
});

describe('languages', () => {
  itReports(setOf(7), [
    ['the English explanation is in Vietnamese', 'The printer is away.', 'Máy in bị hỏng.'],
    ['the Vietnamese explanation is not in accented', 'Máy in đang được sửa.', 'May in bi hong.'],
  ]);
  itReports(WORDS, [
    ['the Vietnamese usage is not', 'Bạn trả khoản này trước khi thuê.', 'Pay it first.'],
    ['the translation is not', /Ngân hàng.*/, 'Ngan hang da viet thu.'],
  ]);

  it.each([
    [LESSON, SUBTOPIC],
    ['articles/p1-scan.en.md', ARTICLE],
  ])('reports Vietnamese in %s', (path, owner) => {
    expect(faultsOf({ [path]: 'Hãy đọc kỹ.' }, owner)).toContainEqual(fault('is in Vietnamese'));
  });
});

describe('spoken text', () => {
  itReports(setOf(2), [
    ['spell out "$40."', 'reasonable price.', 'reasonable $40.', 'id: p2-99-01'],
    ['spell out "№"', 'reasonable price.', 'reasonable № two.', 'id: p2-99-01'],
    ['spell out "цена."', 'reasonable price.', 'reasonable цена.', 'id: p2-99-01'],
    ['"read" has two pronunciations', 'say: { read: r eh1 d }', '', 'id: p2-99-01'],
  ]);
});

describe('duplicates', () => {
  it('reports a light edit of a practice question in a test, in both files', () => {
    const path = 'tests/checkpoint-1/part5.yaml';
    const [copy = ''] = Object.values(
      edit(setOf(5), 'June', 'May', edit(setOf(5), 'p5-99', 'cp1-p5')),
    );
    for (const file of [path, setOf(5)]) {
      expect(faultsOf({ [path]: copy }, file)).toContainEqual(fault('nearly the same text', 'id:'));
    }
  });

  itReports(WORDS, [
    [
      'the same picture as',
      'money-bag',
      'framed-picture, up-right-arrow, magnifying-glass-tilted-left',
    ],
  ]);
});

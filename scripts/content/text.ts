import type { Passage, QuestionGroup } from '../../domain/content';

export const BLANK = '____';
export const LETTERS = ['A', 'B', 'C', 'D'];

export const toAscii = (text: string) => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

/** A blank counts as a word; a dash or a sentence-placement mark does not. */
export const countWords = (text: string) =>
  text.split(/\s+/).filter((word) => /[\p{L}\d_]/u.test(word) && !/^\W*\[\d\]\W*$/.test(word))
    .length;

/** For comparing texts: no case, accents or punctuation. */
export const wordsOf = (text: string): string[] =>
  toAscii(text)
    .replaceAll('’', "'")
    .match(/[a-z\d]+(?:'[a-z]+)?/g) ?? [];

export const passageTexts = ({ title, fields, blocks }: Passage) => [
  ...(title ? [title] : []),
  ...fields.map(({ value }) => value),
  ...blocks.flatMap((block) => (block.type === 'table' ? block.rows.flat() : block.text)),
];

/** Every stretch of a group's text within which evidence can be highlighted. */
export const groupTexts = (group: QuestionGroup) => [
  ...group.transcript.map(({ text }) => text),
  ...group.passages.flatMap(passageTexts),
];

/** A word as `say` names it. */
export const SPOKEN_WORD = /\p{L}+(?:'\p{L}+)?/gu;

export const spokenWords = (text: string): string[] => text.toLowerCase().match(SPOKEN_WORD) ?? [];

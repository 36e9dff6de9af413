import type { Part } from './exam';
import type { ConversionTable } from './scoring';

export const LANGUAGES = ['en', 'vi'] as const;
export type Language = (typeof LANGUAGES)[number];
export type Localized = Record<Language, string>;

/** A file name in the media folder, made from a hash of its source. */
export type MediaPath = string;

/** Any other skill tag is the id of a grammar subtopic. */
export const GENERAL_SKILLS = [
  'gist',
  'detail',
  'inference',
  'implied-meaning',
  'graphic',
  'cross-text',
  'vocabulary',
  'sentence-placement',
  'direct-reply',
  'indirect-reply',
] as const;
export type GeneralSkill = (typeof GENERAL_SKILLS)[number];

export const DIFFICULTIES = ['easy', 'medium', 'hard'] as const;
export const SPEAKERS = ['woman', 'man', 'woman2', 'man2'] as const;
export type Speaker = (typeof SPEAKERS)[number];

export const PASSAGE_KINDS = [
  'email',
  'letter',
  'memo',
  'notice',
  'advertisement',
  'article',
  'review',
  'form',
  'schedule',
  'invoice',
  'list',
  'web-page',
  'instructions',
  'chat',
] as const;

export const PARTS_OF_SPEECH = [
  'noun',
  'verb',
  'adjective',
  'adverb',
  'preposition',
  'phrase',
] as const;
export type PartOfSpeech = (typeof PARTS_OF_SPEECH)[number];

export type PassageBlock =
  | { type: 'paragraph'; text: string }
  | { type: 'table'; rows: string[][] }
  | { type: 'message'; from: string; time: string; text: string };

export interface Passage {
  kind: (typeof PASSAGE_KINDS)[number];
  title?: string;
  fields: { label: string; value: string }[];
  blocks: PassageBlock[];
}

/** What a candidate sees. On a test paper, the options of Parts 1 and 2 are empty strings. */
export interface PaperQuestion {
  id: string;
  /** Absent in Parts 1, 2 and 6. */
  prompt?: string;
  options: string[];
}

export interface Question extends PaperQuestion {
  answerIndex: number;
  explanation: Localized;
  evidence: string[];
  skill: string;
  difficulty: (typeof DIFFICULTIES)[number];
}

/** Questions that share a clip, a picture or passages. Parts 1, 2 and 5 have groups of one. */
export interface PaperGroup {
  /** The id of its first question. */
  id: string;
  part: Part;
  audio?: MediaPath;
  image?: MediaPath;
  /** The texts of Parts 6 and 7, or the graphic of Parts 3 and 4. */
  passages: Passage[];
  questions: PaperQuestion[];
}

export interface SpokenLine {
  speaker: Speaker;
  text: string;
}

/** Retired content is no longer offered, but answers and attempts that name it still count. */
interface Retirable {
  retired?: true;
}

export interface QuestionGroup extends PaperGroup, Retirable {
  /** What is heard, less the options of Parts 1 and 2. */
  transcript: SpokenLine[];
  questions: Question[];
}

export interface PracticeSet extends Retirable {
  id: string;
  part: Part;
  groups: QuestionGroup[];
}

export type FormKind = 'placement' | 'checkpoint' | 'full';

export interface TestForm extends Retirable {
  id: string;
  kind: FormKind;
  groups: QuestionGroup[];
}

export interface Example {
  text: string;
  translation: string;
  audio: MediaPath;
}

export interface Word {
  /** The headword in lower-case ASCII, with hyphens for spaces. */
  id: string;
  headword: string;
  pos: PartOfSpeech;
  ipa: string;
  meaning: Localized;
  image: MediaPath;
  audio: MediaPath;
  usage: Localized;
  example: Example;
  family: { form: string; pos: PartOfSpeech; meaningVi: string; example: Example }[];
  gap: { sentence: string; distractors: string[] };
}

export interface VocabTopic extends Retirable {
  id: string;
  title: Localized;
  words: Word[];
}

export interface GrammarSubtopic {
  id: string;
  title: Localized;
  /** HTML, with safe tags only. */
  lesson: Localized;
  theory: Question[];
  practice: Question[];
}

export interface GrammarTopic extends Retirable {
  id: string;
  title: Localized;
  subtopics: GrammarSubtopic[];
}

export interface Article {
  id: string;
  part: Part;
  title: Localized;
  /** HTML, with safe tags only. */
  body: Localized;
  /** Null for a model-written sample. */
  author: { name: string; score: number } | null;
}

/** Every list is in course order. */
export interface Course {
  /** A hash of everything else here. */
  version: string;
  conversion: ConversionTable;
  sets: PracticeSet[];
  forms: TestForm[];
  vocabTopics: VocabTopic[];
  grammarTopics: GrammarTopic[];
  articles: Article[];
}

export const isOffered = (item: Retirable) => !item.retired;

export const questionsOf = <Q>(groups: readonly { questions: Q[] }[]) =>
  groups.flatMap((group) => group.questions);

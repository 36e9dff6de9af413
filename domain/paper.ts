import { HOUR } from './calendar';
import { questionsOf, type PaperGroup, type QuestionGroup } from './content';
import {
  EXAM_QUESTIONS,
  EXAM_SECONDS_PER_QUESTION,
  hasSpokenOptions,
  PARTS,
  sectionOf,
  SECTIONS,
  TEST_MINUTES,
  TEST_QUESTIONS,
  type Part,
} from './exam';

export const ATTEMPT_LIFETIME = 24 * HOUR;

export type TestChoice =
  | { kind: 'placement' | 'checkpoint' }
  | { kind: 'full'; formId: string }
  | { kind: 'part'; formId: string; part: Part };

/** A learner has at most one unfinished attempt in each slot. */
export function slotOf(test: TestChoice) {
  if (test.kind === 'part') return `${test.formId}-part-${test.part}`;
  return test.kind === 'full' ? test.formId : test.kind;
}

export interface PaperSection {
  minutes: number;
  groups: PaperGroup[];
}

export interface Paper {
  attemptId: string;
  test: TestChoice;
  startedAt: number;
  /** Each has its own clock. Only a full test has two. */
  sections: PaperSection[];
}

/** The chosen option by question; a blank has no entry. */
export type Answers = Record<string, number>;

export const hasExpired = ({ startedAt }: { startedAt: number }, now: number) =>
  now - startedAt > ATTEMPT_LIFETIME;

export const partTestMinutes = (part: Part, questionCount: number) =>
  Math.ceil((questionCount * EXAM_SECONDS_PER_QUESTION[part]) / 60);

export function sizeOfTest(test: TestChoice) {
  if (test.kind === 'part') {
    const questions = EXAM_QUESTIONS[test.part];
    return { questions, minutes: partTestMinutes(test.part, questions), parts: 1 };
  }
  const minutes =
    test.kind === 'full' ? TEST_MINUTES.listening + TEST_MINUTES.reading : TEST_MINUTES[test.kind];
  return { questions: TEST_QUESTIONS[test.kind], minutes, parts: PARTS.length };
}

/** Lists what may be sent, so that a new field of a question cannot leak by default. */
function withoutKeys({ id, part, audio, image, passages, questions }: QuestionGroup): PaperGroup {
  return {
    id,
    part,
    audio,
    image,
    passages,
    questions: questions.map((question) => ({
      id: question.id,
      prompt: question.prompt,
      options: question.options.map((option) => (hasSpokenOptions(part) ? '' : option)),
    })),
  };
}

export function paperSections(test: TestChoice, keyedGroups: QuestionGroup[]): PaperSection[] {
  const groups = keyedGroups.map(withoutKeys);
  if (test.kind === 'full') {
    return SECTIONS.map((section) => ({
      minutes: TEST_MINUTES[section],
      groups: groups.filter(({ part }) => sectionOf(part) === section),
    }));
  }
  const minutes =
    test.kind === 'part'
      ? partTestMinutes(test.part, questionsOf(groups).length)
      : TEST_MINUTES[test.kind];
  return [{ minutes, groups }];
}

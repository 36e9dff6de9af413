import { z } from 'zod';
import {
  DIFFICULTIES,
  type Passage,
  type Speaker,
  SPEAKERS,
  type SpokenLine,
} from '../../domain/content';
import type { Part } from '../../domain/exam';
import { listOf, localized, retired, say, slug, text } from './fields';
import { passage } from './passage';
import { BLANK, LETTERS } from './text';

export const gapSentence = text.refine(
  (sentence) => sentence.match(/_+/g)?.join() === BLANK,
  'must have one blank of four underscores',
);

export const questionFields = (optionCount = 4) => ({
  id: slug,
  options: listOf(text, optionCount).refine(
    (options) => new Set(options).size === options.length,
    'two of them are the same',
  ),
  answer: z.enum(LETTERS.slice(0, optionCount)),
  difficulty: z.enum(DIFFICULTIES),
  explanation: localized,
});

export type QuestionSource = z.infer<z.ZodObject<ReturnType<typeof questionFields>>> & {
  skill: string;
  prompt?: string;
  evidence?: string[];
};

export interface GroupSource {
  questions: QuestionSource[];
  script?: SpokenLine[];
  /** Who reads the options of Parts 1 and 2. */
  speaker?: Speaker;
  say?: Record<string, string>;
  recording?: string;
  scene?: string;
  photo?: string;
  graphic?: Passage;
  passages?: Passage[];
  retired?: boolean;
}

const speaker = z.enum(SPEAKERS);
const turn = z
  .partialRecord(speaker, text)
  .refine((said) => Object.keys(said).length === 1, 'start each turn with its own "- "')
  .transform((said) =>
    Object.entries(said).map(([speaker, text]) => ({ speaker, text }) as SpokenLine),
  );
const script = z
  .array(turn)
  .min(1)
  .transform((turns) => turns.flat());
const heard = { say, recording: text.optional() };

const question = { ...questionFields(), skill: slug };
const evidence = z.array(text).min(1);
const comprehension = z.strictObject({ ...question, prompt: text, evidence });

const groupsOf = (group: z.ZodType<GroupSource>) =>
  z.strictObject({ retired, groups: z.array(group).min(1) });

const singlesOf = (single: z.ZodType<QuestionSource & Omit<GroupSource, 'questions'>>) =>
  z.strictObject({ retired, questions: z.array(single).min(1) }).transform((file) => ({
    retired: file.retired,
    groups: file.questions.map((source) => ({ ...source, questions: [source] })),
  }));

const talks = groupsOf(
  z.strictObject({
    ...heard,
    retired,
    script,
    graphic: passage.optional(),
    questions: listOf(comprehension, 3),
  }),
);

export const listsSingleQuestions = (part: Part) => [1, 2, 5].includes(part);

/** The file of a practice set, or of one part of a form. */
export const PART_FILES: Record<Part, z.ZodType<{ groups: GroupSource[]; retired?: boolean }>> = {
  1: singlesOf(
    z
      .strictObject({
        ...question,
        ...heard,
        retired,
        speaker,
        scene: slug.optional(),
        photo: text.optional(),
      })
      .refine(({ scene, photo }) => scene ?? photo, 'needs a "scene" or a "photo"'),
  ),
  2: singlesOf(
    z.strictObject({ ...question, ...questionFields(3), ...heard, retired, speaker, script }),
  ),
  3: talks,
  4: talks,
  5: singlesOf(z.strictObject({ ...question, retired, prompt: gapSentence })),
  6: groupsOf(
    z.strictObject({
      retired,
      passages: listOf(passage, 1),
      questions: listOf(z.strictObject({ ...question, evidence: evidence.optional() }), 4),
    }),
  ),
  7: groupsOf(
    z.strictObject({
      retired,
      passages: z.array(passage).min(1).max(3),
      questions: z.array(comprehension).min(1),
    }),
  ),
};

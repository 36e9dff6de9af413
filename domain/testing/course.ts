import type { ServerConfig } from '../catalog';
import type {
  Course,
  FormKind,
  GrammarSubtopic,
  Question,
  QuestionGroup,
  TestForm,
  Word,
} from '../content';
import { EXAM_QUESTIONS, PARTS, sectionOf, type Part } from '../exam';
import { inChunks, times } from '../lists';

export const CONFIG: ServerConfig = {
  trialDays: 7,
  setsPerPart: { smallStep: 2, largeStep: 3 },
  streakTiers: [
    { days: 1, points: 5 },
    { days: 3, points: 7 },
    { days: 7, points: 14 },
    { days: 14, points: 30 },
    { days: 30, points: 75 },
    { days: 60, points: 150 },
    { days: 100, points: 300 },
  ],
  dailyPriceVnd: 2_500,
  products: [],
};

/** Five points a raw point, so that each right answer of a placement is worth 25. */
const SCALE = times(101, (raw) => Math.min(495, Math.max(5, raw * 5)));

const GROUP_SIZES = { 1: 1, 2: 1, 3: 3, 4: 3, 5: 1, 6: 4, 7: 5 };
const FORM_SIZES = {
  placement: { 1: 2, 2: 6, 3: 6, 4: 6, 5: 5, 6: 4, 7: 11 },
  checkpoint: { 1: 3, 2: 9, 3: 9, 4: 9, 5: 9, 6: 4, 7: 17 },
  full: EXAM_QUESTIONS,
};

const numbered = <T>(prefix: string, count: number, make: (id: string, index: number) => T) =>
  times(count, (index) => make(`${prefix}${index + 1}`, index));

const localized = (text: string) => ({ en: `${text} (en)`, vi: `${text} (vi)` });

const question = (id: string, index: number, skill: string, optionCount = 4): Question => ({
  id,
  prompt: `Prompt of ${id}`,
  options: times(optionCount, (option) => `Option ${option} of ${id}`),
  answerIndex: index % optionCount,
  explanation: localized(`Explanation of ${id}`),
  evidence: [`Evidence for ${id}`],
  skill,
  difficulty: 'medium',
});

/** Part 5 tests subtopic `g4a` and Part 6 `g5a`; elsewhere every fifth question is on the gist. */
function skillOf(part: Part, index: number) {
  if (part === 5) return 'g4a';
  if (part === 6) return 'g5a';
  return index % 5 === 0 ? 'gist' : 'detail';
}

function groups(prefix: string, part: Part, count: number): QuestionGroup[] {
  const questions = numbered(`${prefix}-q`, count, (id, index) =>
    question(id, index, skillOf(part, index), part === 2 ? 3 : 4),
  );
  const isHeard = sectionOf(part) === 'listening';
  return inChunks(questions, GROUP_SIZES[part]).map((chunk, index) => {
    const id = `${prefix}-q${index * GROUP_SIZES[part] + 1}`;
    return {
      id,
      part,
      audio: isHeard ? `${id}.mp3` : undefined,
      image: part === 1 ? `${id}.png` : undefined,
      passages: part >= 6 ? [{ kind: 'memo', title: `Text of ${id}`, fields: [], blocks: [] }] : [],
      transcript: isHeard ? [{ speaker: 'woman', text: `Transcript of ${id}` }] : [],
      questions: chunk,
    };
  });
}

const forms = (kind: FormKind, count: number) =>
  numbered(`${kind}-`, count, (id): TestForm => ({
    id,
    kind,
    groups: PARTS.flatMap((part) => groups(`${id}-p${part}`, part, FORM_SIZES[kind][part])),
  }));

const example = (id: string) => ({
  text: `Sentence with ${id}`,
  translation: `Câu có ${id}`,
  audio: `${id}-example.mp3`,
});

const word = (id: string, index: number): Word => ({
  id,
  headword: `Word ${id}`,
  pos: index % 2 === 0 ? 'noun' : 'verb',
  ipa: '/wɜːd/',
  meaning: localized(`Meaning of ${id}`),
  image: `${id}.png`,
  audio: `${id}.mp3`,
  usage: localized(`Usage of ${id}`),
  example: example(id),
  family: [{ form: `${id}ly`, pos: 'adverb', meaningVi: 'nghĩa', example: example(`${id}ly`) }],
  gap: { sentence: `A ___ for ${id}`, distractors: ['apple', 'brick', 'cloud'] },
});

const subtopic = (id: string): GrammarSubtopic => ({
  id,
  title: localized(id),
  lesson: localized(`Lesson of ${id}`),
  theory: numbered(`${id}-t`, 5, (questionId, index) => question(questionId, index, id)),
  practice: numbered(`${id}-q`, 10, (questionId, index) => question(questionId, index, id)),
});

/**
 * A made-up course: sets `p1-1` to `p7-8` of ten questions each, vocabulary topics `v1` to `v6`,
 * and grammar topics `g1` to `g5`. Each of those has a subtopic such as `g2a`; `g1` has `g1b` too.
 */
export const COURSE: Course = {
  version: 'made-up',
  conversion: { listening: SCALE, reading: SCALE },
  sets: PARTS.flatMap((part) =>
    numbered(`p${part}-`, 8, (id) => ({ id, part, groups: groups(id, part, 10) })),
  ),
  forms: [...forms('placement', 2), ...forms('checkpoint', 3), ...forms('full', 2)],
  vocabTopics: numbered('v', 6, (id) => ({
    id,
    title: localized(id),
    words: numbered(`${id}-w`, 12, word),
  })),
  grammarTopics: numbered('g', 5, (id) => ({
    id,
    title: localized(id),
    subtopics: (id === 'g1' ? ['g1a', 'g1b'] : [`${id}a`]).map(subtopic),
  })),
  articles: [
    { id: 'a1', part: 1, title: localized('a1'), body: localized('Body of a1'), author: null },
  ],
};

/** The course once the named sets, forms, groups and topics have been retired. */
export function courseWithout(...ids: string[]): Course {
  const course = structuredClone(COURSE);
  const papers = [...course.sets, ...course.forms];
  const allGroups = papers.flatMap((paper) => paper.groups);
  for (const item of [...papers, ...allGroups, ...course.vocabTopics, ...course.grammarTopics]) {
    if (ids.includes(item.id)) item.retired = true;
  }
  return course;
}

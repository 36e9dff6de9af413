import type { MediaPath, Passage, Question, SpokenLine, Word } from '../../domain/content';
import { shortHash } from '../media/source';
import { allGroups, allWords, grammarQuestions } from './checks/check';
import type { CompiledCourse } from './compile';
import { formatPlace, type Place } from './fault';
import type { Scope } from './paths';
import { LETTERS } from './text';

type Asked = Pick<Question, 'id' | 'prompt' | 'options' | 'answerIndex'> & { place: Place };

export interface SheetItem {
  heading: string;
  image?: MediaPath;
  transcript?: SpokenLine[];
  passages?: Passage[];
  questions: Asked[];
}

/** The same order on every run, so that a sheet can be marked later. */
const shuffled = <T>(items: T[], seedOf: (item: T) => string) =>
  items
    .map((item) => ({ item, rank: shortHash(seedOf(item)) }))
    .sort((a, b) => a.rank.localeCompare(b.rank, 'en'))
    .map(({ item }) => item);

/** A word's id is its answer, and a grammar question's id names its rule. */
const maskedId = (prefix: string, id: string) => `${prefix}-${shortHash(id).slice(0, 7)}`;

function gapQuestion({ id, headword, gap }: Word, place: Place): Asked {
  const options = shuffled([headword, ...gap.distractors], (option) => id + option);
  return {
    id: maskedId('v', id),
    prompt: gap.sentence,
    options,
    answerIndex: options.indexOf(headword),
    place,
  };
}

export function sheetItems({ course, placeOf }: CompiledCourse, inScope: Scope): SheetItem[] {
  const asked = (question: Question) => ({ ...question, place: placeOf(question) });
  const items = [
    ...allGroups(course).map((group) => ({
      ...group,
      heading: `Part ${group.part}`,
      questions: group.questions.map(asked),
    })),
    ...grammarQuestions(course).map((question) => ({
      heading: 'Grammar',
      questions: [{ ...asked(question), id: maskedId('g', question.id) }],
    })),
    ...allWords(course).map((word) => ({
      heading: 'Vocabulary',
      questions: [gapQuestion(word, placeOf(word).at('gap'))],
    })),
  ].filter(({ questions }) => questions.some(({ place }) => inScope(place)));
  return shuffled(items, ({ questions }) => questions[0]?.id ?? '').sort((a, b) =>
    a.heading.localeCompare(b.heading),
  );
}

const passageLines = ({ kind, title = '', fields, blocks }: Passage) => [
  `[${kind}] ${title}`.trim(),
  ...fields.map(({ label, value }) => `${label}: ${value}`),
  ...blocks.flatMap((block) => {
    if (block.type === 'table') return block.rows.map((row) => `| ${row.join(' | ')} |`);
    return block.type === 'message' ? `${block.from} (${block.time}): ${block.text}` : block.text;
  }),
];

export function formatSheet(items: SheetItem[], picturePath: (image: MediaPath) => string) {
  const formatItem = (
    { heading, image, transcript = [], passages = [], questions }: SheetItem,
    at: number,
  ) => [
    ...(heading === items[at - 1]?.heading ? [] : [`# ${heading}`]),
    ...(image ? [`Picture: ${picturePath(image)}`] : []),
    ...transcript.map(({ speaker, text }) => `${speaker}: ${text}`),
    ...passages.flatMap(passageLines),
    ...questions.flatMap(({ id, prompt, options }, index) => [
      `${id} ${prompt ?? (passages.length > 0 ? `Blank (${index + 1})` : '')}`.trim(),
      options.map((option, i) => `  (${LETTERS[i]}) ${option}`).join(''),
    ]),
  ];
  return items.map((item, at) => formatItem(item, at).join('\n')).join('\n\n');
}

/** Marks lines of `id letter`, where a trailing `?` is a doubt and any words after it are a note. */
export function markSheet(items: SheetItem[], answers: string) {
  const open = new Map(
    items.flatMap(({ questions }) => questions).map((asked) => [asked.id, asked]),
  );
  const label = ({ id, place }: Asked) => `${id} ${formatPlace(place)}`;
  const marks: Record<'solved' | 'missed' | 'doubted' | 'unreadable', string[]> = {
    solved: [],
    missed: [],
    doubted: [],
    unreadable: [],
  };

  for (const line of answers
    .split('\n')
    .map((text) => text.trim())
    .filter(Boolean)) {
    const [, id = '', letter = '', doubt, note] =
      /^(\S+)\s+([A-D])\s*(?:(\?)(.*))?$/i.exec(line) ?? [];
    const question = open.get(id);
    if (!question) {
      marks.unreadable.push(`"${line}" is not "id letter" for an open question of these files`);
      continue;
    }
    open.delete(id);
    const chosen = question.options[LETTERS.indexOf(letter.toUpperCase())];
    const key = question.options[question.answerIndex];
    if (chosen !== key)
      marks.missed.push(
        `${label(question)}: chose "${chosen ?? letter}", key "${key}"${note ?? ''}`,
      );
    else if (doubt) marks.doubted.push(label(question) + note);
    else marks.solved.push(id);
  }
  return { ...marks, unanswered: [...open.values()].map(label) };
}

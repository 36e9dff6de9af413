import type { Localized, MediaPath, Question, VocabTopic, Word } from './content';
import type { Choice } from './events';
import { MID_QUIZ_WORDS, type VocabQuiz } from './progress';
import { shuffled } from './shuffle';

const WORD_QUESTION_KINDS = ['meaning', 'listening', 'gap'] as const;
type WordQuestionKind = (typeof WORD_QUESTION_KINDS)[number];

export interface QuizItem {
  id: string;
  kind: WordQuestionKind | 'theory';
  /** A listening question shows it only once answered, or if its audio fails. */
  prompt: string;
  audio?: MediaPath;
  options: { label: Localized; choice: Choice }[];
  answer: Choice;
  explanation: Localized;
}

const inEnglish = (text: string): Localized => ({ en: text, vi: text });

function wordOptions(word: Word, topic: VocabTopic, kind: WordQuestionKind, seed: string) {
  if (kind === 'gap') {
    const wrong = word.gap.distractors.map((text) => ({ label: inEnglish(text), choice: text }));
    return [{ label: inEnglish(word.headword), choice: word.id }, ...wrong];
  }
  const others = shuffled(
    topic.words.filter(({ id }) => id !== word.id),
    seed,
  );
  // Meanings of the same part of speech first, so that grammar alone gives nothing away.
  others.sort((a, b) => Number(b.pos === word.pos) - Number(a.pos === word.pos));
  return [word, ...others.slice(0, 3)].map(({ id, meaning }) => ({ label: meaning, choice: id }));
}

/** One question a word, with the three kinds mixed evenly. */
export function wordQuiz(entries: { word: Word; topic: VocabTopic }[], seed: string): QuizItem[] {
  return shuffled(entries, seed).map(({ word, topic }, index) => {
    const kind = WORD_QUESTION_KINDS[index % WORD_QUESTION_KINDS.length] ?? 'meaning';
    const { id, headword, meaning, example } = word;
    return {
      id,
      kind,
      prompt: kind === 'gap' ? word.gap.sentence : headword,
      audio: kind === 'listening' ? word.audio : undefined,
      options: shuffled(wordOptions(word, topic, kind, `${seed}:${id}`), `${id}:${seed}`),
      answer: id,
      explanation: {
        en: `${headword}: ${meaning.en}\n${example.text}`,
        vi: `${headword}: ${meaning.vi}\n${example.text}\n${example.translation}`,
      },
    };
  });
}

/** The mid quiz asks about the first six words viewed, so viewing more does not change it midway. */
export function vocabQuiz(topic: VocabTopic, quiz: VocabQuiz, viewedIds: string[], seed: string) {
  const firstViewed = viewedIds.slice(0, MID_QUIZ_WORDS);
  const words = topic.words.filter(({ id }) => quiz === 'end' || firstViewed.includes(id));
  return wordQuiz(
    words.map((word) => ({ word, topic })),
    seed,
  );
}

export const theoryQuiz = (questions: Question[], seed: string): QuizItem[] =>
  shuffled(questions, seed).map(({ id, prompt = '', options, answerIndex, explanation }) => ({
    id,
    kind: 'theory',
    prompt,
    options: shuffled(
      options.map((text, choice) => ({ label: inEnglish(text), choice })),
      `${id}:${seed}`,
    ),
    answer: answerIndex,
    explanation,
  }));

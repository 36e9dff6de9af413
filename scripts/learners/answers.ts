import type { ContentByKind, ContentKind } from '@/domain/api';
import { questionsOf, type Question } from '@/domain/content';
import { mistakesToReview, wordsToReview } from '@/domain/dailyTasks';
import type { Activity, Choice } from '@/domain/events';
import type { Part } from '@/domain/exam';
import type { Learner } from '@/domain/learner';
import { MID_QUIZ_WORDS } from '@/domain/progress';
import type { Library } from '@/functions/src/library';

/** Says whether the next answer is right. The part is null for words and grammar. */
export type Ability = (part: Part | null) => boolean;

/** Right at exactly the given share in each part, spread evenly, so that no outcome is left to luck. */
export function ability(shareOf: number | ((part: Part | null) => number)): Ability {
  const owed = new Map<Part | null, number>();
  return (part) => {
    const sum = (owed.get(part) ?? 0.5) + (typeof shareOf === 'number' ? shareOf : shareOf(part));
    owed.set(part, sum % 1);
    return sum >= 1;
  };
}

export const optionFor = ({ answerIndex, options }: Question, right: boolean) =>
  right ? answerIndex : (answerIndex + 1) % options.length;

export const contentIn = <Kind extends ContentKind>(library: Library, kind: Kind, id: string) =>
  library.find({ kind, id }) as ContentByKind[Kind];

export interface Work {
  kind: Activity;
  refId?: string;
}

/** The answers that a learner of this ability gives to a piece of work. */
export function answersTo(
  { kind, refId = '' }: Work,
  learner: Learner,
  library: Library,
  isRight: Ability,
): { itemId: string; choice: Choice }[] {
  const toWord = (itemId: string) => ({ itemId, choice: isRight(null) ? itemId : 'another' });
  const toQuestion = (part: Part | null) => (question: Question) => ({
    itemId: question.id,
    choice: optionFor(question, isRight(part)),
  });

  switch (kind) {
    case 'set': {
      const { groups, part } = contentIn(library, 'set', refId);
      return questionsOf(groups).map(toQuestion(part));
    }
    case 'mid':
    case 'end':
      return contentIn(library, 'vocab', refId)
        .words.slice(0, kind === 'mid' ? MID_QUIZ_WORDS : undefined)
        .map(({ id }) => toWord(id));
    case 'theory':
    case 'practice':
      return contentIn(library, 'subtopic', refId)[kind].map(toQuestion(null));
    case 'wordReview':
      return wordsToReview(learner).map(({ wordId }) => toWord(wordId));
    case 'mistakes':
      return mistakesToReview(learner).flatMap(({ part, questionId, refId: source }) =>
        (part
          ? questionsOf(contentIn(library, 'set', source).groups)
          : contentIn(library, 'subtopic', source).practice
        )
          .filter(({ id }) => id === questionId)
          .map(toQuestion(null)),
      );
  }
}

/** The lesson or the words that unlock a quiz. */
export function leadUpTo({ kind, refId = '' }: Work, answers: { itemId: string }[]) {
  if (kind === 'theory') return [{ type: 'lessonRead', subtopicId: refId } as const];
  const words = kind === 'mid' || kind === 'end' ? answers : [];
  return words.map(
    ({ itemId }) => ({ type: 'wordViewed', topicId: refId, wordId: itemId }) as const,
  );
}

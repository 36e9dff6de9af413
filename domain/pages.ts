import type { PaperGroup, Question, QuestionGroup } from './content';
import { sectionOf } from './exam';

/** What one screen shows of a set or a test. */
export interface Page<Group extends PaperGroup = PaperGroup> {
  group: Group;
  questions: Group['questions'][number][];
  /** The number of its first question, from 1. */
  number: number;
}

/** A clip's questions share a page, to be read while it plays. A text's come one at a time. */
export function pagesOf<Group extends PaperGroup>(
  groups: readonly Group[],
  isAsked: (questionId: string) => boolean = () => true,
): Page<Group>[] {
  const pages: Page<Group>[] = [];
  let number = 1;
  for (const group of groups) {
    const asked = group.questions.filter(({ id }) => isAsked(id));
    if (asked.length === 0) continue;
    const together = sectionOf(group.part) === 'listening';
    for (const questions of together ? [asked] : asked.map((question) => [question])) {
      pages.push({ group, questions, number });
      number += questions.length;
    }
  }
  return pages;
}

/** Some of the questions, one to a page, under the numbers that they had. */
export const singlePages = <Group extends PaperGroup>(
  pages: Page<Group>[],
  isKept: (questionId: string) => boolean,
) =>
  pages.flatMap(({ group, questions, number }): Page<Group>[] =>
    questions.flatMap((question, index) =>
      isKept(question.id) ? { group, questions: [question], number: number + index } : [],
    ),
  );

/** The number of the question that the learner has reached. */
export const positionOn = ({ number, questions }: Page, answers: Record<string, unknown>) =>
  number + Math.min(questions.filter(({ id }) => id in answers).length, questions.length - 1);

/** Grammar practice has the shape of Part 5. */
export const asSentenceGroups = (questions: Question[]): QuestionGroup[] =>
  questions.map((question) => ({
    id: question.id,
    part: 5,
    passages: [],
    transcript: [],
    questions: [question],
  }));

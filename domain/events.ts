import type { Period } from './calendar';
import type { Part } from './exam';

/** Work of a fixed length: a part's set, grammar practice, and the three quizzes. */
export const RUN_ACTIVITIES = ['set', 'practice', 'theory', 'mid', 'end'] as const;
export type RunActivity = (typeof RUN_ACTIVITIES)[number];

export const ACTIVITIES = [...RUN_ACTIVITIES, 'wordReview', 'mistakes'] as const;
export type Activity = (typeof ACTIVITIES)[number];

/** An option's index as authored or, in a word question, the word that was picked. */
export type Choice = number | string;

export interface AnswerGiven {
  type: 'answer';
  activity: Activity;
  runId: string;
  /** A question or a word. */
  itemId: string;
  choice: Choice;
  /** Given with replay or a transcript at hand, so it says nothing of the learner's level. */
  assisted: boolean;
}

interface WordViewed {
  type: 'wordViewed';
  topicId: string;
  wordId: string;
}

interface LessonRead {
  type: 'lessonRead';
  subtopicId: string;
}

interface TimeStudied extends Period {
  type: 'timeStudied';
}

/** What the course says of an answer. The server works it out anew, and takes none from the app. */
export interface Grade {
  correct: boolean;
  /** The set, vocabulary topic or grammar subtopic that the item belongs to. */
  refId: string;
  runLength: number;
  part: Part | null;
  skill: string;
}

interface Stamp {
  id: string;
  at: number;
}

export type GradedAnswer = AnswerGiven & Grade;
export type StudyAction = GradedAnswer | WordViewed | LessonRead | TimeStudied;
export type GradedEvent = Stamp & StudyAction;
export type StudyEvent = Stamp & (AnswerGiven | WordViewed | LessonRead | TimeStudied);

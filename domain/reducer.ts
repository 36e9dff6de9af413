import { noteFirstAnswer } from './accuracy';
import { tasksOfDay, type ReviewKind } from './dailyTasks';
import type { GradedAnswer, GradedEvent } from './events';
import { evolve, localDay, type Learner, type LearnerDraft } from './learner';
import { updateNotebook } from './mistakes';
import { advanceRun, isAlreadyAnswered } from './runs';
import { addStudyTime } from './studyDays';
import { noteWordViewed, reviewWord } from './wordReview';

function applyReview(draft: LearnerDraft, answer: GradedAnswer, kind: ReviewKind, at: number) {
  const day = localDay(draft, at);
  const wasDue = (kind === 'wordReview' ? reviewWord : updateNotebook)(draft, answer, day);
  const { today } = draft.state.summary;
  if (wasDue && today?.day === day) today.reviewed[kind] += 1;
}

function applyAnswer(draft: LearnerDraft, answer: GradedAnswer, at: number) {
  const { activity, refId, itemId, part } = answer;
  if (activity === 'wordReview' || activity === 'mistakes') {
    return applyReview(draft, answer, activity, at);
  }
  if (isAlreadyAnswered(draft.state, answer)) return;

  const { answered } = draft.state.questions;
  if (part !== null && !answered[refId]?.includes(itemId)) {
    (answered[refId] ??= []).push(itemId);
    if (!answer.assisted) noteFirstAnswer(draft, part, answer.correct);
  }
  if (activity === 'set' || activity === 'practice') {
    updateNotebook(draft, answer, localDay(draft, at));
  }
  advanceRun(draft, answer, activity, at);
}

function applyEvent(draft: LearnerDraft, event: GradedEvent) {
  const { summary, grammar } = draft.state;
  // A clock that runs ahead must not make its results the latest for ever.
  const at = Math.max(summary.createdAt, Math.min(event.at, draft.now));
  const day = localDay(draft, at);
  summary.today = tasksOfDay(draft, day);

  switch (event.type) {
    case 'answer':
      return applyAnswer(draft, event, at);
    case 'wordViewed':
      return noteWordViewed(draft, event.topicId, event.wordId, day);
    case 'timeStudied':
      return addStudyTime(draft, event);
    case 'lessonRead':
      if (!grammar.lessonsRead.includes(event.subtopicId))
        grammar.lessonsRead.push(event.subtopicId);
  }
}

/** The one reducer: the server runs it on each batch, and the app on what is still queued. */
export function applyEvents(draft: LearnerDraft, events: readonly GradedEvent[]) {
  for (const event of events) applyEvent(draft, event);
}

export const stateAfter = (learner: Learner, events: readonly GradedEvent[]) =>
  evolve(learner, (draft) => applyEvents(draft, events)).state;

import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';
import type { Activity, AnswerGiven, Choice } from '@/domain/events';
import { gradeAnswer, type AnswerSource } from '@/domain/grading';
import { openRun } from '@/domain/progress';
import { useSession } from './useSession';

export type Run = ReturnType<typeof useRun>;

/** One go at `length` questions. With a `refId`, it takes up an unfinished go where it stopped. */
export function useRun(activity: Activity, length: number, refId?: string) {
  const session = useSession();
  const fresh = () => ({ id: session.newId(), choices: {} as Record<string, Choice> });
  const [{ id, choices }, setRun] = useState(() => {
    const state = session.view.store.getState().learner?.state;
    return (state && refId && openRun(state, activity, refId, length)) || fresh();
  });

  function answer(sources: AnswerSource[], itemId: string, choice: Choice, assisted = false) {
    const given: AnswerGiven = { type: 'answer', activity, runId: id, itemId, choice, assisted };
    const grade = sources.map((source) => gradeAnswer(given, source)).find(Boolean);
    if (!grade || itemId in choices) return;
    session.record({ ...given, ...grade });
    setRun((run) => ({ ...run, choices: { [itemId]: choice, ...run.choices } }));
    if (Object.keys(choices).length + 1 >= length) void session.flush();
    void notificationAsync(NotificationFeedbackType[grade.correct ? 'Success' : 'Error']);
  }

  return { id, choices, answer, restart: () => setRun(fresh()) };
}

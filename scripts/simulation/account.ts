import { newAttempt, openAttempt } from '../../domain/attempts';
import { isOffered, type QuestionGroup } from '../../domain/content';
import type { Choice, RunActivity, StudyEvent } from '../../domain/events';
import type { LearnerDraft } from '../../domain/learner';
import type { Answers } from '../../domain/paper';
import { applyEvents } from '../../domain/reducer';
import { newLearner, type Zone } from '../../domain/state';
import { applyResult, markPaper, resultOf } from '../../domain/submission';
import type { Library } from '../../functions/src/library';
import { answersTo, contentIn, leadUpTo } from '../learners/answers';

export type Answerer = (groups: QuestionGroup[]) => Answers;

// No score or plan depends on the date, so the clock stands still and the trial never ends.
const NOW = Date.UTC(2027, 0, 4);
const UTC: Zone = {
  name: 'UTC',
  changedAt: null,
  offsets: [{ from: 0, minutes: 0 }],
  knownUntil: Infinity,
};

export type Account = ReturnType<typeof openAccount>;

/** A new learner's records, changed by the same rules that the server calls. */
export function openAccount(library: Library) {
  const { catalog } = library;
  // The rules write straight to this state: nothing here needs the copies that `evolve` makes.
  const learner: LearnerDraft = {
    state: newLearner(NOW, UTC, catalog.config),
    catalog,
    now: NOW,
    journal: { ledger: [], closedDays: [] },
  };
  let idsMade = 0;
  const newId = () => String(++idsMade);

  function send(event: StudyEvent) {
    const graded = library.grade(event);
    if (!graded) throw new Error(`The course refused an event: ${JSON.stringify(event)}`);
    applyEvents(learner, [graded]);
  }

  function sendRun(activity: RunActivity, choices: [itemId: string, choice: Choice][]) {
    const runId = newId();
    for (const [itemId, choice] of choices) {
      send({
        id: newId(),
        at: NOW,
        type: 'answer',
        activity,
        runId,
        itemId,
        choice,
        assisted: false,
      });
    }
  }

  return {
    learner,

    /** Words and grammar are answered rightly: they open the checkpoint but feed no score. */
    study(activity: RunActivity, id: string, answer: Answerer) {
      if (activity === 'set') {
        const groups = contentIn(library, 'set', id).groups.filter(isOffered);
        return sendRun(activity, Object.entries(answer(groups)));
      }
      const work = { kind: activity, refId: id };
      const answers = answersTo(work, learner, library, () => true);
      for (const action of leadUpTo(work, answers)) send({ ...action, id: newId(), at: NOW });
      sendRun(
        activity,
        answers.map(({ itemId, choice }) => [itemId, choice]),
      );
    },

    sit(kind: 'placement' | 'checkpoint', answer: Answerer) {
      const attempt = newAttempt(learner, newId(), { kind }, library.forms);
      openAttempt(learner, attempt);
      const groups = library.groupsOf(attempt);
      const marks = markPaper(groups, answer(groups));
      const result = resultOf(learner, attempt, marks);
      applyResult(learner, attempt, marks, result);
      if (!result.score) throw new Error(`The ${kind} gave no score.`);
      return { score: result.score, tallies: result.tallies };
    },
  };
}

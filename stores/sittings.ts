import { createStore } from 'zustand/vanilla';
import { slotOf, type Paper } from '@/domain/paper';
import { isRefusal } from '@/domain/refusal';
import { advanceSitting, NEW_SITTING, type Sitting, type SittingAction } from '@/domain/sitting';
import type { Storage } from '@/services/storage';
import type { Notices } from './notices';
import type { ServerLink } from './serverLink';

export interface OpenTest {
  paper: Paper;
  sitting: Sitting;
}

const isBeyondScoring = (error: unknown) =>
  isRefusal(error, 'attempt-expired', 'attempt-superseded', 'not-found');

/** Timed tests that have begun on this device and have not been scored, by attempt. */
export async function openSittings(
  storage: Storage,
  link: ServerLink,
  notices: Notices,
  now: () => number,
) {
  const papers = storage.folder<Paper>('papers');
  const places = storage.folder<Omit<Sitting, 'answers' | 'finishedAt'>>('sittings');
  // The finish and each answer have their own keys, so a second tab on the test cannot undo them.
  const finishes = storage.folder<number>('finishes');
  const answersOf = (attemptId: string) => storage.folder<number>(`answers/${attemptId}`);
  const partlyUnsaved = new Set<string>();

  async function load(paper: Paper): Promise<OpenTest> {
    const [place, finishedAt = null, answers] = await Promise.all([
      places.read(paper.attemptId),
      finishes.read(paper.attemptId),
      answersOf(paper.attemptId).readAll(),
    ]);
    return { paper, sitting: { ...NEW_SITTING, ...place, finishedAt, answers } };
  }

  function save(attemptId: string, action: SittingAction, sitting: Sitting) {
    const { answers, finishedAt, ...place } = sitting;
    if (finishedAt) return finishes.write(attemptId, finishedAt);
    return action.type === 'choose'
      ? answersOf(attemptId).write(action.questionId, action.option)
      : places.write(attemptId, place);
  }

  /** Storage has the latest answer from any tab, unless a write has failed. */
  async function latestAnswers(attemptId: string, { answers }: Sitting) {
    const stored = await answersOf(attemptId).readAll();
    return partlyUnsaved.has(attemptId) ? { ...stored, ...answers } : { ...answers, ...stored };
  }

  const loaded = await Promise.all(Object.values(await papers.readAll()).map(load));
  const store = createStore<{ tests: OpenTest[] }>(() => ({ tests: loaded }));
  const all = () => store.getState().tests;
  const find = (attemptId: string) => all().find(({ paper }) => paper.attemptId === attemptId);
  const others = (attemptId: string) => all().filter(({ paper }) => paper.attemptId !== attemptId);

  async function discard(attemptId: string) {
    store.setState({ tests: others(attemptId) });
    await papers.remove([attemptId]);
    await Promise.all([
      places.remove([attemptId]),
      finishes.remove([attemptId]),
      answersOf(attemptId).clear(),
    ]);
  }

  /** Submits the paper if it is frozen here; else the server has scored it already. */
  async function resultOf(attemptId: string) {
    const sitting = find(attemptId)?.sitting;
    if (!sitting?.finishedAt) return link.ask('result', { attemptId });
    const answers = await latestAnswers(attemptId, sitting);
    try {
      const { finishedAt } = sitting;
      const result = await link.decide('submitTest', { attemptId, answers, finishedAt });
      await discard(attemptId);
      return result;
    } catch (error) {
      if (isBeyondScoring(error)) await discard(attemptId);
      throw error;
    }
  }

  return {
    store,
    find,
    resultOf,

    async begin(paper: Paper) {
      if (find(paper.attemptId)) return;
      const stale = all().find(
        (open) => !open.sitting.finishedAt && slotOf(open.paper.test) === slotOf(paper.test),
      );
      if (stale) await discard(stale.paper.attemptId);
      await papers.write(paper.attemptId, paper).catch(notices.unsaved);
      const test = await load(paper);
      store.setState({ tests: [...others(paper.attemptId), test] });
    },

    act(attemptId: string, action: SittingAction) {
      const test = find(attemptId);
      const sitting = test && advanceSitting(test.paper, test.sitting, action, now());
      if (!sitting || sitting === test.sitting) return;
      store.setState({ tests: [...others(attemptId), { ...test, sitting }] });
      save(attemptId, action, sitting).catch((cause: unknown) => {
        partlyUnsaved.add(attemptId);
        notices.unsaved(cause);
      });
    },

    /** Each goes by itself, so one that is refused holds up no other. */
    async submitFrozen() {
      const submit = ({ paper }: OpenTest) =>
        resultOf(paper.attemptId).catch((error: unknown) => {
          if (!isBeyondScoring(error)) throw error;
          notices.post({ kind: 'error', error });
        });
      const frozen = all().filter(({ sitting }) => sitting.finishedAt);
      await Promise.all(frozen.map(submit));
    },
  };
}

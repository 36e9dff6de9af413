import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import { resumableAttemptId } from '@/domain/attempts';
import { mediaOfGroups } from '@/domain/downloads';
import { hasExpired, slotOf, type TestChoice } from '@/domain/paper';
import { mediaStore } from '@/services/media';
import type { OpenTest } from '@/stores/sittings';
import { useAction } from './useAction';
import { useLearner } from './useLearner';
import { useSession } from './useSession';

/** How a test stands on this device, and the way to begin it. */
export function useTestStart(test: TestChoice) {
  const { link, sittings } = useSession();
  const learner = useLearner();
  const [share, setShare] = useState(0);
  const inSlot = () =>
    sittings.store.getState().tests.find((open) => slotOf(open.paper.test) === slotOf(test));
  const paper = useStore(sittings.store, () => inSlot()?.paper);
  const frozen = useStore(sittings.store, () => Boolean(inSlot()?.sitting.finishedAt));
  const goesOn = frozen || paper?.attemptId === resumableAttemptId(learner, test);

  const start = useAction(async () => {
    setShare(0);
    const given = await link.decide('startTest', test);
    const groups = given.sections.flatMap((section) => section.groups);
    // Before the clock starts, so that a missing clip never turns into guesses.
    await mediaStore.prefetch(mediaOfGroups(groups), setShare);
    await sittings.begin(given);
    return given.attemptId;
  });

  return {
    start,
    share,
    frozen,
    openAttemptId: goesOn ? paper?.attemptId : undefined,
    expired: !frozen && paper !== undefined && hasExpired(paper, learner.now),
  };
}

/** A test that was left midway on this device, and can still be taken up. */
export function useUnfinishedPaper() {
  const { sittings } = useSession();
  const learner = useLearner();
  const isResumable = ({ paper, sitting }: OpenTest) =>
    !sitting.finishedAt && resumableAttemptId(learner, paper.test) === paper.attemptId;
  return useStore(sittings.store, ({ tests }) => tests.find(isResumable)?.paper);
}

export function useResult(attemptId: string) {
  const { sittings } = useSession();
  const waiting = useStore(sittings.store, () =>
    Boolean(sittings.find(attemptId)?.sitting.finishedAt),
  );
  const query = useQuery({
    queryKey: ['result', attemptId],
    queryFn: () => sittings.resultOf(attemptId),
  });
  // A later sync may score the paper while this screen still shows the failure.
  const retry = useEffectEvent(() => query.isError && query.refetch({ cancelRefetch: false }));
  useEffect(() => void (waiting || retry()), [waiting]);
  return { query, waiting };
}

export function useReview(attemptId: string) {
  const { link } = useSession();
  return useQuery({
    queryKey: ['review', attemptId],
    queryFn: () => link.ask('review', { attemptId }),
  });
}

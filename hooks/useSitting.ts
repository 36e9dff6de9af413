import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import { SECOND } from '@/domain/calendar';
import type { PaperGroup } from '@/domain/content';
import type { Sitting, SittingAction } from '@/domain/sitting';
import { useClip } from './useClip';
import { useSession } from './useSession';

export function useSitting(attemptId: string) {
  const { sittings } = useSession();
  return {
    ...useStore(sittings.store, () => sittings.find(attemptId)),
    act: (action: SittingAction) => sittings.act(attemptId, action),
  };
}

/** Measures elapsed time, so neither a slow tick nor a change of the phone's clock affects it. */
export function useSittingClock(attemptId: string, running: boolean) {
  const { sittings } = useSession();
  // A screen that locked itself during a long text would pause the test.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => {
    if (!running) return;
    let last = performance.now();
    function spend() {
      const now = performance.now();
      sittings.act(attemptId, { type: 'spend', ms: now - last });
      last = now;
    }
    const timer = setInterval(spend, SECOND);
    return () => {
      clearInterval(timer);
      spend();
    };
  }, [sittings, attemptId, running]);
}

/** Plays a group's clip once. After a pause or a kill it goes on from where it was. */
export function useExamClip(
  group: PaperGroup,
  sitting: Sitting,
  act: (action: SittingAction) => void,
) {
  const saved = sitting.clips[group.id] ?? 0;
  const heard = saved === 'ended';
  const from = heard ? 0 : saved;
  const player = useClip(group.audio, { from, autoPlay: !heard });

  const reached = player.phase === 'ended' ? 'ended' : Math.floor(player.position);
  const save = useEffectEvent(() => act({ type: 'hear', groupId: group.id, position: reached }));
  useEffect(() => {
    if (reached) save();
  }, [reached]);

  // A retry that is still loading costs no time either.
  const [stalled, setStalled] = useState(false);
  if (player.phase !== 'loading' && stalled !== (player.phase === 'failed')) setStalled(!stalled);

  return { player, heard, stalled, onPlay: () => group.audio && player.play(group.audio, from) };
}

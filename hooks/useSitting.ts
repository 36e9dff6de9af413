import { useEffect } from 'react';
import { useStore } from 'zustand';
import { SECOND } from '@/domain/calendar';
import type { SittingAction } from '@/domain/sitting';
import { useSession } from './useSession';

export function useSitting(attemptId: string) {
  const { sittings } = useSession();
  return {
    test: useStore(sittings.store, () => sittings.find(attemptId)),
    act: (action: SittingAction) => sittings.act(attemptId, action),
  };
}

/** Measures elapsed time, so neither a slow tick nor a change of the phone's clock affects it. */
export function useSittingClock(attemptId: string, running: boolean) {
  const { sittings } = useSession();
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

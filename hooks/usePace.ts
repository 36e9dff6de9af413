import { useEffect, useState } from 'react';
import { SECOND } from '@/domain/calendar';
import { useInView } from './usePresence';

/** Seconds a question since the screen opened. Time spent on explanations is left out. */
export function usePace(thinking: boolean, answered: number) {
  const [answeredBefore] = useState(answered);
  const [spent, setSpent] = useState(0);
  const running = useInView() && thinking;

  useEffect(() => {
    if (!running) return;
    const since = performance.now();
    return () => {
      const elapsed = performance.now() - since;
      setSpent((before) => before + elapsed);
    };
  }, [running]);

  return Math.ceil(spent / SECOND / Math.max(1, answered - answeredBefore));
}

import { useEffect, useRef } from 'react';
import { activeTimeMeter } from '@/domain/activeTime';
import { SECOND } from '@/domain/calendar';
import { audioPulse } from '@/services/audio';
import { useForeground } from './usePresence';
import { useSession } from './useSession';

/** The most study time that a kill can cost. */
const RECORD_EVERY = 30 * SECOND;

/** Records active time while `studying`, and sends the queue after. Returns a listener for touches. */
export function useStudyTimer(studying: boolean) {
  const session = useSession();
  const counting = useForeground() && studying;
  const onTouch = useRef<() => void>(null);

  useEffect(() => {
    if (!counting) return;
    const { now } = session.view;
    const meter = activeTimeMeter(now(), (period) =>
      session.record({ type: 'timeStudied', ...period }),
    );
    onTouch.current = () => meter.notice('touch', now());
    const stopListening = audioPulse.subscribe(() => meter.notice('audio', now()));
    const timer = setInterval(() => meter.settle(now()), RECORD_EVERY);
    return () => {
      onTouch.current = null;
      stopListening();
      clearInterval(timer);
      meter.settle(now());
      void session.flush();
    };
  }, [session, counting]);

  return () => onTouch.current?.();
}

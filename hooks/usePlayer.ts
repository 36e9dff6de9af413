import { useEffect, useRef, useState } from 'react';
import { SILENCE, type Player } from '@/domain/playback';
import { playClip } from '@/services/audio';
import { useInView } from './usePresence';

/** Plays one clip at a time, and falls silent when its screen leaves view. */
export function usePlayer(speed = 1): Player {
  const [playback, setPlayback] = useState(SILENCE);
  const clip = useRef<ReturnType<typeof playClip>>(null);
  const inView = useInView();

  useEffect(() => clip.current?.setSpeed(speed), [speed]);
  useEffect(() => () => clip.current?.stop(), [inView]);

  return {
    ...playback,
    play(path, from = 0) {
      clip.current = playClip({ path, from, speed }, (change) =>
        setPlayback((before) => ({ ...before, ...change })),
      );
    },
    pause: () => clip.current?.stop(),
  };
}

/** A browser refuses sound until the page has been touched. Phones have no such rule. */
export const maySoundUnasked = () => navigator.userActivation?.hasBeenActive ?? true;

import { useEffect, useEffectEvent } from 'react';
import type { MediaPath } from '@/domain/content';
import { maySoundUnasked, usePlayer } from './usePlayer';

/** A player that starts the question's clip by itself, as the exam does. */
export function useClip(
  path: MediaPath | undefined,
  { speed = 1, from = 0, autoPlay = true } = {},
) {
  const player = usePlayer(speed);
  const begin = useEffectEvent(() => {
    if (path && autoPlay && maySoundUnasked()) player.play(path, from);
  });
  useEffect(() => begin(), [path]);
  return player;
}

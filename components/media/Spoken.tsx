import type { ReactNode } from 'react';
import { Column, IconButton, Row } from '@/components/ui';
import type { MediaPath } from '@/domain/content';
import { isSounding, type Player } from '@/domain/playback';
import { useText } from '@/locales/useText';
import { AudioUnavailable } from './AudioUnavailable';

interface Props {
  path: MediaPath;
  /** What the button plays, for a screen reader. */
  name: string;
  player: Player;
  large?: boolean;
  children: ReactNode;
}

/** Text with a button that plays it. The text stays whatever happens to the audio. */
export function Spoken({ path, name, player, large, children }: Props) {
  const { t } = useText();
  const current = player.path === path;
  const sounding = current && isSounding(player);
  return (
    <Row gap="md">
      <Column gap="none" fill>
        {children}
        {current && player.phase === 'failed' && <AudioUnavailable />}
      </Column>
      <IconButton
        large={large}
        tone={sounding ? 'done' : 'brand'}
        icon={!sounding ? 'volume-high' : player.phase === 'loading' ? 'hourglass' : 'stop'}
        label={t(sounding ? 'media.stopNamed' : 'media.playNamed', { name })}
        onPress={() => (sounding ? player.pause() : player.play(path))}
      />
    </Row>
  );
}

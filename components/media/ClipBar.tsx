import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Column, IconButton, IconTile, ProgressBar, Row, Text } from '@/components/ui';
import { colors, sizes, space } from '@/constants/theme';
import type { MediaPath } from '@/domain/content';
import { isSounding, type Player } from '@/domain/playback';
import { AUDIO_SPEEDS } from '@/domain/preferences';
import { clockText, useText } from '@/locales/useText';
import { AudioUnavailable } from './AudioUnavailable';

const SKIP_BACK_SECONDS = 5;

function Bar({ children }: { children: ReactNode }) {
  return <Row style={styles.bar}>{children}</Row>;
}

function FailedBar({ onRetry }: { onRetry(): void }) {
  const { t } = useText();
  return (
    <Bar>
      <IconTile icon="volume-mute" color="orange" />
      <Column fill>
        <AudioUnavailable />
      </Column>
      <Button variant="link" label={t('common.retry')} onPress={onRetry} />
    </Bar>
  );
}

interface ExamProps {
  player: Player;
  heard: boolean;
  onPlay(): void;
}

/** As in the exam: the clip plays once, with no controls. */
export function ExamClipBar({ player, heard, onPlay }: ExamProps) {
  const { t } = useText();
  if (player.phase === 'failed') return <FailedBar onRetry={onPlay} />;
  return (
    <Bar>
      {heard || isSounding(player) ? (
        <IconTile icon={heard ? 'checkmark' : 'headset'} color={heard ? 'grey' : 'violet'} />
      ) : (
        <IconButton icon="play" tone="brand" label={t('media.play')} onPress={onPlay} />
      )}
      <Column gap="xs" fill>
        <Text variant="label" color="secondary">
          {t(heard ? 'media.heard' : 'media.playsOnce')}
        </Text>
        <ProgressBar
          height={6}
          label={t('media.position')}
          share={heard ? 1 : player.position / (player.duration || Infinity)}
        />
      </Column>
    </Bar>
  );
}

interface StudyProps {
  path: MediaPath;
  player: Player;
  speed: number;
  onSpeed(speed: number): void;
}

export function StudyClipBar({ path, player, speed, onSpeed }: StudyProps) {
  const { t } = useText();
  const { phase, position, duration } = player;
  const playFrom = (seconds: number) => player.play(path, Math.max(0, seconds));
  if (phase === 'failed') return <FailedBar onRetry={() => playFrom(0)} />;
  const sounding = isSounding(player);
  return (
    <Bar>
      <IconButton
        tone="brand"
        icon={sounding ? 'pause' : phase === 'ended' ? 'refresh' : 'play'}
        label={t(sounding ? 'media.pause' : phase === 'ended' ? 'media.replay' : 'media.play')}
        onPress={sounding ? player.pause : () => playFrom(phase === 'ended' ? 0 : position)}
      />
      <IconButton
        icon="play-back"
        label={t('media.skipBack', { count: SKIP_BACK_SECONDS })}
        onPress={() => playFrom(position - SKIP_BACK_SECONDS)}
      />
      <Slider
        aria-label={t('media.position')}
        aria-valuenow={Math.round(position)}
        aria-valuemax={Math.ceil(duration)}
        aria-valuetext={clockText(position)}
        value={position}
        maximumValue={duration || 1}
        onSlidingStart={player.pause}
        onSlidingComplete={playFrom}
        minimumTrackTintColor={colors.brand}
        maximumTrackTintColor={colors.brandLine}
        thumbTintColor={colors.brand}
        style={styles.slider}
      />
      <Button
        variant="link"
        icon="speedometer-outline"
        label={`${speed}×`}
        onPress={() => onSpeed(AUDIO_SPEEDS.at(AUDIO_SPEEDS.indexOf(speed) - 1) ?? 1)}
      />
    </Bar>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  slider: { flex: 1, height: sizes.touch },
});

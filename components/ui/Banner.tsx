import { StyleSheet } from 'react-native';
import type { IconName } from '@/constants/emblems';
import { radii, space, tones, type Tone } from '@/constants/theme';
import { useText } from '@/locales/useText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

export interface BannerProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  /** The whole banner is its button. */
  action?: { label: string; onPress(): void };
}

export function Banner({ tone = 'brand', icon, title, message, action }: BannerProps) {
  const { ink, fill } = tones[tone];
  useAnnouncement(tone === 'wrong' ? message : undefined);
  const body = (
    <Row
      top
      role={tone === 'wrong' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: fill }]}
    >
      <Icon name={icon ?? (tone === 'wrong' ? 'alert-circle' : 'information-circle')} color={ink} />
      <Column gap="xs" fill>
        {title !== undefined && (
          <Text variant="strong" style={{ color: ink }}>
            {title}
          </Text>
        )}
        <Text variant="small">{message}</Text>
        {action && (
          <Text variant="label" style={[styles.action, { color: ink }]}>
            {action.label}
          </Text>
        )}
      </Column>
    </Row>
  );
  return action ? <Touchable onPress={() => action.onPress()}>{body}</Touchable> : body;
}

/** Draws nothing while there is no error. */
export function ErrorBanner({ error }: { error: unknown }) {
  const { problem } = useText();
  return error ? <Banner tone="wrong" message={problem(error)} /> : null;
}

const styles = StyleSheet.create({
  banner: { padding: space.md, borderRadius: radii.button },
  action: { fontSize: 13, textDecorationLine: 'underline' },
});

import { StyleSheet } from 'react-native';
import { Icon, IconButton, Row, Text, useAnnouncement } from '@/components/ui';
import type { IconName } from '@/constants/emblems';
import { colors, radii, space } from '@/constants/theme';
import { useText } from '@/locales/useText';

interface Props {
  icon: IconName;
  message: string;
  onClose(): void;
}

/** Takes room of its own, so that it never covers an answer. */
export function Toast({ icon, message, onClose }: Props) {
  const { t } = useText();
  useAnnouncement(message);
  return (
    <Row role="status" aria-live="polite" style={styles.toast}>
      <Icon name={icon} color={colors.gold} />
      <Text variant="small" color="onDark" fill>
        {message}
      </Text>
      <IconButton icon="close" tone="onDark" label={t('common.close')} onPress={onClose} />
    </Row>
  );
}

const styles = StyleSheet.create({
  toast: {
    margin: space.sm,
    padding: space.xs,
    paddingLeft: space.md,
    borderRadius: radii.button,
    backgroundColor: colors.text,
  },
});

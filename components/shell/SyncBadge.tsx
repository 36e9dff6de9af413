import { Icon, Pill, Touchable, type PillProps } from '@/components/ui';
import { colors } from '@/constants/theme';
import { useText } from '@/locales/useText';
import { StyleSheet } from 'react-native';

interface Props {
  online: boolean;
  failing: boolean;
  waiting: number;
  syncNow(): void;
}

export function SyncBadge({ online, failing, waiting, syncNow }: Props) {
  const { t } = useText();
  const trouble = !online ? t('sync.offline') : failing ? t('sync.failing') : null;
  const queue = waiting > 0 ? t('sync.waiting', { count: waiting }) : null;
  const look: PillProps = trouble
    ? { tone: 'waiting', icon: 'cloud-offline', label: queue ? `${trouble} · ${waiting}` : trouble }
    : { tone: 'quiet', icon: 'cloud-upload', label: String(waiting) };
  return (
    <Touchable
      aria-label={[trouble, queue].filter(Boolean).join(', ') || t('sync.synced')}
      onPress={syncNow}
      style={styles.badge}
    >
      {trouble || queue ? (
        <Pill {...look} />
      ) : (
        <Icon name="cloud-done" color={colors.fieldBorder} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({ badge: { alignItems: 'center' } });

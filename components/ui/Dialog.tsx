import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, space } from '@/constants/theme';
import { useText } from '@/locales/useText';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

interface Props {
  title: string;
  message?: string;
  onClose(): void;
  /** Buttons that stay in view while the rest scrolls. */
  actions: ReactNode;
  children?: ReactNode;
}

/** Open for as long as it is mounted. */
export function Dialog({ title, message, onClose, actions, children }: Props) {
  const { t } = useText();
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <SafeAreaView style={styles.scrim}>
        <Card style={styles.card}>
          <Row>
            <Text role="heading" aria-level={2} variant="heading" fill>
              {title}
            </Text>
            <IconButton icon="close" tone="quiet" label={t('common.close')} onPress={onClose} />
          </Row>
          <ScrollView style={styles.scroll} contentContainerStyle={styles.content}>
            {message !== undefined && <Text color="secondary">{message}</Text>}
            {children}
          </ScrollView>
          {actions}
        </Card>
      </SafeAreaView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.gutter,
    backgroundColor: colors.scrim,
  },
  card: { width: '100%', maxWidth: 420, maxHeight: '90%' },
  // On a phone, a child that may grow would stretch the card to its greatest height.
  scroll: { flexGrow: 0 },
  content: { gap: space.md },
});

import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/emblems';
import { colors, space } from '@/constants/theme';
import { useText } from '@/locales/useText';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  hint?: string;
  action?: ButtonProps;
  children?: ReactNode;
}

/** Stands where content would be: what happened, and what to do next. */
export function StateView({ icon, title, hint, action, children }: Props) {
  return (
    <Column style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} size={40} />
      </View>
      <Text role="heading" aria-level={2} variant="heading" centered>
        {title}
      </Text>
      {hint !== undefined && (
        <Text color="secondary" centered>
          {hint}
        </Text>
      )}
      {action && <Button {...action} />}
      {children}
    </Column>
  );
}

export function Loading({ label }: { label?: string }) {
  const { t } = useText();
  const words = label ?? t('common.loading');
  return (
    <Column style={styles.state}>
      <ActivityIndicator aria-label={words} size="large" color={colors.brand} />
      <Text color="muted" centered>
        {words}
      </Text>
    </Column>
  );
}

export function LoadFailed({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { t, problem } = useText();
  return (
    <StateView
      icon="cloud-offline"
      title={t('common.loadFailed')}
      hint={problem(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', padding: space.gutter },
  disc: {
    width: 88,
    height: 88,
    borderRadius: '50%',
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.track,
  },
});

import { createContext, use, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '@/constants/theme';
import { useText } from '@/locales/useText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Scroll } from './Scroll';
import { Text } from './Text';

/** What the navigator adds to each screen under it. */
export const ScreenChrome = createContext<{
  onBack?(): void;
  trailing?: ReactNode;
  notice?: ReactNode;
  aboveTabs?: boolean;
}>({});

export interface ScreenProps {
  title: string;
  /** In place of the navigator's. */
  trailing?: ReactNode;
  /** Stays in reach below the content. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A top bar and a footer around content that scrolls by itself. */
export function ScreenFrame({ title, trailing, footer, children }: ScreenProps) {
  const { t } = useText();
  const chrome = use(ScreenChrome);
  const insets = useSafeAreaInsets();
  const homeBar = chrome.aboveTabs ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={[styles.topBar, { paddingTop: insets.top }]}>
        <Row style={styles.topBarRow}>
          {chrome.onBack && (
            <IconButton icon="chevron-back" label={t('common.back')} onPress={chrome.onBack} />
          )}
          <Text
            role="heading"
            variant={chrome.onBack ? 'section' : 'heading'}
            numberOfLines={2}
            fill
          >
            {title}
          </Text>
          {trailing ?? chrome.trailing}
        </Row>
      </View>
      <View style={[styles.body, !footer && { paddingBottom: homeBar }]}>
        {children}
        {chrome.notice}
      </View>
      {footer ? (
        <Column gap="sm" style={[styles.footer, { paddingBottom: space.md + homeBar }]}>
          {footer}
        </Column>
      ) : null}
    </KeyboardAvoidingView>
  );
}

export function Screen({ children, ...frame }: ScreenProps) {
  return (
    <ScreenFrame {...frame}>
      <Scroll>{children}</Scroll>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  topBar: { backgroundColor: colors.topBar, borderBottomWidth: 1, borderColor: colors.border },
  topBarRow: { minHeight: 60, paddingHorizontal: space.gutter, paddingVertical: space.xs },
  body: { flex: 1 },

  footer: {
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});

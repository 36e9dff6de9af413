import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button, Column, IconTile, Row, Text } from '@/components/ui';
import { APP } from '@/constants/app';
import { EMBLEMS } from '@/constants/emblems';
import { colors, space } from '@/constants/theme';
import type { Language } from '@/domain/content';
import { useText } from '@/locales/useText';

interface PageProps {
  onLanguage(language: Language): void;
  children: ReactNode;
}

export function SignInPage({ onLanguage, children }: PageProps) {
  const { t, language } = useText();
  const other = language === 'vi' ? 'en' : 'vi';
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <SafeAreaView style={styles.page}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Row gap="md">
            <IconTile {...EMBLEMS.checkpoint} />
            <Column gap="none" fill>
              <Text variant="section" color="brandDeep">
                {APP.name}
              </Text>
              <Text variant="caption" color="muted">
                {t('auth.promise')}
              </Text>
            </Column>
          </Row>
          <Column gap="gutter" style={styles.form}>
            {children}
          </Column>
          <Button
            variant="link"
            icon="language"
            label={t(`language.${other}`)}
            onPress={() => onLanguage(other)}
          />
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

interface SocialProps {
  testAccount: boolean;
  busy: boolean;
  onPress(): void;
}

export function SocialSignIn({ testAccount, busy, onPress }: SocialProps) {
  const { t } = useText();
  return (
    <Column>
      <Row gap="md">
        <View style={styles.rule} />
        <Text variant="small" color="muted">
          {t('auth.or')}
        </Text>
        <View style={styles.rule} />
      </Row>
      <Button
        variant="outline"
        icon="logo-google"
        label={t('auth.google')}
        busy={busy}
        onPress={onPress}
      />
      {testAccount && (
        <Text variant="caption" color="muted" centered>
          {t('auth.googleTest')}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.card },
  content: { flexGrow: 1, gap: space.wide, padding: space.wide, paddingBottom: space.sm },
  form: { flexGrow: 1, paddingTop: space.sm },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
});

import { StyleSheet } from 'react-native';
import { Column, Pill, Row, Text, useAnnouncement, type PillProps } from '@/components/ui';
import { colors, space } from '@/constants/theme';
import type { Localized } from '@/domain/content';
import { useText } from '@/locales/useText';

export type Verdict = keyof typeof LOOKS;

const LOOKS = {
  right: { tone: 'right', icon: 'checkmark-circle' },
  wrong: { tone: 'wrong', icon: 'close-circle' },
  blank: { tone: 'waiting', icon: 'remove-circle' },
} satisfies Record<string, Partial<PillProps>>;

export const verdictOf = (chosen: unknown, answer: unknown): Verdict =>
  chosen === undefined ? 'blank' : chosen === answer ? 'right' : 'wrong';

export function Feedback({ verdict, explanation }: { verdict: Verdict; explanation: Localized }) {
  const { t, local } = useText();
  useAnnouncement(t(`question.${verdict}`));
  return (
    <Column gap="sm" aria-live="polite" style={styles.feedback}>
      <Row>
        <Pill {...LOOKS[verdict]} label={t(`question.${verdict}`)} />
      </Row>
      <Text>{local(explanation)}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  feedback: { paddingTop: space.md, borderTopWidth: 1, borderColor: colors.border },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Dialog, Icon, Row, Section, Text, Touchable } from '@/components/ui';
import type { IconName } from '@/constants/emblems';
import { colors, radii, tones, type Tone } from '@/constants/theme';
import { distinct } from '@/domain/lists';
import type { Page } from '@/domain/pages';
import { useText } from '@/locales/useText';

const LOOKS = {
  blank: { tone: 'quiet', icon: 'remove' },
  answered: { tone: 'done', icon: 'radio-button-on' },
  flagged: { tone: 'waiting', icon: 'flag' },
  right: { tone: 'right', icon: 'checkmark' },
  wrong: { tone: 'wrong', icon: 'close' },
} satisfies Record<string, { tone: Tone; icon: IconName }>;

interface Props {
  pages: Page[];
  current: Page;
  stateOf(questionId: string): keyof typeof LOOKS;
  onTurn(page: number): void;
  onClose(): void;
  actions?: ReactNode;
}

/** Every question by part, to jump to. */
export function Palette({ pages, current, stateOf, onTurn, onClose, actions }: Props) {
  const { t, partTitle } = useText();

  const cellsOf = (page: Page) =>
    page.questions.map(({ id }, index) => {
      const number = page.number + index;
      const { tone, icon } = LOOKS[stateOf(id)];
      const { ink, fill } = tones[tone];
      return (
        <Touchable
          key={id}
          aria-label={`${t('question.number', { number })}, ${t(`question.${stateOf(id)}`)}`}
          onPress={() => {
            onTurn(pages.indexOf(page));
            onClose();
          }}
          style={[
            styles.cell,
            { backgroundColor: fill, borderColor: page === current ? colors.brand : fill },
          ]}
        >
          <Text variant="label" style={{ color: ink }}>
            {number}
          </Text>
          <Icon name={icon} size={11} color={ink} />
        </Touchable>
      );
    });

  return (
    <Dialog title={t('pager.overview')} onClose={onClose} actions={actions}>
      {distinct(pages.map(({ group }) => group.part)).map((part) => (
        <Section key={part} title={partTitle(part)}>
          <Row wrap>{pages.filter(({ group }) => group.part === part).flatMap(cellsOf)}</Row>
        </Section>
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', borderRadius: radii.round, borderWidth: 2 },
});

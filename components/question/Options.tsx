import { StyleSheet, View } from 'react-native';
import { Column, Icon, Text, Touchable } from '@/components/ui';
import { colors, radii, space, tones } from '@/constants/theme';
import { useText } from '@/locales/useText';

const LOOKS = {
  open: { line: colors.border, fill: colors.page, disc: colors.card },
  chosen: { line: colors.brand, fill: colors.brandTint, disc: colors.brand },
  right: { line: colors.right, fill: tones.right.fill, disc: colors.right },
  wrong: { line: colors.wrong, fill: tones.wrong.fill, disc: colors.wrong },
};

interface Props {
  label: string;
  /** An option that is only heard has no text. */
  options: string[];
  chosen: number | undefined;
  /** Given once it may be shown, which also closes the question. */
  answer: number | undefined;
  onChoose?(option: number): void;
}

export function Options({ label, options, chosen, answer, onChoose }: Props) {
  const { t } = useText();
  const closed = answer !== undefined;
  const lettersOnly = options.every((text) => text === '');
  const stateOf = (option: number) =>
    option === answer ? 'right' : option !== chosen ? 'open' : closed ? 'wrong' : 'chosen';

  return (
    <Column gap="sm" role="radiogroup" aria-label={label} style={lettersOnly && styles.inRow}>
      {options.map((text, option) => {
        const letter = 'ABCD'.charAt(option);
        const state = stateOf(option);
        const { line, fill, disc } = LOOKS[state];
        const name = text ? `${letter}. ${text}` : letter;
        return (
          <Touchable
            key={letter}
            role="radio"
            aria-checked={option === chosen}
            aria-label={state === 'right' ? t('question.rightOption', { name }) : name}
            disabled={closed}
            onPress={() => onChoose?.(option)}
            style={[
              styles.option,
              lettersOnly && styles.letter,
              { borderColor: line, backgroundColor: fill },
            ]}
          >
            <View
              style={[
                styles.disc,
                { backgroundColor: disc },
                state !== 'open' && { borderColor: disc },
              ]}
            >
              <Text
                variant="label"
                color={state === 'open' ? 'secondary' : 'onDark'}
                maxFontSizeMultiplier={1.3}
              >
                {letter}
              </Text>
            </View>
            {!lettersOnly && <Text fill>{text}</Text>}
            {state === 'right' && <Icon name="checkmark-circle" color={line} />}
            {state === 'wrong' && <Icon name="close-circle" color={line} />}
          </Touchable>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    minHeight: 48,
    borderRadius: radii.answer,
    borderWidth: 1.5,
  },
  inRow: { flexDirection: 'row' },
  letter: { flex: 1, minHeight: 64 },
  disc: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: '50%',
    borderWidth: 1.5,
    borderColor: colors.fieldBorder,
  },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Hero, Pill, Text } from '@/components/ui';
import { colors } from '@/constants/theme';

interface Props {
  success?: boolean;
  title: string;
  score: string | number;
  caption: string;
  note?: string;
  children?: ReactNode;
}

export function ScoreHero({ success, title, score, caption, note, children }: Props) {
  return (
    <Hero look={success ? 'success' : 'dark'}>
      <Column centered>
        <Text role="heading" aria-level={2} variant="heading" color="onDark" centered>
          {title}
        </Text>
        <View style={styles.disc}>
          <Text
            testID="score"
            variant={String(score).length > 3 ? 'title' : 'number'}
            maxFontSizeMultiplier={1.1}
          >
            {score}
          </Text>
        </View>
        <Text variant="strong" color="onDark" centered>
          {caption}
        </Text>
        {note !== undefined && <Pill tone="onDark" label={note} />}
      </Column>
      {children}
    </Hero>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 128,
    height: 128,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: '50%',
    backgroundColor: colors.card,
    boxShadow: `0 0 0 6px ${colors.veil}`,
  },
});

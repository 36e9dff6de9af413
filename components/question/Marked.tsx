import { StyleSheet, Text } from 'react-native';
import { colors } from '@/constants/theme';
import { splitOnQuotes } from '@/domain/highlight';

/** For use inside a `Text`. */
export function Marked({ text, quotes }: { text: string; quotes: string[] }) {
  return splitOnQuotes(text, quotes).map((piece, index) =>
    piece.marked ? (
      <Text key={index} testID="evidence" style={styles.marked}>
        {piece.text}
      </Text>
    ) : (
      piece.text
    ),
  );
}

const styles = StyleSheet.create({ marked: { backgroundColor: colors.highlight } });

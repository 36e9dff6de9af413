import { StyleSheet } from 'react-native';
import { colors, radii, space } from '@/constants/theme';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  values: readonly Value[];
  selected: Value;
  labelOf(value: NoInfer<Value>): string;
  onSelect(value: NoInfer<Value>): void;
}

export function Chips<Value extends string | number>(props: Props<Value>) {
  const { label, values, selected, labelOf, onSelect } = props;
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {values.map((value) => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === selected}
          onPress={() => onSelect(value)}
          style={[styles.chip, value === selected && styles.selected]}
        >
          <Text variant="label" color={value === selected ? 'onDark' : 'secondary'} centered>
            {labelOf(value)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    paddingHorizontal: space.gutter,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.brandLine,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brand },
});

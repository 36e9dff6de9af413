import { StyleSheet } from 'react-native';
import type { IconName } from '@/constants/emblems';
import { colors, radii, sizes, tones, type Tone } from '@/constants/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  tone?: Tone;
  /** As tall as a `Button` beside it. */
  large?: boolean;
  /** Reaches into its card's padding, so that a line of text beside it does not grow. */
  inset?: boolean;
  disabled?: boolean;
}

export function IconButton(props: Props) {
  const { icon, label, onPress, tone = 'plain', large, inset, disabled } = props;
  const { ink, fill } = tones[tone];
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[
        styles.button,
        { backgroundColor: fill, borderColor: tone === 'plain' ? colors.border : fill },
        large && styles.large,
        inset && styles.inset,
        disabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={large ? 24 : 22} color={ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { height: sizes.touch, alignItems: 'center', borderRadius: radii.button, borderWidth: 1 },
  large: { width: sizes.button, height: sizes.button },
  inset: { margin: -10 },
  disabled: { opacity: 0.4 },
});

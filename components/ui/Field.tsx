import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import type { IconName } from '@/constants/emblems';
import { colors, radii, sizes, space, type } from '@/constants/theme';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps extends TextInputProps {
  label: string;
  icon: IconName;
  error?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({ label, icon, error, trailing, onBlur, ...input }: FieldProps) {
  const [focused, setFocused] = useState(false);
  useAnnouncement(error);
  return (
    <Column gap="xs">
      <Text variant="label" color="secondary" style={styles.note}>
        {label}
      </Text>
      <Row
        style={[fieldStyles.box, focused && styles.focused, error !== undefined && styles.invalid]}
      >
        <Icon name={icon} color={colors.muted} />
        <TextInput
          aria-label={label}
          aria-invalid={error !== undefined}
          autoCapitalize="none"
          autoCorrect={false}
          placeholderTextColor={colors.muted}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={styles.input}
          {...input}
        />
        {trailing}
      </Row>
      {error !== undefined && (
        <Text role="alert" variant="small" color="wrong" style={styles.note}>
          {error}
        </Text>
      )}
    </Column>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: sizes.button,
    paddingLeft: space.gutter,
    paddingRight: space.sm,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
});

const styles = StyleSheet.create({
  note: { paddingHorizontal: space.gutter },
  focused: { borderColor: colors.brand, boxShadow: `0 0 0 2px ${colors.brandLine}` },
  invalid: { borderColor: colors.wrong },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    fontFamily: type.body.fontFamily,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

import { useState } from 'react';
import { Text } from '@/components/ui';
import { colors, fonts, radii, sizes, space } from '@/constants/theme';
import { dayOfIsoDate } from '@/domain/calendar';
import { useText } from '@/locales/useText';
import type { DateFieldProps } from './DateField';

export function DateField({ label, value, min, max, onChange }: DateFieldProps) {
  const { t, date } = useText();
  // A date is out of range for most of the time that it is being typed.
  const [unfinished, setUnfinished] = useState<string | null>(null);
  return (
    <>
      <input
        type="date"
        aria-label={label}
        value={unfinished ?? value ?? ''}
        min={min}
        max={max}
        onChange={({ target }) => {
          const valid = target.value !== '' && target.validity.valid;
          setUnfinished(valid ? null : target.value);
          if (valid) onChange(target.value);
        }}
        style={style}
      />
      {unfinished ? (
        <Text role="alert" variant="small" color="wrong">
          {t('pace.dateRange', { min: date(dayOfIsoDate(min)), max: date(dayOfIsoDate(max)) })}
        </Text>
      ) : null}
    </>
  );
}

const style = {
  height: sizes.button,
  padding: `0 ${space.gutter}px`,
  border: `1px solid ${colors.fieldBorder}`,
  borderRadius: radii.round,
  font: `16px ${fonts.regular}`,
  color: colors.text,
};

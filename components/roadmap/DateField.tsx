import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/components/ui';
import { colors } from '@/constants/theme';
import { dayOfIsoDate } from '@/domain/calendar';
import { useText } from '@/locales/useText';

/** Dates are written `2027-01-31`. */
export interface DateFieldProps {
  label: string;
  value: string | null;
  min: string;
  max: string;
  onChange(date: string): void;
}

export function DateField({ label, value, min, max, onChange }: DateFieldProps) {
  const { date, language } = useText();
  const [picking, setPicking] = useState(false);
  const picker = {
    value: parseISO(value ?? min),
    minimumDate: parseISO(min),
    maximumDate: parseISO(max),
    onValueChange: (_: unknown, picked: Date) => onChange(lightFormat(picked, 'yyyy-MM-dd')),
  };
  // Drawn as a component, Android's dialog would jump back to `value` at each redraw.
  const pick = () =>
    Platform.OS === 'android' ? DateTimePickerAndroid.open(picker) : setPicking(!picking);
  return (
    <>
      <Button
        variant="outline"
        icon="calendar"
        label={value ? date(dayOfIsoDate(value)) : label}
        onPress={pick}
      />
      {picking && (
        <DateTimePicker {...picker} display="inline" locale={language} accentColor={colors.brand} />
      )}
    </>
  );
}

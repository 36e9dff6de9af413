import { StyleSheet, View } from 'react-native';
import { Card, IconButton, Row, Text } from '@/components/ui';
import { colors } from '@/constants/theme';
import {
  daysOfMonth,
  lengthOf,
  MINUTE,
  monthOf,
  weekdayOf,
  type Day,
  type DayRange,
} from '@/domain/calendar';
import { times } from '@/domain/lists';
import { isStudyDay } from '@/domain/studyDays';
import { useText } from '@/locales/useText';

interface Props {
  month: string;
  /** From sign-up to today. */
  history: DayRange;
  activeMsOf(day: Day): number;
  onMonth(month: string): void;
}

export function StudyCalendar({ month, history, activeMsOf, onMonth }: Props) {
  const { t, date } = useText();
  const { first, last } = daysOfMonth(month);

  function cell(day: Day) {
    const minutes = Math.floor(activeMsOf(day) / MINUTE);
    const counts = isStudyDay(activeMsOf(day));
    return (
      <View
        key={day}
        accessible
        role="img"
        aria-label={`${date(day)}: ${t('common.minutes', { count: minutes })}`}
        style={styles.cell}
      >
        <View
          style={[
            styles.day,
            minutes > 0 && styles.begun,
            counts && styles.counts,
            day === history.last && styles.today,
          ]}
        >
          <Text variant="label" color={counts ? 'onDark' : 'secondary'} maxFontSizeMultiplier={1.3}>
            {day - first + 1}
          </Text>
        </View>
      </View>
    );
  }

  return (
    <Card>
      <Row>
        <IconButton
          icon="chevron-back"
          label={t('progress.previousMonth')}
          disabled={first <= history.first}
          onPress={() => onMonth(monthOf(first - 1))}
        />
        <Text variant="section" centered fill>
          {date(first, 'month')}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('progress.nextMonth')}
          disabled={last >= history.last}
          onPress={() => onMonth(monthOf(last + 1))}
        />
      </Row>
      <Row gap="none" wrap>
        {t('format.weekdays')
          .split(' ')
          .map((name) => (
            <Text key={name} variant="caption" color="muted" centered style={styles.cell}>
              {name}
            </Text>
          ))}
        {times(weekdayOf(first), (index) => (
          <View key={index} style={styles.cell} />
        ))}
        {times(lengthOf({ first, last }), (index) => cell(first + index))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  cell: { width: '14.28%', alignItems: 'center', paddingVertical: 2 },
  day: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: '50%',
  },
  begun: { backgroundColor: colors.track },
  counts: { backgroundColor: colors.brand },
  today: { borderWidth: 2, borderColor: colors.text },
});

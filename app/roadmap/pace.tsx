import { DateField } from '@/components/roadmap/DateField';
import { Banner, Button, Chips, Hero, Screen, Section } from '@/components/ui';
import { dayOfIsoDate, isoDateOf } from '@/domain/calendar';
import { finishDay, minutesNeeded, roadmapStops, type RoadmapStop } from '@/domain/forecast';
import { todayOf, type Learner } from '@/domain/learner';
import { DAILY_MINUTES_CHOICES } from '@/domain/preferences';
import { useLearner } from '@/hooks/useLearner';
import { usePreferences } from '@/hooks/usePreferences';
import { useText } from '@/locales/useText';
import type { ScreenProps } from '../navigation/routes';

const FURTHEST_EXAM_DAYS = 3 * 365;

const lastAhead = (stops: RoadmapStop[]) => stops.findLast(({ state }) => state !== 'passed');

export function useExamAdvice(learner: Learner, stops: RoadmapStop[]) {
  const { t, date } = useText();
  const { examDate, dailyMinutes } = usePreferences();
  if (!examDate) return t('pace.noExam');
  const examDay = dayOfIsoDate(examDate);
  const last = lastAhead(stops);
  const minutes = last ? minutesNeeded(learner, last, examDay) : 0;
  const standing =
    minutes === null ? 'past' : !last ? 'done' : minutes <= dailyMinutes ? 'enough' : 'short';
  return t(`pace.exam.${standing}`, { date: date(examDay), minutes });
}

export function PaceScreen({ navigation }: ScreenProps<'Pace'>) {
  const { t, date } = useText();
  const { dailyMinutes, examDate, choose } = usePreferences();
  const learner = useLearner();
  const stops = roadmapStops(learner);
  const last = lastAhead(stops);
  const today = todayOf(learner);
  return (
    <Screen
      title={t('pace.title')}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <Hero
        title={
          last
            ? t('pace.heading', { date: date(finishDay(learner, last, dailyMinutes)) })
            : t('home.reached')
        }
        hint={t('pace.caveat')}
      />
      <Section title={t('pace.minutes')} hint={t('pace.minutesHint')}>
        <Chips
          label={t('pace.minutes')}
          values={DAILY_MINUTES_CHOICES}
          selected={dailyMinutes}
          labelOf={(count) => t('common.minutes', { count })}
          onSelect={(minutes) => choose({ dailyMinutes: minutes })}
        />
      </Section>
      <Section title={t('pace.examDate')}>
        <DateField
          label={t('pace.pickDate')}
          value={examDate}
          min={isoDateOf(today + 1)}
          max={isoDateOf(today + FURTHEST_EXAM_DAYS)}
          onChange={(picked) => choose({ examDate: picked })}
        />
        <Banner icon="calendar" message={useExamAdvice(learner, stops)} />
        {examDate !== null && (
          <Button
            variant="link"
            label={t('pace.clearDate')}
            onPress={() => choose({ examDate: null })}
          />
        )}
      </Section>
    </Screen>
  );
}

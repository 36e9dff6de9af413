import { useState } from 'react';
import { PartBars } from '@/components/exams/PartBars';
import { ScoreChart } from '@/components/progress/ScoreChart';
import { SkillRow } from '@/components/progress/SkillRow';
import { StudyCalendar } from '@/components/progress/StudyCalendar';
import { EstimateCard } from '@/components/roadmap/EstimateCard';
import { Button, ErrorBanner, Screen, Section, StatTiles, Text } from '@/components/ui';
import { EMBLEMS } from '@/constants/emblems';
import { liveEstimate, recentTallies } from '@/domain/accuracy';
import { monthOf } from '@/domain/calendar';
import { localDay, todayOf } from '@/domain/learner';
import { notebookOf, weakSkills } from '@/domain/mistakes';
import { courseProgress } from '@/domain/progress';
import { levelOf } from '@/domain/roadmap';
import { currentStreak } from '@/domain/streaks';
import { STUDY_DAY_MINUTES } from '@/domain/studyDays';
import { useLearner } from '@/hooks/useLearner';
import { useStudyMonth } from '@/hooks/useStudyMonth';
import { useText } from '@/locales/useText';
import { practiceFor } from '../navigation/destinations';
import type { ScreenProps } from '../navigation/routes';

const SKILLS_SHOWN = 4;

export function ProgressScreen({ navigation: { navigate } }: ScreenProps<'Progress'>) {
  const { t } = useText();
  const learner = useLearner();
  const { state, catalog } = learner;
  const history = { first: localDay(learner, state.summary.createdAt), last: todayOf(learner) };
  const [month, setMonth] = useState(monthOf(history.last));
  const { activeMsOf, error } = useStudyMonth(month);
  const { words, subtopics } = courseProgress(learner);
  const skills = weakSkills(notebookOf(learner)).slice(0, SKILLS_SHOWN);
  const { estimates, tests } = state.questions;

  return (
    <Screen title={t('shortcut.Progress')}>
      <EstimateCard estimate={liveEstimate(learner)} />
      <StatTiles
        stats={[
          { ...EMBLEMS.vocab, value: words.done, label: t('progress.words', words) },
          { ...EMBLEMS.grammar, value: subtopics.done, label: t('progress.subtopics', subtopics) },
          {
            icon: 'flame',
            color: 'yellow',
            value: currentStreak(learner),
            label: t('progress.streak'),
          },
        ]}
      />
      <Section title={t('progress.chart')}>
        <ScoreChart
          estimates={estimates}
          tests={tests}
          target={state.summary.target ?? levelOf(state)}
        />
      </Section>
      <Section title={t('progress.byPart')} hint={t('progress.byPartHint')}>
        <PartBars tallies={recentTallies(state)} />
      </Section>
      <Section
        title={t('progress.weakSkills')}
        hint={t(skills.length > 0 ? 'progress.weakSkillsHint' : 'mistakes.emptyHint')}
        trailing={
          <Button variant="link" label={t('mistakes.title')} onPress={() => navigate('Mistakes')} />
        }
      >
        {skills.map((weak) => (
          <SkillRow
            key={`${weak.part}:${weak.skill}`}
            weak={weak}
            catalog={catalog}
            onPress={() => navigate(...practiceFor(learner, weak))}
          />
        ))}
      </Section>
      <Section
        title={t('progress.days')}
        hint={t('progress.daysHint', { count: STUDY_DAY_MINUTES })}
      >
        <StudyCalendar month={month} history={history} activeMsOf={activeMsOf} onMonth={setMonth} />
        <ErrorBanner error={error} />
      </Section>
      <Text variant="caption" color="muted">
        {t('estimate.caveat')}
      </Text>
    </Screen>
  );
}

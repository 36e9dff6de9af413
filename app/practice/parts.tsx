import { Hero, ListRow, Screen, Section } from '@/components/ui';
import { EMBLEMS, PART_EMBLEMS } from '@/constants/emblems';
import { recentTallies } from '@/domain/accuracy';
import { partsOf, SECTIONS } from '@/domain/exam';
import { sumOf } from '@/domain/lists';
import { notebookOf } from '@/domain/mistakes';
import { isDone } from '@/domain/progress';
import { activeMilestone } from '@/domain/roadmap';
import { useLearner } from '@/hooks/useLearner';
import { useText } from '@/locales/useText';
import type { ScreenProps } from '../navigation/routes';

export function PartsScreen({ navigation: { navigate } }: ScreenProps<'Parts'>) {
  const { t, partTitle } = useText();
  const learner = useLearner();
  const { state, catalog } = learner;
  const tallies = recentTallies(state);
  const planned = activeMilestone(state)?.plan.parts.map(({ part }) => part);
  return (
    <Screen title={t('practice.title')}>
      <Hero
        title={t('practice.heading')}
        hint={t('practice.hint')}
        figures={[
          {
            value: sumOf(catalog.sets, ({ skills }) => skills.length),
            label: t('intro.questions'),
          },
          { value: catalog.sets.length, label: t('practice.sets') },
          {
            value: catalog.sets.filter(({ id }) => isDone(state, 'set', id)).length,
            label: t('status.done'),
          },
        ]}
      />
      <ListRow
        emblem={EMBLEMS.mistakes}
        title={t('mistakes.title')}
        facts={t('common.questions', { count: notebookOf(learner).length })}
        onPress={() => navigate('Mistakes')}
      />
      {SECTIONS.map((section) => (
        <Section key={section} title={t(`section.${section}`)}>
          {partsOf(section).map((part) => (
            <ListRow
              key={part}
              emblem={PART_EMBLEMS[part]}
              title={partTitle(part)}
              facts={tallies[part].total ? t('common.rightOf', tallies[part]) : t('part.noAnswers')}
              status={planned?.includes(part) ? { label: t('status.inPlan') } : undefined}
              onPress={() => navigate('Part', { part: String(part) })}
            />
          ))}
        </Section>
      ))}
    </Screen>
  );
}

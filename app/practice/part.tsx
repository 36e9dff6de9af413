import { NotFound } from '@/components/shell/NotFound';
import { Button, Hero, ListRow, ScreenFrame, type PillProps } from '@/components/ui';
import { List } from '@/components/ui/List';
import { PART_EMBLEMS } from '@/constants/emblems';
import { recentTallies } from '@/domain/accuracy';
import { setsOfPart, type SetOutline } from '@/domain/catalog';
import { EXAM_QUESTIONS, PARTS } from '@/domain/exam';
import { isDone, openRun, setsToServe } from '@/domain/progress';
import { useLearner } from '@/hooks/useLearner';
import { useText } from '@/locales/useText';
import type { ScreenProps } from '../navigation/routes';

export function PartScreen({ route, navigation }: ScreenProps<'Part'>) {
  const { t } = useText();
  const learner = useLearner();
  const part = PARTS.find((number) => String(number) === route.params.part);
  if (!part) return <NotFound />;

  const { state, catalog } = learner;
  const sets = setsOfPart(catalog, part);
  const [next] = setsToServe(learner, part);
  const { correct, total } = recentTallies(state)[part];
  const open = (set: SetOutline) => navigation.navigate('PracticeSet', { setId: set.id });

  function statusOf({ id, skills }: SetOutline): PillProps | undefined {
    if (openRun(state, 'set', id, skills.length))
      return { tone: 'waiting', label: t('status.begun') };
    const outcome = state.questions.set[id];
    return outcome && { tone: 'right', label: t('status.best', { best: `${outcome.bestPct}%` }) };
  }

  return (
    <ScreenFrame
      title={t('part.numbered', { part })}
      footer={
        next && (
          <Button
            label={t('practice.startSet', { number: next.number })}
            onPress={() => open(next)}
          />
        )
      }
    >
      <List
        header={
          <Hero
            title={t(`part.name.${part}`)}
            hint={t(`part.directions.${part}`)}
            figures={[
              { value: EXAM_QUESTIONS[part], label: t('practice.inExam') },
              { value: total ? `${correct}/${total}` : '–', label: t('practice.recentlyRight') },
              {
                value: `${sets.filter(({ id }) => isDone(state, 'set', id)).length}/${sets.length}`,
                label: t('practice.setsDone'),
              },
            ]}
          />
        }
        items={sets}
        keyOf={({ id }) => id}
        draw={(set) => (
          <ListRow
            emblem={PART_EMBLEMS[part]}
            title={t('practice.set', { number: set.number })}
            facts={t('common.questions', { count: set.skills.length })}
            status={statusOf(set)}
            onPress={() => open(set)}
          />
        )}
      />
    </ScreenFrame>
  );
}

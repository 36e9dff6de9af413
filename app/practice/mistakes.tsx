import { SkillRow } from '@/components/progress/SkillRow';
import { Button, Hero, ScreenFrame, StateView } from '@/components/ui';
import { List } from '@/components/ui/List';
import { mistakesToReview } from '@/domain/dailyTasks';
import { notebookOf, weakSkills } from '@/domain/mistakes';
import { useLearner } from '@/hooks/useLearner';
import { useText } from '@/locales/useText';
import type { ScreenProps } from '../navigation/routes';

export function MistakesScreen({ navigation: { navigate } }: ScreenProps<'Mistakes'>) {
  const { t } = useText();
  const learner = useLearner();
  const notebook = notebookOf(learner);
  const skills = weakSkills(notebook);
  const due = mistakesToReview(learner).length;
  return (
    <ScreenFrame
      title={t('mistakes.title')}
      footer={
        due > 0 && (
          <Button
            label={t('mistakes.reviewDue', { count: due })}
            onPress={() => navigate('MistakeReview')}
          />
        )
      }
    >
      <List
        header={
          <Hero
            title={t('mistakes.heading')}
            hint={t('mistakes.hint')}
            figures={[
              { value: notebook.length, label: t('intro.questions') },
              { value: skills.length, label: t('mistakes.skills') },
              { value: due, label: t('common.dueToday') },
            ]}
          />
        }
        empty={
          <StateView icon="sparkles" title={t('mistakes.empty')} hint={t('mistakes.emptyHint')} />
        }
        items={skills}
        keyOf={({ part, skill }) => `${part}:${skill}`}
        draw={(weak) => (
          <SkillRow
            weak={weak}
            catalog={learner.catalog}
            onPress={() =>
              navigate('MistakeReview', {
                skill: weak.skill,
                ...(weak.part && { part: String(weak.part) }),
              })
            }
          />
        )}
      />
    </ScreenFrame>
  );
}

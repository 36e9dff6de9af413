import { TopicRow } from '@/components/roadmap/TopicRow';
import { Hero, ScreenFrame } from '@/components/ui';
import { List } from '@/components/ui/List';
import { EMBLEMS } from '@/constants/emblems';
import { courseProgress, isGrammarTopicDone, isSubtopicDone } from '@/domain/progress';
import { isPlanned } from '@/domain/roadmap';
import { useLearner } from '@/hooks/useLearner';
import { useText } from '@/locales/useText';
import type { ScreenProps } from '../navigation/routes';

export function GrammarScreen({ navigation }: ScreenProps<'Grammar'>) {
  const { t, local } = useText();
  const learner = useLearner();
  const { state, catalog } = learner;
  const { grammarTopics, subtopics } = courseProgress(learner);
  return (
    <ScreenFrame title={t('shortcut.Grammar')}>
      <List
        header={
          <Hero
            title={t('grammar.heading')}
            hint={t('grammar.hint')}
            figures={[
              {
                value: `${grammarTopics.done}/${grammarTopics.total}`,
                label: t('common.topicsDone'),
              },
              { value: `${subtopics.done}/${subtopics.total}`, label: t('grammar.subtopicsDone') },
              { value: state.grammar.lessonsRead.length, label: t('grammar.lessonsRead') },
            ]}
          />
        }
        items={catalog.grammarTopics}
        keyOf={({ id }) => id}
        draw={(topic, index) => (
          <TopicRow
            emblem={EMBLEMS.grammar}
            title={`${index + 1}. ${local(topic.title)}`}
            facts={t('grammar.doneOf', {
              done: topic.subtopics.filter(({ id }) => isSubtopicDone(state, id)).length,
              total: topic.subtopics.length,
            })}
            done={isGrammarTopicDone(state, topic)}
            inPlan={isPlanned(state, 'grammar', topic.id)}
            onPress={() => navigation.navigate('GrammarTopic', { topicId: topic.id })}
          />
        )}
      />
    </ScreenFrame>
  );
}

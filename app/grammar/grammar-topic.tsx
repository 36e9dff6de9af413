import { TopicRow } from '@/components/roadmap/TopicRow';
import { NotFound } from '@/components/shell/NotFound';
import { Column, Hero, Screen } from '@/components/ui';
import { EMBLEMS } from '@/constants/emblems';
import { findById } from '@/domain/catalog';
import { GRAMMAR_STEPS, grammarStepsDone, isSubtopicDone } from '@/domain/progress';
import { useLearner } from '@/hooks/useLearner';
import { useText } from '@/locales/useText';
import type { ScreenProps } from '../navigation/routes';

export function GrammarTopicScreen({ route, navigation }: ScreenProps<'GrammarTopic'>) {
  const { t, local } = useText();
  const { state, catalog } = useLearner();
  const topic = findById(catalog.grammarTopics, route.params.topicId);
  if (!topic) return <NotFound />;
  return (
    <Screen title={t('shortcut.Grammar')}>
      <Hero title={local(topic.title)} hint={t('grammar.hint')} />
      <Column gap="sm">
        {topic.subtopics.map(({ id, title }) => (
          <TopicRow
            key={id}
            emblem={EMBLEMS.lesson}
            title={local(title)}
            facts={t('grammar.stepsDone', {
              done: grammarStepsDone(state, id),
              total: GRAMMAR_STEPS.length,
            })}
            done={isSubtopicDone(state, id)}
            inPlan={false}
            onPress={() => navigation.navigate('Subtopic', { subtopicId: id })}
          />
        ))}
      </Column>
    </Screen>
  );
}

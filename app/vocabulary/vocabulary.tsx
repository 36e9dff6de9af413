import { useState } from 'react';
import { TopicRow } from '@/components/roadmap/TopicRow';
import { Button, Chips, Hero, ListRow, ScreenFrame, StateView } from '@/components/ui';
import { List } from '@/components/ui/List';
import { EMBLEMS } from '@/constants/emblems';
import type { VocabOutline } from '@/domain/catalog';
import { wordsToReview } from '@/domain/dailyTasks';
import { courseProgress, isVocabTopicDone, viewedWordIds } from '@/domain/progress';
import { isPlanned } from '@/domain/roadmap';
import { useLearner } from '@/hooks/useLearner';
import { useText } from '@/locales/useText';
import type { ScreenProps } from '../navigation/routes';

const FILTERS = ['all', 'inPlan', 'done'] as const;

export function VocabularyScreen({ navigation: { navigate } }: ScreenProps<'Vocabulary'>) {
  const { t, local } = useText();
  const learner = useLearner();
  const { state, catalog } = learner;
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const { words, vocabTopics } = courseProgress(learner);
  const due = wordsToReview(learner).length;
  const standingOf = (topic: VocabOutline) => ({
    all: true,
    done: isVocabTopicDone(state, topic),
    inPlan: isPlanned(state, 'vocab', topic.id),
  });

  return (
    <ScreenFrame title={t('shortcut.Vocabulary')}>
      <List
        header={
          <>
            <Hero
              title={t('vocabulary.heading', { count: words.total })}
              figures={[
                { value: words.done, label: t('vocabulary.studied') },
                {
                  value: `${vocabTopics.done}/${vocabTopics.total}`,
                  label: t('common.topicsDone'),
                },
                { value: due, label: t('common.dueToday') },
              ]}
            />
            <Button
              variant="outline"
              icon="search"
              label={t('vocabulary.search')}
              onPress={() => navigate('WordSearch')}
            />
            {due > 0 && (
              <ListRow
                emblem={EMBLEMS.wordReview}
                title={t('task.wordReview')}
                facts={t('common.words', { count: due })}
                onPress={() => navigate('WordReview')}
              />
            )}
            <Chips
              label={t('vocabulary.filter')}
              values={FILTERS}
              selected={filter}
              labelOf={(name) => t(`status.${name}`)}
              onSelect={setFilter}
            />
          </>
        }
        empty={
          <StateView
            icon="albums"
            title={t('vocabulary.noTopics')}
            hint={t('vocabulary.noTopicsHint')}
          />
        }
        items={catalog.vocabTopics.filter((topic) => standingOf(topic)[filter])}
        keyOf={({ id }) => id}
        draw={(topic) => (
          <TopicRow
            {...standingOf(topic)}
            emblem={EMBLEMS.vocab}
            title={`${catalog.vocabTopics.indexOf(topic) + 1}. ${local(topic.title)}`}
            facts={t('vocabulary.viewed', {
              viewed: viewedWordIds(state, topic.id).length,
              total: topic.wordCount,
            })}
            onPress={() => navigate('VocabTopic', { topicId: topic.id })}
          />
        )}
      />
    </ScreenFrame>
  );
}

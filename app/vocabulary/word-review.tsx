import { useState } from 'react';
import { Loaded, Screen, StateView } from '@/components/ui';
import type { VocabTopic } from '@/domain/content';
import { wordsToReview } from '@/domain/dailyTasks';
import { contentOfWords } from '@/domain/downloads';
import { wordQuiz } from '@/domain/quiz';
import { useContents } from '@/hooks/useContent';
import { useLearner } from '@/hooks/useLearner';
import { useRun } from '@/hooks/useRun';
import { useText } from '@/locales/useText';
import { QuizFlow } from '../practice/quiz-flow';

function WordReview({
  title,
  topics,
  wordIds,
}: {
  title: string;
  topics: VocabTopic[];
  wordIds: string[];
}) {
  const entries = topics.flatMap((topic) =>
    topic.words.filter(({ id }) => wordIds.includes(id)).map((word) => ({ word, topic })),
  );
  const run = useRun('wordReview', entries.length);
  return <QuizFlow title={title} items={wordQuiz(entries, run.id)} sources={topics} run={run} />;
}

export function WordReviewScreen() {
  const { t } = useText();
  const learner = useLearner();
  const [due] = useState(() => wordsToReview(learner));
  const query = useContents(contentOfWords(due));
  const title = t('task.wordReview');
  if (due.length === 0) {
    return (
      <Screen title={title}>
        <StateView
          icon="checkmark-done"
          title={t('common.nothingDue')}
          hint={t('vocabulary.reviewHint')}
        />
      </Screen>
    );
  }
  return (
    <Loaded title={title} query={query}>
      {(topics) => (
        <WordReview title={title} topics={topics} wordIds={due.map(({ wordId }) => wordId)} />
      )}
    </Loaded>
  );
}

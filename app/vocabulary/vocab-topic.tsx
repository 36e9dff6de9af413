import { Fragment } from 'react';
import { Button, Column, Hero, Loaded, ProgressBar, Screen, StepRow } from '@/components/ui';
import { WordRow } from '@/components/vocabulary/WordRow';
import { EMBLEMS } from '@/constants/emblems';
import { outlineOfTopic } from '@/domain/catalog';
import type { VocabTopic } from '@/domain/content';
import {
  PASS_PERCENT,
  quizToTake,
  viewedWordIds,
  VOCAB_QUIZZES,
  vocabQuizState,
  wordsNeededFor,
  type VocabQuiz,
} from '@/domain/progress';
import { useContent, usePrefetchMedia } from '@/hooks/useContent';
import { useLearner } from '@/hooks/useLearner';
import { useText } from '@/locales/useText';
import { useStack, type ScreenProps } from '../navigation/routes';

function Topic({ topic }: { topic: VocabTopic }) {
  const { t, local } = useText();
  const { navigate } = useStack();
  const { state } = useLearner();
  usePrefetchMedia(topic);

  const { id: topicId, words } = topic;
  const outline = outlineOfTopic(topic);
  const viewed = viewedWordIds(state, topicId);
  const openWord = (wordId: string) => navigate('Word', { topicId, wordId });
  const openQuiz = (quiz: VocabQuiz) => navigate('VocabQuiz', { topicId, quiz });
  const nextQuiz = quizToTake(state, outline);
  const nextWord = words.find(({ id }) => !viewed.includes(id));
  const goOn = nextQuiz ? () => openQuiz(nextQuiz) : nextWord && (() => openWord(nextWord.id));

  function quizAfter(count: number) {
    const quiz = VOCAB_QUIZZES.find((name) => wordsNeededFor(name, outline) === count);
    if (!quiz) return null;
    const standing = vocabQuizState(state, outline, quiz);
    return (
      <StepRow
        emblem={EMBLEMS.quiz}
        title={t(`quiz.${quiz}`)}
        facts={t(standing === 'locked' ? 'vocabulary.opensAfter' : 'quiz.size', {
          count,
          percent: PASS_PERCENT,
        })}
        state={standing}
        bestPct={state.words[quiz][topicId]?.bestPct}
        onPress={() => openQuiz(quiz)}
      />
    );
  }

  return (
    <Screen
      title={t('shortcut.Vocabulary')}
      footer={
        goOn && (
          <Button
            label={t(viewed.length > 0 ? 'common.continue' : 'common.start')}
            onPress={goOn}
          />
        )
      }
    >
      <Hero
        title={local(topic.title)}
        hint={t('vocabulary.viewed', { viewed: viewed.length, total: words.length })}
      >
        <ProgressBar
          share={viewed.length / words.length}
          label={t('vocabulary.studied')}
          color="gold"
          track="veil"
        />
      </Hero>
      <Column gap="sm">
        {words.map((word, index) => (
          <Fragment key={word.id}>
            <WordRow
              word={word}
              viewed={viewed.includes(word.id)}
              onPress={() => openWord(word.id)}
            />
            {quizAfter(index + 1)}
          </Fragment>
        ))}
      </Column>
    </Screen>
  );
}

export function VocabTopicScreen({ route }: ScreenProps<'VocabTopic'>) {
  const { t } = useText();
  return (
    <Loaded title={t('shortcut.Vocabulary')} query={useContent('vocab', route.params.topicId)}>
      {(topic) => <Topic topic={topic} />}
    </Loaded>
  );
}

import { useEffect } from 'react';
import { Pager } from '@/components/question/Pager';
import { NotFound } from '@/components/shell/NotFound';
import { Loaded, ScreenFrame, Scroll } from '@/components/ui';
import { WordDetail } from '@/components/vocabulary/WordDetail';
import { findById, outlineOfTopic } from '@/domain/catalog';
import type { VocabTopic, Word } from '@/domain/content';
import { quizToTake, viewedWordIds, wordsNeededFor } from '@/domain/progress';
import { useContent } from '@/hooks/useContent';
import { useLearner } from '@/hooks/useLearner';
import { usePlayer } from '@/hooks/usePlayer';
import { useSession } from '@/hooks/useSession';
import { useText } from '@/locales/useText';
import { useStack, type ScreenProps } from '../navigation/routes';

function SpokenWord({ word }: { word: Word }) {
  return (
    <Scroll>
      <WordDetail word={word} player={usePlayer()} />
    </Scroll>
  );
}

function WordPage({ topic, word }: { topic: VocabTopic; word: Word }) {
  const { t, local } = useText();
  const { setParams, replace, goBack } = useStack();
  const { record } = useSession();
  const { state } = useLearner();
  const { id: topicId, words } = topic;
  const viewed = viewedWordIds(state, topicId).includes(word.id);

  useEffect(() => {
    if (!viewed) record({ type: 'wordViewed', topicId, wordId: word.id });
  }, [record, viewed, topicId, word.id]);

  const index = words.indexOf(word);
  const turnTo = (other: Word | undefined) =>
    other ? () => setParams({ wordId: other.id }) : null;

  function nextStep() {
    const outline = outlineOfTopic(topic);
    const quiz = quizToTake(state, outline);
    const toNextWord = turnTo(words[index + 1]);
    const justUnlocked =
      quiz && !state.words[quiz][topicId] && wordsNeededFor(quiz, outline) === index + 1;
    if (quiz && (justUnlocked || !toNextWord)) {
      return { label: t(`quiz.${quiz}`), onPress: () => replace('VocabQuiz', { topicId, quiz }) };
    }
    return toNextWord
      ? { label: t('word.next'), onPress: toNextWord }
      : { label: t('common.done'), onPress: goBack };
  }

  return (
    <ScreenFrame
      title={local(topic.title)}
      footer={
        <Pager
          position={index + 1}
          total={words.length}
          onPrevious={turnTo(words[index - 1])}
          next={nextStep()}
        />
      }
    >
      <SpokenWord key={word.id} word={word} />
    </ScreenFrame>
  );
}

export function WordScreen({ route: { params } }: ScreenProps<'Word'>) {
  const { t } = useText();
  return (
    <Loaded title={t('shortcut.Vocabulary')} query={useContent('vocab', params.topicId)}>
      {(topic) => {
        const word = findById(topic.words, params.wordId);
        return word ? <WordPage topic={topic} word={word} /> : <NotFound />;
      }}
    </Loaded>
  );
}

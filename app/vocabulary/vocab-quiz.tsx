import { Locked } from '@/components/shell/Locked';
import { NotFound } from '@/components/shell/NotFound';
import { Loaded } from '@/components/ui';
import { outlineOfTopic } from '@/domain/catalog';
import type { VocabTopic } from '@/domain/content';
import {
  viewedWordIds,
  VOCAB_QUIZZES,
  vocabQuizState,
  wordsNeededFor,
  type VocabQuiz,
} from '@/domain/progress';
import { vocabQuiz } from '@/domain/quiz';
import { useContent } from '@/hooks/useContent';
import { useLearner } from '@/hooks/useLearner';
import { useRun } from '@/hooks/useRun';
import { useText } from '@/locales/useText';
import type { ScreenProps } from '../navigation/routes';
import { QuizFlow } from '../practice/quiz-flow';

function Quiz({ topic, quiz }: { topic: VocabTopic; quiz: VocabQuiz }) {
  const { t } = useText();
  const { state } = useLearner();
  const outline = outlineOfTopic(topic);
  const count = wordsNeededFor(quiz, outline);
  const run = useRun(quiz, count, topic.id);
  const title = t(`quiz.${quiz}`);
  if (vocabQuizState(state, outline, quiz) === 'locked') {
    return <Locked title={title} hint={t('vocabulary.opensAfter', { count })} />;
  }
  const items = vocabQuiz(topic, quiz, viewedWordIds(state, topic.id), run.id);
  return <QuizFlow hasPassMark sources={[topic]} {...{ title, items, run }} />;
}

export function VocabQuizScreen({ route: { params } }: ScreenProps<'VocabQuiz'>) {
  const { t } = useText();
  const query = useContent('vocab', params.topicId);
  const quiz = VOCAB_QUIZZES.find((name) => name === params.quiz);
  if (!quiz) return <NotFound />;
  return (
    <Loaded title={t(`quiz.${quiz}`)} query={query}>
      {(topic) => <Quiz topic={topic} quiz={quiz} />}
    </Loaded>
  );
}

import { Locked } from '@/components/shell/Locked';
import { ListRow, Loaded, StepRow } from '@/components/ui';
import { EMBLEMS } from '@/constants/emblems';
import type { GrammarSubtopic } from '@/domain/content';
import { grammarStepStates } from '@/domain/progress';
import { theoryQuiz } from '@/domain/quiz';
import { useContent } from '@/hooks/useContent';
import { useLearner } from '@/hooks/useLearner';
import { useRun } from '@/hooks/useRun';
import { useText } from '@/locales/useText';
import { useStack, type ScreenProps } from '../navigation/routes';
import { QuizFlow } from '../practice/quiz-flow';

function TheoryQuiz({ subtopic }: { subtopic: GrammarSubtopic }) {
  const { t } = useText();
  const { replace } = useStack();
  const { id: subtopicId, theory, practice } = subtopic;
  const states = grammarStepStates(useLearner().state, subtopicId);
  const run = useRun('theory', theory.length, subtopicId);
  const title = t('grammar.theory');
  if (states.theory === 'locked') return <Locked title={title} hint={t('grammar.readFirst')} />;
  return (
    <QuizFlow
      hasPassMark
      title={title}
      items={theoryQuiz(theory, run.id)}
      sources={[subtopic]}
      run={run}
    >
      {states.practice === 'locked' && (
        <ListRow
          emblem={EMBLEMS.lesson}
          title={t('grammar.reread')}
          onPress={() => replace('Lesson', { subtopicId })}
        />
      )}
      <StepRow
        emblem={EMBLEMS.practice}
        title={t('grammar.practice')}
        facts={t('grammar.practiceFacts', { count: practice.length })}
        state={states.practice}
        onPress={() => replace('GrammarPractice', { subtopicId })}
      />
    </QuizFlow>
  );
}

export function TheoryQuizScreen({ route }: ScreenProps<'TheoryQuiz'>) {
  const { t } = useText();
  return (
    <Loaded title={t('grammar.theory')} query={useContent('subtopic', route.params.subtopicId)}>
      {(subtopic) => <TheoryQuiz subtopic={subtopic} />}
    </Loaded>
  );
}

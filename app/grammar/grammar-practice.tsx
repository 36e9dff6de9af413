import { Locked } from '@/components/shell/Locked';
import { Loaded } from '@/components/ui';
import type { GrammarSubtopic } from '@/domain/content';
import { asSentenceGroups, pagesOf } from '@/domain/pages';
import { grammarStepStates } from '@/domain/progress';
import { useContent } from '@/hooks/useContent';
import { useLearner } from '@/hooks/useLearner';
import { useRun } from '@/hooks/useRun';
import { useText } from '@/locales/useText';
import type { ScreenProps } from '../navigation/routes';
import { PracticeFlow } from '../practice/practice-flow';

function GrammarPractice({ subtopic }: { subtopic: GrammarSubtopic }) {
  const { t, local } = useText();
  const { state } = useLearner();
  const run = useRun('practice', subtopic.practice.length, subtopic.id);
  const title = local(subtopic.title);
  if (grammarStepStates(state, subtopic.id).practice === 'locked') {
    return <Locked title={title} hint={t('grammar.passFirst')} />;
  }
  return (
    <PracticeFlow
      title={title}
      pages={pagesOf(asSentenceGroups(subtopic.practice))}
      sources={[subtopic]}
      run={run}
    />
  );
}

export function GrammarPracticeScreen({ route }: ScreenProps<'GrammarPractice'>) {
  const { t } = useText();
  return (
    <Loaded title={t('grammar.practice')} query={useContent('subtopic', route.params.subtopicId)}>
      {(subtopic) => <GrammarPractice subtopic={subtopic} />}
    </Loaded>
  );
}

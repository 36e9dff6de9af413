import { useMemo, useState } from 'react';
import { Loaded, Screen, StateView } from '@/components/ui';
import { questionsOf, type GrammarSubtopic, type PracticeSet } from '@/domain/content';
import { mistakesToReview } from '@/domain/dailyTasks';
import { contentOfMistakes } from '@/domain/downloads';
import { notebookOf, type Mistake } from '@/domain/mistakes';
import { asSentenceGroups, pagesOf } from '@/domain/pages';
import { useContents } from '@/hooks/useContent';
import { useLearner } from '@/hooks/useLearner';
import { useRun } from '@/hooks/useRun';
import { useText } from '@/locales/useText';
import type { ScreenProps } from '../navigation/routes';
import { PracticeFlow } from './practice-flow';

const OF_ONE_SKILL_AT_ONCE = 10;

interface Props {
  title: string;
  mistakes: Mistake[];
  sources: (PracticeSet | GrammarSubtopic)[];
}

function MistakeReview({ title, mistakes, sources }: Props) {
  const pages = useMemo(
    () =>
      pagesOf(
        sources.flatMap((source) =>
          'groups' in source ? source.groups : asSentenceGroups(source.practice),
        ),
        (id) => mistakes.some(({ questionId }) => questionId === id),
      ),
    [mistakes, sources],
  );
  const run = useRun('mistakes', questionsOf(pages).length);
  return <PracticeFlow assisted {...{ title, pages, sources, run }} />;
}

/** Today's due mistakes or, given a skill, the oldest of that skill. */
export function MistakeReviewScreen({ route: { params } }: ScreenProps<'MistakeReview'>) {
  const { t } = useText();
  const learner = useLearner();
  const [mistakes] = useState(() =>
    params?.skill
      ? notebookOf(learner)
          .filter(({ part, skill }) => skill === params.skill && part?.toString() === params.part)
          .slice(0, OF_ONE_SKILL_AT_ONCE)
      : mistakesToReview(learner),
  );
  const query = useContents(contentOfMistakes(mistakes));
  const title = t('task.mistakes');
  if (mistakes.length === 0) {
    return (
      <Screen title={title}>
        <StateView icon="checkmark-done" title={t('common.nothingDue')} hint={t('mistakes.hint')} />
      </Screen>
    );
  }
  return (
    <Loaded title={title} query={query}>
      {(sources) => <MistakeReview {...{ title, mistakes, sources }} />}
    </Loaded>
  );
}

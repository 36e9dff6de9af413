import { useState } from 'react';
import { Pager } from '@/components/question/Pager';
import { Banner, ScreenFrame } from '@/components/ui';
import { questionsOf, type QuestionGroup } from '@/domain/content';
import type { AnswerSource } from '@/domain/grading';
import { positionOn, type Page } from '@/domain/pages';
import { tallyOf } from '@/domain/scoring';
import { usePace } from '@/hooks/usePace';
import type { Run } from '@/hooks/useRun';
import { useText } from '@/locales/useText';
import { ExplainedPage } from './explained-page';
import { RunEnd } from './run-end';

interface Props {
  title: string;
  pages: Page<QuestionGroup>[];
  sources: AnswerSource[];
  run: Run;
  assisted?: boolean;
  /** The exam's seconds a question, to hold the learner's pace against. */
  examPace?: number;
}

/** The one answer-and-explain flow: for sets, grammar practice and mistakes. */
export function PracticeFlow({ title, pages, sources, run, assisted, examPace }: Props) {
  const { t } = useText();
  const isOpen = ({ questions }: Page) => questions.some(({ id }) => !(id in run.choices));
  const [index, setIndex] = useState(() => pages.findIndex(isOpen));
  const page = pages[index];
  const questions = questionsOf(pages);
  const seconds = usePace(page !== undefined && isOpen(page), Object.keys(run.choices).length);

  if (!page) {
    const tally = tallyOf(
      questions.map(({ id, answerIndex }) => ({ correct: run.choices[id] === answerIndex })),
    );
    return (
      <RunEnd title={title} tally={tally}>
        {examPace !== undefined && (
          <Banner
            icon="stopwatch"
            tone={seconds <= examPace ? 'right' : 'waiting'}
            message={t('practice.pace', { seconds, examPace })}
          />
        )}
        {tally.correct < tally.total && (
          <Banner
            icon="bandage"
            message={t('practice.noted', { count: tally.total - tally.correct })}
          />
        )}
      </RunEnd>
    );
  }

  const next = {
    label: t(page === pages.at(-1) ? 'pager.finish' : 'pager.next'),
    disabled: isOpen(page),
    onPress: () => setIndex(index + 1),
  };
  return (
    <ScreenFrame
      title={title}
      footer={
        <Pager position={positionOn(page, run.choices)} total={questions.length} next={next} />
      }
    >
      <ExplainedPage
        key={page.group.id}
        page={page}
        choices={run.choices}
        assisted={assisted}
        onChoose={(...answer) => run.answer(sources, ...answer)}
      />
    </ScreenFrame>
  );
}

import { useState, type ComponentProps, type ReactNode } from 'react';
import { Pager } from '@/components/question/Pager';
import { QuizQuestion } from '@/components/question/QuizQuestion';
import { ScreenFrame, Scroll } from '@/components/ui';
import type { AnswerSource } from '@/domain/grading';
import type { QuizItem } from '@/domain/quiz';
import { tallyOf } from '@/domain/scoring';
import { useClip } from '@/hooks/useClip';
import type { Run } from '@/hooks/useRun';
import { useText } from '@/locales/useText';
import { RunEnd } from './run-end';

function QuizPage(props: Omit<ComponentProps<typeof QuizQuestion>, 'player'>) {
  return (
    <Scroll>
      <QuizQuestion {...props} player={useClip(props.item.audio)} />
    </Scroll>
  );
}

interface Props {
  title: string;
  items: QuizItem[];
  sources: AnswerSource[];
  run: Run;
  hasPassMark?: boolean;
  /** Shown with the score. */
  children?: ReactNode;
}

function OneGo({ title, items, sources, run, hasPassMark, children }: Props) {
  const { t } = useText();
  const [index, setIndex] = useState(() => items.findIndex(({ id }) => !(id in run.choices)));
  const item = items[index];

  if (!item) {
    const tally = tallyOf(items.map(({ id, answer }) => ({ correct: run.choices[id] === answer })));
    return (
      <RunEnd title={title} tally={tally} onRetry={hasPassMark ? run.restart : undefined}>
        {children}
      </RunEnd>
    );
  }

  const chosen = run.choices[item.id];
  const next = {
    label: t(index + 1 === items.length ? 'pager.finish' : 'pager.next'),
    disabled: chosen === undefined,
    onPress: () => setIndex(index + 1),
  };
  return (
    <ScreenFrame
      title={title}
      footer={<Pager position={index + 1} total={items.length} next={next} />}
    >
      <QuizPage
        key={item.id}
        item={item}
        chosen={chosen}
        onChoose={(choice) => run.answer(sources, item.id, choice)}
      />
    </ScreenFrame>
  );
}

/** The one quiz: for vocabulary, word review and grammar theory. */
export function QuizFlow(props: Props) {
  return <OneGo key={props.run.id} {...props} />;
}

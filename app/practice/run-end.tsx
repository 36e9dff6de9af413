import type { ReactNode } from 'react';
import { ScoreHero } from '@/components/exams/ScoreHero';
import { TaskRow } from '@/components/home/TaskRow';
import { Banner, Button, Screen, Section } from '@/components/ui';
import { todaysTasks } from '@/domain/dailyTasks';
import { PASS_PERCENT } from '@/domain/progress';
import { percentOf, type Tally } from '@/domain/scoring';
import { useLearner } from '@/hooks/useLearner';
import { usePreferences } from '@/hooks/usePreferences';
import { useText } from '@/locales/useText';
import { destinationOf } from '../navigation/destinations';
import { useStack } from '../navigation/routes';

interface Props {
  title: string;
  tally: Tally;
  /** Given for work that has a pass mark. */
  onRetry?(): void;
  children?: ReactNode;
}

/** The end of a set or quiz: how it went, and what to do next. */
export function RunEnd({ title, tally, onRetry, children }: Props) {
  const { t } = useText();
  const { goBack, replace } = useStack();
  const learner = useLearner();
  const { next, allDone } = todaysTasks(learner, usePreferences().dailyMinutes);
  const percent = percentOf(tally);
  const outcome = !onRetry ? 'finished' : percent >= PASS_PERCENT ? 'passed' : 'failed';
  const offered = outcome === 'failed' ? undefined : next;
  const openNext = () => offered && replace(...destinationOf(learner, offered));

  return (
    <Screen
      title={title}
      footer={
        <>
          {onRetry && outcome === 'failed' && (
            <Button icon="refresh" label={t('run.retry')} onPress={onRetry} />
          )}
          {offered && <Button label={t('run.nextTask')} onPress={openNext} />}
          <Button variant="link" label={t('common.done')} onPress={goBack} />
        </>
      }
    >
      <ScoreHero
        success={outcome === 'passed'}
        title={t(`run.${outcome}`)}
        score={`${percent}%`}
        caption={t('common.rightOf', tally)}
        note={onRetry && t('run.passMark', { percent: PASS_PERCENT })}
      />
      {children}
      {allDone && <Banner tone="right" icon="checkmark-done" message={t('home.allDone')} />}
      {offered && (
        <Section title={t('run.upNext')}>
          <TaskRow task={offered} catalog={learner.catalog} onPress={openNext} />
        </Section>
      )}
    </Screen>
  );
}

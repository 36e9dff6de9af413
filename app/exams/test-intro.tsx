import type { ReactNode } from 'react';
import { TestRules } from '@/components/exams/TestRules';
import { Banner, Button, ErrorBanner, Hero, ProgressBar, Screen } from '@/components/ui';
import { hasAccess } from '@/domain/access';
import { isFreeTest, resumableAttemptId } from '@/domain/attempts';
import { sizeOfTest, type TestChoice } from '@/domain/paper';
import { useLearner } from '@/hooks/useLearner';
import { useTestStart } from '@/hooks/useTests';
import { useText } from '@/locales/useText';
import { ExpiredGate } from '../account/expired-gate';
import { useStack } from '../navigation/routes';

interface Props {
  test: TestChoice;
  title: string;
  heading: string;
  hint: string;
  otherAction?: ReactNode;
  afterRules?: ReactNode;
  children?: ReactNode;
}

/** What comes before any timed test: its size, its rules, and loading it. */
export function TestIntro(props: Props) {
  const { test, title, heading, hint, otherAction, afterRules, children } = props;
  const { t } = useText();
  const stack = useStack();
  const learner = useLearner();
  const { start, share, frozen, openAttemptId, expired } = useTestStart(test);
  const begun = openAttemptId ?? resumableAttemptId(learner, test);
  if (!isFreeTest(test) && !hasAccess(learner) && !begun) return <ExpiredGate />;

  const sit = (attemptId: string) =>
    stack[stack.canGoBack() ? 'replace' : 'push']('Runner', { attemptId });
  const startLabel = start.isPending
    ? t('intro.loading', { percent: Math.round(share * 100) })
    : t('common.start');
  const size = sizeOfTest(test);

  return (
    <Screen
      title={title}
      footer={
        <>
          <ErrorBanner error={start.error} />
          {start.isPending && <ProgressBar share={share} label={startLabel} />}
          {openAttemptId && !start.isPending ? (
            <Button
              label={t(frozen ? 'intro.seeResult' : 'runner.resume')}
              onPress={() => sit(openAttemptId)}
            />
          ) : (
            <Button
              label={startLabel}
              busy={start.isPending}
              onPress={() => start.mutate(undefined, { onSuccess: sit })}
            />
          )}
          {otherAction}
        </>
      }
    >
      <Hero
        title={heading}
        hint={hint}
        figures={(['questions', 'minutes', 'parts'] as const).map((measure) => ({
          value: size[measure],
          label: t(`intro.${measure}`, { count: size[measure] }),
        }))}
      />
      {expired && <Banner tone="waiting" message={t('problem.attempt-expired')} />}
      {children}
      <TestRules />
      {afterRules}
    </Screen>
  );
}

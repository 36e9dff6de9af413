import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { TimerPill } from '@/components/exams/TimerPill';
import { Button, Dialog, Loading, Screen, StateView } from '@/components/ui';
import { hasExpired } from '@/domain/paper';
import { msLeftIn, pagesOfSection } from '@/domain/sitting';
import { useLearner } from '@/hooks/useLearner';
import { useForeground } from '@/hooks/usePresence';
import { useSitting } from '@/hooks/useSitting';
import { useText } from '@/locales/useText';
import { introOf } from '../navigation/destinations';
import type { ScreenProps } from '../navigation/routes';
import { RunnerPage } from './runner-page';

/** The one timed runner, for the placement, checkpoints and the bank. */
export function RunnerScreen({ route, navigation }: ScreenProps<'Runner'>) {
  const { t } = useText();
  const { attemptId } = route.params;
  const { now } = useLearner();
  const { paper, sitting, act } = useSitting(attemptId);
  const section = sitting?.section ?? 0;
  const pages = useMemo(() => (paper ? pagesOfSection(paper, section) : []), [paper, section]);
  const page = sitting?.finishedAt === null ? pages[sitting.page] : undefined;
  const over = page === undefined;
  const expired = paper !== undefined && hasExpired(paper, now);

  const [paused, setPaused] = useState(false);
  if (!useForeground() && !paused) setPaused(true);

  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(!over && !expired, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (over) navigation.replace('Result', { attemptId });
  }, [over, navigation, attemptId]);

  if (!paper || !sitting || !page) return <Loading />;
  const title = t(`test.${paper.test.kind}`);
  if (expired) {
    const action = {
      label: t('runner.restart'),
      onPress: () => navigation.replace(...introOf(paper.test)),
    };
    return (
      <Screen title={title}>
        <StateView
          icon="hourglass"
          title={t('runner.expired')}
          hint={t('problem.attempt-expired')}
          action={action}
        />
      </Screen>
    );
  }

  const stay = () => setLeaving(undefined);
  return (
    <>
      {paused ? (
        <Screen
          title={title}
          trailing={<TimerPill msLeft={msLeftIn(paper, sitting)} running={false} />}
        >
          <StateView
            icon="pause"
            title={t('runner.paused')}
            hint={t('runner.pausedHint')}
            action={{ label: t('runner.resume'), onPress: () => setPaused(false) }}
          />
        </Screen>
      ) : (
        <RunnerPage key={page.group.id} {...{ title, paper, sitting, pages, page, act }} />
      )}
      {leaving && (
        <Dialog
          title={t('runner.leaveAsk')}
          message={t('runner.leaveHint')}
          onClose={stay}
          actions={
            <>
              <Button label={t('runner.keepGoing')} onPress={stay} />
              <Button
                variant="outline"
                label={t('runner.leave')}
                onPress={() => navigation.dispatch(leaving)}
              />
            </>
          }
        />
      )}
    </>
  );
}

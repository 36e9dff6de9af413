import { useIsFocused } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Crashed } from '@/components/shell/Crashed';
import { PointsPill } from '@/components/shell/PointsPill';
import { SyncBadge } from '@/components/shell/SyncBadge';
import { Toast } from '@/components/shell/Toast';
import { Row, ScreenChrome } from '@/components/ui';
import { useLearner } from '@/hooks/useLearner';
import { useNotice } from '@/hooks/useNotice';
import { useSyncStatus } from '@/hooks/useSync';
import { useText } from '@/locales/useText';
import { Paid } from '../account/expired-gate';
import { factsOf, useStack } from './routes';

function SyncStatus() {
  return <SyncBadge {...useSyncStatus()} />;
}

function Points() {
  const { navigate } = useStack();
  return (
    <PointsPill points={useLearner().state.summary.points} onPress={() => navigate('Points')} />
  );
}

function LatestNotice() {
  const { t, problem } = useText();
  const { notice, dismiss } = useNotice();
  if (!useIsFocused() || !notice) return null;
  const onClose = () => dismiss(notice);
  switch (notice.kind) {
    case 'error':
      return <Toast icon="warning" message={problem(notice.error)} onClose={onClose} />;
    case 'setAside':
      return <Toast icon="warning" message={t('sync.setAside', notice)} onClose={onClose} />;
    case 'pointsEarned':
      return <Toast icon="star" message={t('points.earned', notice)} onClose={onClose} />;
    case 'renewed': {
      const count = notice.renewal.periodDays + notice.renewal.creditDays;
      return <Toast icon="ribbon" message={t('renew.added', { count })} onClose={onClose} />;
    }
  }
}

const CHROME = { trailing: <SyncStatus />, notice: <LatestNotice /> };

const TAB_CHROME = {
  ...CHROME,
  aboveTabs: true,
  trailing: (
    <Row gap="xs">
      <SyncStatus />
      <Points />
    </Row>
  ),
};

export function TabShell({ children }: { children: ReactNode }) {
  return (
    <ScreenChrome value={TAB_CHROME}>
      <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>
    </ScreenChrome>
  );
}

export function StackShell({ name, children }: { name: string; children: ReactNode }) {
  const { goBack } = useStack();
  const chrome = useMemo(
    () => (name === 'Main' ? CHROME : { ...CHROME, onBack: goBack }),
    [name, goBack],
  );
  return (
    <ScreenChrome value={chrome}>
      <ErrorBoundary FallbackComponent={Crashed}>
        {factsOf(name).paid ? <Paid>{children}</Paid> : children}
      </ErrorBoundary>
    </ScreenChrome>
  );
}

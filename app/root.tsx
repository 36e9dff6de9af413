import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { AppFrame } from '@/components/shell/AppFrame';
import { Crashed } from '@/components/shell/Crashed';
import { StateView } from '@/components/ui';
import { useLaunch } from '@/hooks/useLaunch';
import { newQueryClient } from '@/hooks/useOpenSession';
import { useText } from '@/locales/useText';
import { SignInScreen } from './account/sign-in';
import { SignedIn } from './signed-in';

const signedOutClient = newQueryClient();

function FirstScreen() {
  const { t } = useText();
  const { ready, account, missingSettings } = useLaunch();
  if (!ready) return null;
  if (missingSettings.length > 0) {
    const hint = t('shell.unconfiguredHint', { names: missingSettings.join(', ') });
    return <StateView icon="settings" title={t('shell.unconfigured')} hint={hint} />;
  }
  if (account) return <SignedIn key={account.id} accountId={account.id} />;
  return (
    <QueryClientProvider client={signedOutClient}>
      <SignInScreen />
    </QueryClientProvider>
  );
}

export function Root() {
  return (
    <AppFrame>
      <StatusBar style="dark" />
      <ErrorBoundary FallbackComponent={Crashed}>
        <FirstScreen />
      </ErrorBoundary>
    </AppFrame>
  );
}

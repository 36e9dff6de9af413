import { QueryClientProvider } from '@tanstack/react-query';
import { PictureSource } from '@/components/media/Picture';
import { Button, LoadFailed, Loading, Screen } from '@/components/ui';
import { APP } from '@/constants/app';
import { useAccount } from '@/hooks/useAccount';
import { pictureUrlFor } from '@/hooks/useContent';
import { useOpenSession } from '@/hooks/useOpenSession';
import { SessionContext } from '@/hooks/useSession';
import { useKeepInSync } from '@/hooks/useSync';
import { useText } from '@/locales/useText';
import { RootStack } from './navigation/root-stack';

/** A learner who has never loaded on this device waits here, and is never taken for a new one. */
function FirstLoad() {
  const { t } = useText();
  const { loaded, error, retry } = useKeepInSync();
  const { signOut } = useAccount();
  if (loaded) return <RootStack />;
  if (!error) return <Loading />;
  return (
    <Screen
      title={APP.name}
      footer={<Button variant="link" label={t('account.signOut')} onPress={signOut.mutate} />}
    >
      <LoadFailed error={error} onRetry={retry} />
    </Screen>
  );
}

export function SignedIn({ accountId }: { accountId: string }) {
  const opened = useOpenSession(accountId);
  if (!opened) return null;
  return (
    <QueryClientProvider client={opened.queryClient}>
      <SessionContext value={opened.session}>
        <PictureSource value={pictureUrlFor}>
          <FirstLoad />
        </PictureSource>
      </SessionContext>
    </QueryClientProvider>
  );
}

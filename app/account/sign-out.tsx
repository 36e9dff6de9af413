import { ConfirmButton, type ButtonProps } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useSyncStatus } from '@/hooks/useSync';
import { useText } from '@/locales/useText';

export function SignOut({ variant }: Pick<ButtonProps, 'variant'>) {
  const { t } = useText();
  const { signOut } = useAccount();
  const { waiting } = useSyncStatus();
  return (
    <ConfirmButton
      variant={variant}
      icon="log-out-outline"
      label={t('account.signOut')}
      question={t('account.signOutAsk')}
      consequence={
        waiting > 0 ? t('account.signOutQueue', { count: waiting }) : t('account.signOutHint')
      }
      busy={signOut.isPending}
      error={signOut.error}
      onConfirm={() => signOut.mutate()}
    />
  );
}

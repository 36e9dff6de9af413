import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { authService } from '@/services/backend';
import { deviceStore, remember } from '@/stores/device';
import { useAction } from './useAction';
import { useSession } from './useSession';

async function signOut() {
  await authService.signOut();
  remember({ account: null });
  // Or the next learner would open at this one's last address.
  if (Platform.OS === 'web') history.replaceState(null, '', '/');
}

export function useAccount() {
  const session = useSession();
  return {
    email: useStore(deviceStore, ({ account }) => account?.email ?? ''),
    signOut: useAction(signOut),
    deleteAccount: useAction(() => session.deleteAccount().then(signOut)),
  };
}

import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { authService } from '@/services/backend';
import { deviceStore, remember } from '@/stores/device';
import { useSession } from './useSession';

async function signOut() {
  await authService.signOut();
  remember({ account: null });
}

export function useAccount() {
  const session = useSession();
  return {
    email: useStore(deviceStore, ({ account }) => account?.email ?? ''),
    signOut: useMutation({ mutationFn: signOut }),
    deleteAccount: useMutation({ mutationFn: () => session.deleteAccount().then(signOut) }),
  };
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { isRefusal } from '@/domain/refusal';
import { callApi, uploadPreferences } from '@/services/backend';
import { openSession, type Ports, type Session } from '@/stores/session';

const ports: Ports = {
  device: AsyncStorage,
  callApi,
  uploadPreferences,
  deviceTime: () => Date.now(),
  timeZone: () => getCalendars()[0]?.timeZone ?? '',
  newId: randomUUID,
};

// Calls run offline too: the device may have the answer, and if not, failing at once says why.
export const newQueryClient = (onError?: (error: unknown) => void) =>
  new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        refetchOnReconnect: true,
      },
      mutations: { networkMode: 'always' },
    },
  });

/** The account's session and its own query client, once storage has been read. */
export function useOpenSession(accountId: string) {
  const [opened, setOpened] = useState<{ session: Session; queryClient: QueryClient }>();
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    const opening = openSession(accountId, ports).then((session) => {
      const queryClient = newQueryClient((error) => {
        // The new state brings the expiry, which opens the gate.
        if (isRefusal(error, 'access-expired')) void session.refresh();
      });
      setOpened({ session, queryClient });
      return session;
    }, showBoundary);
    return () => void opening.then((session) => session?.link.close());
  }, [accountId, showBoundary]);

  return opened;
}

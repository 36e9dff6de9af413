import { createContext, use } from 'react';
import type { Session } from '@/stores/session';

export const SessionContext = createContext<Session | null>(null);

export function useSession() {
  const session = use(SessionContext);
  if (!session) throw new Error('This screen needs a signed-in learner.');
  return session;
}

import { useStore } from 'zustand';
import { DEFAULT_PREFERENCES, type Preferences } from '@/domain/preferences';
import { useSession } from './useSession';

export function usePreferences() {
  const { preferences, flush } = useSession();
  return {
    ...DEFAULT_PREFERENCES,
    ...useStore(preferences.store, ({ chosen }) => chosen),
    choose(choices: Partial<Preferences>) {
      preferences.choose(choices);
      void flush();
    },
  };
}

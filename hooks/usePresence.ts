import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { network } from '@/services/network';

function onAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export const useForeground = () =>
  useSyncExternalStore(
    onAppState,
    () => !['background', 'inactive'].includes(AppState.currentState),
  );

export const useOnline = () => useSyncExternalStore(network.subscribe, () => network.isOnline());

/** Whether the learner can see this screen now. */
export function useInView() {
  const focused = useIsFocused();
  return useForeground() && focused;
}

import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useSession } from './useSession';

const neverChanges = () => () => {};

/** A covered screen stops following the learner, so an answer redraws only what is in view. */
export function useLearner() {
  const { store } = useSession().view;
  const subscribe = useIsFocused() ? store.subscribe : neverChanges;
  const { learner } = useSyncExternalStore(subscribe, store.getState);
  if (!learner) throw new Error('Screens open only once the learner has loaded.');
  return learner;
}

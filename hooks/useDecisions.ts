import { useAction } from './useAction';
import { useSession } from './useSession';

export function useSkipPlacement() {
  const { link } = useSession();
  return useAction(() => link.decide('skipPlacement', null));
}

export function useSetTarget() {
  const { link, newId } = useSession();
  return useAction((target: number) => link.decide('setTarget', { changeId: newId(), target }));
}

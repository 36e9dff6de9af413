import { useMutation } from '@tanstack/react-query';
import { useSession } from './useSession';

export function useSkipPlacement() {
  const { link } = useSession();
  return useMutation({ mutationFn: () => link.decide('skipPlacement', null) });
}

export function useSetTarget() {
  const { link, newId } = useSession();
  return useMutation({
    mutationFn: (target: number) => link.decide('setTarget', { changeId: newId(), target }),
  });
}

import { useMutation, type MutateOptions } from '@tanstack/react-query';
import { useRef } from 'react';

/** A mutation that a double tap runs once: `isPending` reaches a button too late to prevent it. */
export function useAction<Output, Input = void>(work: (input: Input) => Promise<Output>) {
  const running = useRef(false);
  const mutation = useMutation({
    mutationFn: (input: Input) => work(input).finally(() => (running.current = false)),
  });
  return {
    ...mutation,
    mutate(input: Input, options?: MutateOptions<Output, Error, Input>) {
      if (running.current) return;
      running.current = true;
      mutation.mutate(input, options);
    },
  };
}

import { queryOptions, usePrefetchQuery, useQuery } from '@tanstack/react-query';
import { createElement, type ComponentType } from 'react';
import { Loaded } from '@/components/ui';
import { APP } from '@/constants/app';

const load = () => import('./later-screens');
const laterScreens = queryOptions({
  queryKey: ['screens'],
  queryFn: load,
  gcTime: Infinity,
  structuralSharing: false,
});

type Props = { route: { name: string } };

/** On the web, the screens past Home arrive in a second file, which loads while Home is read. */
export const usePreloadScreens = () => usePrefetchQuery(laterScreens);

export function LaterScreen(props: Props) {
  const name = props.route.name as keyof Awaited<ReturnType<typeof load>>;
  return (
    <Loaded title={APP.name} query={useQuery(laterScreens)}>
      {(screens) => createElement(screens[name] as ComponentType<Props>, props)}
    </Loaded>
  );
}

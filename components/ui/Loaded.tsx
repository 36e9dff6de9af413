import type { ReactNode } from 'react';
import { Screen } from './Screen';
import { LoadFailed, Loading } from './StateView';

interface Props<Data> {
  title: string;
  query: { data: Data | undefined; error: unknown; isFetching: boolean; refetch(): unknown };
  children(data: Data): ReactNode;
}

/** A screen that says how its first load is going, until it can be drawn. */
export function Loaded<Data>({ title, query, children }: Props<Data>) {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen title={title}>
      {query.error && !query.isFetching ? (
        <LoadFailed error={query.error} onRetry={query.refetch} />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}

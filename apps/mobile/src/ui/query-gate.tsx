import type { ReactElement } from 'react';
import { QueryContent, type QueryState } from './query-content';
import { Screen } from './screen';
import { Skeleton } from './skeleton';

interface QueryGateProps<Data> {
  query: QueryState<Data>;
  /** The title of the screen that shows the skeleton or the error. */
  title: string;
  children: (data: Data) => ReactElement;
}

/** Mounts a whole screen, such as an edit form, once its data is available. */
export function QueryGate<Data>({ query, title, children }: QueryGateProps<Data>): ReactElement {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen title={title}>
      <QueryContent query={query} skeleton={<Skeleton hasSummary rowCount={3} />}>
        {() => null}
      </QueryContent>
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { hasErrorCode } from '../../services/requestError';
import { QueryFallback, type QueryStatus } from './QueryFallback';

interface QueryViewProps<Data> {
  query: QueryStatus & { data: Data | undefined };
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Cached data stays visible after a failed refetch, unless the server reports that it is gone. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  if (query.data === undefined || hasErrorCode(query.error, 'not_found')) {
    return <QueryFallback query={query} skeleton={skeleton} />;
  }
  return children(query.data);
}

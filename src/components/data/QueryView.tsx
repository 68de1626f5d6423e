import type { ReactNode } from 'react';
import { getAvailableData } from './getAvailableData';
import { QueryFallback, type QueryStatus } from './QueryFallback';

interface QueryViewProps<Data> {
  query: QueryStatus & { data: Data | undefined };
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  const data = getAvailableData(query);
  return data === undefined ? <QueryFallback query={query} skeleton={skeleton} /> : children(data);
}

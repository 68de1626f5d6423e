import type { ReactNode } from 'react';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getErrorMessage, hasErrorCode } from '../../services/requestError';
import { EmptyView, ErrorView } from '../common';

export interface QueryStatus {
  error: Error | null;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

interface QueryFallbackProps {
  query: QueryStatus;
  skeleton: ReactNode;
}

/** The view of a query that has no data to show: not found, offline, failed or loading. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps): ReactNode {
  const { error, isFetching } = query;
  const isOffline = useIsOffline();
  const retryQuery = (): void => void query.refetch();

  if (hasErrorCode(error, 'not_found')) {
    return (
      <EmptyView icon="link-variant-off" title="No longer available" message={error.message} />
    );
  }
  if (isOffline) {
    return (
      <EmptyView
        icon="cloud-off-outline"
        tone="caution"
        title="No connection"
        message="This will load by itself as soon as we can reach Unfurl again."
        action={{ label: 'Try again', onPress: retryQuery, busy: isFetching }}
      />
    );
  }
  if (error) {
    return (
      <ErrorView message={getErrorMessage(error)} onRetry={retryQuery} retrying={isFetching} />
    );
  }
  return skeleton;
}

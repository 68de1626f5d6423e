import type { ReactElement } from 'react';
import { Banner } from '../../../../components/common';
import type { QueryStatus } from '../../../../components/data/QueryFallback';
import { getErrorMessage } from '../../../../services/requestError';

export function RetryBanner({ query }: { query: QueryStatus }): ReactElement {
  return (
    <Banner
      tone="danger"
      message={getErrorMessage(query.error)}
      action={{ label: 'Try again', busy: query.isFetching, onPress: () => void query.refetch() }}
    />
  );
}

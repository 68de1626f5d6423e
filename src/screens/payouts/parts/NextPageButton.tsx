import type { ReactElement } from 'react';
import { Button } from '../../../components/common';
import { showErrorToast } from '../../../components/data';
import type { PagedQueryResult } from '../../../hooks/data/usePagedQuery';

interface NextPageButtonProps {
  label: string;
  query: PagedQueryResult<unknown>;
}

export function NextPageButton({ label, query }: NextPageButtonProps): ReactElement | null {
  if (!query.hasNextPage) return null;
  return (
    <Button
      label={label}
      variant="text"
      busy={query.isFetchingNextPage}
      onPress={() => void query.fetchNextPage({ throwOnError: true }).catch(showErrorToast)}
    />
  );
}

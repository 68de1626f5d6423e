import type { Action } from '../../../components/common';
import { useEventCounts } from '../../../hooks/data/useSearch';
import { formatEventCount } from '../search/labels';
import { buildEventQuery } from '../search/queries';
import { listWideningOptions } from '../search/widening';
import type { SearchPartProps } from './discoverView';

interface WideningPrompt {
  title: string;
  message: string;
  action?: Action;
}

const TITLE = 'No events match — widen filters';

/** Offers the smallest change to an empty search that the server reports results for. */
export function useWideningPrompt({ criteria, onChange }: SearchPartProps): WideningPrompt {
  const options = listWideningOptions(criteria);
  const countQueries = useEventCounts(
    options.map(({ changes }) => buildEventQuery({ ...criteria, ...changes })),
  );

  for (const [index, { label, changes }] of options.entries()) {
    const countQuery = countQueries[index];
    if (countQuery?.isPending) return { title: TITLE, message: 'Looking a little wider…' };
    if (countQuery?.data?.count === 0) continue;
    const message = countQuery?.data
      ? `A wider search finds ${formatEventCount(countQuery.data)}.`
      : 'A wider search may find some.';
    return { title: TITLE, message, action: { label, onPress: () => onChange(changes) } };
  }
  return { title: TITLE, message: 'No events are coming up yet. Please look again soon.' };
}

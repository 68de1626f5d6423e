import { hasErrorCode } from '../../services/requestError';

/** Cached data stays available after a failed refetch, unless the server reports that it is gone. */
export function getAvailableData<Data>(query: {
  data: Data | undefined;
  error: Error | null;
}): Data | undefined {
  return hasErrorCode(query.error, 'not_found') ? undefined : query.data;
}

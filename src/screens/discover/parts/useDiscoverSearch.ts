import { useCallback, useState } from 'react';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useNow } from '../../../hooks/useNow';
import { useCurrentUser } from '../../../hooks/useSession';
import { toCalendarDate } from '../../../utils/calendarDates';
import { getDeviceTimeZone } from '../../../utils/times';
import { DEFAULT_FILTERS, getHomePlace } from '../search/filters';
import type { SearchCriteria } from '../search/queries';
import type { SearchChanges } from '../search/widening';

export interface DiscoverSearch {
  /** The search field's value. `criteria.text` follows it after a pause in typing. */
  inputText: string;
  criteria: SearchCriteria;
  applyChanges: (changes: SearchChanges) => void;
}

export function useDiscoverSearch(): DiscoverSearch {
  const user = useCurrentUser();
  const now = useNow();
  // Only the user's changes are stored, so the place follows the home area until one is chosen.
  const [userChanges, setUserChanges] = useState<SearchChanges>({});
  const inputText = userChanges.text ?? '';
  const debouncedText = useDebouncedValue(inputText.trim());

  const applyChanges = useCallback(
    (changes: SearchChanges) => setUserChanges(previous => ({ ...previous, ...changes })),
    [],
  );

  const criteria = {
    ...DEFAULT_FILTERS,
    place: getHomePlace(user),
    ...userChanges,
    text: inputText === '' ? '' : debouncedText,
    today: toCalendarDate(now),
    timeZone: getDeviceTimeZone(),
  };
  return { inputText, criteria, applyChanges };
}

import { useStoredValue } from '../../../hooks/useStoredValue';
import { addRecentSearch } from '../search/recentSearches';

interface RecentSearchStore {
  /** Newest first. */
  recentSearches: string[];
  saveSearch: (text: string) => void;
  clearRecentSearches: () => void;
}

export function useRecentSearches(): RecentSearchStore {
  const [recentSearches, setRecentSearches] = useStoredValue<string[]>('recentSearches', []);
  return {
    recentSearches,
    saveSearch: text => setRecentSearches(addRecentSearch(recentSearches, text)),
    clearRecentSearches: () => setRecentSearches([]),
  };
}

import type { SearchCriteria } from '../search/queries';
import type { SearchChanges } from '../search/widening';

export type ResultListView = 'events' | 'teachers';

/** `browse` is what Discover shows before a search starts. */
export type DiscoverView = 'browse' | ResultListView | 'map';

/** The props of a part that reads the search and can change it. */
export interface SearchPartProps {
  criteria: SearchCriteria;
  onChange: (changes: SearchChanges) => void;
}

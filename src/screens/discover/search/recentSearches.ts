const MAX_RECENT_SEARCHES = 6;

/** Puts `text` first, replacing an entry that differs only in case. Blank text is ignored. */
export function addRecentSearch(recentSearches: string[], text: string): string[] {
  const entry = text.trim();
  if (entry === '') return recentSearches;
  const otherEntries = recentSearches.filter(other => other.toLowerCase() !== entry.toLowerCase());
  return [entry, ...otherEntries].slice(0, MAX_RECENT_SEARCHES);
}

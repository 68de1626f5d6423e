import { expect, test } from 'vitest';
import { addRecentSearch } from '../../../src/screens/discover/search/recentSearches.ts';

test('a repeated search moves to the front, whatever its case', () => {
  expect(addRecentSearch(['gong', 'mira'], ' Mira ')).toEqual(['Mira', 'gong']);
});

test('blank text is not saved', () => {
  expect(addRecentSearch(['gong'], '  ')).toEqual(['gong']);
});

test('a seventh search evicts the oldest', () => {
  expect(addRecentSearch([...'fedcba'], 'g')).toEqual([...'gfedcb']);
});

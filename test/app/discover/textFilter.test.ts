import { expect, test } from 'vitest';
import { findTextFilter } from '../../../src/screens/discover/search/textFilter';

test.each([
  ['vinyassa', 'Show all Vinyasa', { styles: ['vinyasa'] }],
  ['Retreats', 'Show all retreats', { types: ['retreat'] }],
  ['yin yoga class', 'Show all Yin classes', { styles: ['yin'], types: ['class'] }],
])('the text "%s" offers "%s"', (text, label, filters) => {
  expect(findTextFilter(text)).toEqual({ label, changes: { text: '', ...filters } });
});

test.each(['', 'ha', 'Ying Chen', 'other'])('the text "%s" offers no filter', text => {
  expect(findTextFilter(text)).toBeUndefined();
});

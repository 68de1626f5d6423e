import fc from 'fast-check';
import { expect, test } from 'vitest';
import { limitQueries } from '../../src/services/offlineCacheLimit';

function createPagedQuery(name, pageTexts) {
  const pages = pageTexts.map((text, index) => ({ items: [text], nextCursor: `${index + 1}` }));
  const pageParams = pages.map((_page, index) => `${index}`);
  return { queryKey: [name], state: { data: { pages, pageParams } } };
}

function countPages(queries) {
  return queries.map(query => query.state.data.pages.length);
}

const PAGE_TEXT = 'x'.repeat(10_000);

test('the UTF-8 size of the kept queries never exceeds the limit', () => {
  const pageTexts = fc.array(fc.string({ unit: 'binary', maxLength: 200, size: 'max' }), {
    minLength: 1,
  });
  fc.assert(
    fc.property(fc.array(pageTexts), fc.nat(20_000), (lists, maxBytes) => {
      const queries = lists.map((texts, index) => createPagedQuery(index, texts));
      const json = limitQueries(queries, maxBytes).map(query => JSON.stringify(query));

      expect(Buffer.byteLength(json.join(','))).toBeLessThanOrEqual(maxBytes);
    }),
    { seed: 1 },
  );
});

test('queries within the limit are unchanged', () => {
  const queries = [
    { queryKey: ['me'], state: { data: { id: 'ana' } } },
    createPagedQuery('feed', ['first', 'second']),
  ];

  expect(limitQueries(queries, 10_000)).toEqual(queries);
});

test('a long list leaves room for the first page of the next query', () => {
  const schedule = createPagedQuery('schedule', Array(100).fill(PAGE_TEXT));
  const feed = createPagedQuery('feed', Array(100).fill(PAGE_TEXT));

  expect(countPages(limitQueries([schedule, feed], 55_000))).toEqual([4, 1]);
});

test('a list is cut at the first page that does not fit, so it has no gap', () => {
  const feed = createPagedQuery('feed', ['first', PAGE_TEXT, 'third']);

  expect(limitQueries([feed], 5_000)).toEqual([createPagedQuery('feed', ['first'])]);
});

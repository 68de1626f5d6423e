import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { usePagedQuery } from '../../src/hooks/data/usePagedQuery';
import { createQueryClient } from '../../src/services/queryClient';

const PAGE_COUNT = 20;
const PAGE_SIZE = 10;
let queryClient;
let list;
let requestedPages;

async function fetchPage({ cursor = '0' }) {
  const pageIndex = Number(cursor);
  requestedPages.push(pageIndex);
  return { items: Array(PAGE_SIZE).fill(pageIndex), nextCursor: String(pageIndex + 1) };
}

/** Resolves to the indices of the pages that `action` requests. */
async function recordRequests(action) {
  requestedPages = [];
  await act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(10);
  });
  return requestedPages;
}

function scrollToPage(pageIndex) {
  return recordRequests(() => list.current.reportFirstVisibleItem(pageIndex * PAGE_SIZE));
}

function invalidateList() {
  return recordRequests(() => queryClient.invalidateQueries());
}

beforeEach(async () => {
  jest.useFakeTimers();
  queryClient = createQueryClient();
  requestedPages = [];
  list = renderHook(() => usePagedQuery({ queryKey: ['events'], fetchPage }), {
    wrapper: props => <QueryClientProvider client={queryClient} {...props} />,
  }).result;
  while (list.current.data?.length !== PAGE_COUNT * PAGE_SIZE) {
    await recordRequests(list.current.fetchNextPage);
  }
});

test('a refetch at the end of a long list requests its last five pages', async () => {
  await scrollToPage(19);

  expect(await invalidateList()).toEqual([15, 16, 17, 18, 19]);
});

test('a refetch keeps the items above the viewport', async () => {
  await scrollToPage(19);
  await invalidateList();

  expect(list.current.data).toHaveLength(PAGE_COUNT * PAGE_SIZE);
});

test.each([
  [10, [8, 9, 10, 11, 12]],
  [0, [0, 1, 2, 3, 4]],
])('a refetch after scrolling back to page %d requests pages %j', async (pageIndex, expected) => {
  await scrollToPage(19);
  await scrollToPage(pageIndex);

  expect(await invalidateList()).toEqual(expected);
});

test('scrolling back to a current page requests nothing', async () => {
  await scrollToPage(19);

  expect(await scrollToPage(10)).toEqual([]);
});

test('scrolling back to a page that a refetch skipped requests it', async () => {
  await scrollToPage(19);
  await invalidateList();

  expect(await scrollToPage(10)).toEqual([8, 9, 10, 11, 12]);
});

test('scrolling to the top during a refetch restarts it there', async () => {
  await scrollToPage(19);

  const pageIndices = await recordRequests(() => {
    queryClient.invalidateQueries();
    list.current.reportFirstVisibleItem(0);
  });

  expect(pageIndices).toEqual([0, 1, 2, 3, 4]);
});

test('scrolling to the top through skipped pages does not restart a manual refresh', async () => {
  await scrollToPage(19);
  await invalidateList();

  const pageIndices = await recordRequests(async () => {
    list.current.refetch();
    for (const pageIndex of [4, 2, 0]) {
      await Promise.resolve();
      list.current.reportFirstVisibleItem(pageIndex * PAGE_SIZE);
    }
  });

  expect(pageIndices).toEqual([0, 1, 2, 3, 4]);
});

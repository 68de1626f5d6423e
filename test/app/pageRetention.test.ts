import { QueryObserver } from '@tanstack/react-query';
import { expect, test } from 'vitest';
import { createQueryClient } from '../../src/services/queryClient';

const queryKey = ['feed'];
const PAGE_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8];

function createClientWithLongList() {
  const queryClient = createQueryClient();
  queryClient.setQueryData(queryKey, { pages: PAGE_NUMBERS, pageParams: PAGE_NUMBERS });
  return queryClient;
}

function mountList(queryClient) {
  return new QueryObserver(queryClient, { queryKey, enabled: false }).subscribe(() => {});
}

test('an unmounted list keeps its first five pages', () => {
  const queryClient = createClientWithLongList();
  const unmountList = mountList(queryClient);
  unmountList();

  const expected = [1, 2, 3, 4, 5];
  expect(queryClient.getQueryData(queryKey)).toEqual({ pages: expected, pageParams: expected });
});

test('a list that another component still shows keeps every page', () => {
  const queryClient = createClientWithLongList();
  const unmountList = mountList(queryClient);
  mountList(queryClient);
  unmountList();

  expect(queryClient.getQueryData(queryKey).pages).toEqual(PAGE_NUMBERS);
});

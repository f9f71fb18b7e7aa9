import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { later } from '../../test/server';
import { Failure } from '../services/api/failure';
import { invalidate, queryClient } from '../services/queryClient';
import { usePagedQuery } from './usePagedQuery';

const FIRST = { items: ['a', 'b'], nextCursor: 'second' };
const SECOND = { items: ['b', 'c'], nextCursor: null };

const keyOf = (item) => item;
const wrapper = ({ children }) => (
  <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
);

async function loadFirstPage() {
  const fetchPage = jest.fn(async (cursor) => (cursor ? SECOND : FIRST));
  const useList = () => usePagedQuery({ queryKey: ['members'], fetchPage, keyOf });
  const { result } = renderHook(useList, { wrapper });
  const until = (state) => waitFor(() => expect(result.current).toMatchObject(state));
  await until({ items: FIRST.items, nextPage: 'available' });
  return { list: result, fetchPage, until };
}

test('a page that fails keeps what is loaded, and a retry adds each item once', async () => {
  const { list, fetchPage, until } = await loadFirstPage();

  fetchPage.mockRejectedValueOnce(new Failure('timeout'));
  act(() => list.current.loadMore());
  await until({ status: 'ready', items: FIRST.items, nextPage: 'failed' });

  act(() => list.current.loadMore());
  await until({ items: ['a', 'b', 'c'], nextPage: 'none' });
});

test('reaching the end during a refetch still loads the next page', async () => {
  const { list, fetchPage, until } = await loadFirstPage();
  const refetched = later();
  fetchPage.mockReturnValueOnce(refetched);
  act(() => invalidate('members'));
  await until({ nextPage: 'loading' });

  act(() => list.current.loadMore());
  refetched.resolve(FIRST);

  await until({ items: ['a', 'b', 'c'] });
});

test('a cursor that the server refuses starts the list again', async () => {
  const { list, fetchPage, until } = await loadFirstPage();
  fetchPage.mockRejectedValueOnce(new Failure('invalid'));
  fetchPage.mockResolvedValueOnce({ items: ['z'], nextCursor: null });

  act(() => list.current.loadMore());

  await until({ items: ['z'], error: null });
});

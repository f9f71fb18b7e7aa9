import { QueryObserver } from '@tanstack/react-query';
import { queryClient } from '../queryClient';
import { refetchChanged } from './refetch';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** A query whose answer is the server's value at the moment of asking, and takes 100 ms. */
function watch(server: { value: number }) {
  const queryFn = jest.fn(() => {
    const { value } = server;
    return new Promise((resolve) => setTimeout(resolve, 100, value));
  });
  const observer = new QueryObserver(queryClient, { queryKey: ['likes', 'list'], queryFn });
  observer.subscribe(() => undefined);
  return { queryFn, shown: () => observer.getCurrentResult().data };
}

it('does not lose a change that comes while the first load is under way', async () => {
  const server = { value: 1 };
  const { shown } = watch(server);
  server.value = 2;
  refetchChanged(['likes']);
  await jest.advanceTimersByTimeAsync(1000);
  expect(shown()).toBe(2);
});

it('answers a burst with one request at once and one after it', async () => {
  const server = { value: 0 };
  const { queryFn, shown } = watch(server);
  await jest.advanceTimersByTimeAsync(100);
  while (server.value < 50) {
    server.value++;
    refetchChanged(['likes']);
  }
  await jest.advanceTimersByTimeAsync(2000);
  expect([queryFn.mock.calls.length, shown()]).toEqual([3, 50]);
});

import { createLocalPush } from './local';
import { REMINDER } from './service';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('plays test events to a handler until it stops listening', () => {
  const push = createLocalPush();
  const handler = jest.fn();
  const stop = push.onMessage(handler);
  push.emit({ kind: 'tap', target: { screen: 'likes' } });
  stop();
  push.emit({ kind: 'tap', target: { screen: 'mutual' } });
  expect(handler.mock.calls).toEqual([[{ kind: 'tap', target: { screen: 'likes' } }]]);
});

it('keeps only the latest reminder, and none after it is cleared', async () => {
  const push = createLocalPush();
  const handler = jest.fn();
  push.onMessage(handler);
  await push.remind(1000);
  await push.remind(2000);
  jest.advanceTimersByTime(2000);
  await push.remind(1000);
  await push.clear();
  jest.advanceTimersByTime(1000);
  expect(handler.mock.calls).toEqual([[REMINDER]]);
});

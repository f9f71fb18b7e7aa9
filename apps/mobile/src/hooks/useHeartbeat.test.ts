import { focusManager } from '@tanstack/react-query';
import { profilesApi } from '@td/core/api/profiles';
import { act, renderHook } from '@testing-library/react-native';
import { signIn } from '../../test/render';
import { server } from '../../test/server';
import { useHeartbeat } from './useHeartbeat';

const pass = (minutes) => act(() => jest.advanceTimersByTimeAsync(minutes * 60_000));

afterEach(() => jest.useRealTimers());

test('it beats on coming to the front and every 2 minutes there, never in the background', async () => {
  const beats = server.on(profilesApi.heartbeat, () => undefined);
  await signIn();
  jest.useFakeTimers();

  renderHook(useHeartbeat);
  await pass(5);
  expect(beats).toHaveBeenCalledTimes(3);

  act(() => focusManager.setFocused(false));
  await pass(10);
  expect(beats).toHaveBeenCalledTimes(3);

  act(() => focusManager.setFocused(true));
  await pass(0);
  expect(beats).toHaveBeenCalledTimes(4);
});

import { focusManager } from '@tanstack/react-query';
import { profilesApi } from '@td/core/api/profiles';
import { act, waitFor } from '@testing-library/react-native';
import { anAccount, BOGOTA } from '../../test/fixtures';
import { renderApp } from '../../test/render';
import { server } from '../../test/server';
import { readPosition } from '../services/location/device';
import { useLocationRefresh } from './useLocationRefresh';

jest.mock('../services/location/device', () => ({
  readPermission: async () => 'granted',
  readPosition: jest.fn(),
}));

const PARIS = { lat: 48.85661, lng: 2.35222 };

function Follower() {
  useLocationRefresh();
  return null;
}

async function follow(onPhone = anAccount(), onServer = onPhone) {
  const fetched = server.on(profilesApi.me, () => onServer);
  const saved = server.on(profilesApi.setLocation, () => onServer);
  await renderApp(<Follower />, { me: onPhone });
  return { fetched, saved };
}

const settle = () => act(() => new Promise((resolve) => setTimeout(resolve, 20)));

beforeEach(() => jest.mocked(readPosition).mockReset().mockResolvedValue(PARIS));
afterEach(() => act(() => focusManager.setFocused(undefined)));

it('sends a position on coming to the front, only once it is in another cell', async () => {
  jest.mocked(readPosition).mockResolvedValueOnce({ lat: 52.5212, lng: 13.4021 });
  const { saved } = await follow();
  await waitFor(() => expect(readPosition).toHaveBeenCalledTimes(1));
  await act(async () => focusManager.setFocused(false));
  expect(saved).not.toHaveBeenCalled();

  await act(async () => focusManager.setFocused(true));
  await waitFor(() => expect(saved).toHaveBeenCalledTimes(1));
  expect(saved.mock.calls[0][0].body).toEqual({ lat: 48.86, lng: 2.35 });
  await settle();
});

it('follows a second move once 3 minutes have passed since the first', async () => {
  const { saved } = await follow();
  await waitFor(() => expect(saved).toHaveBeenCalledTimes(1));
  await settle();
  await act(async () => focusManager.setFocused(false));
  jest.mocked(readPosition).mockResolvedValue({ lat: 48.9, lng: 2.4 });

  jest.useFakeTimers();
  await act(async () => focusManager.setFocused(true));
  await act(() => jest.advanceTimersByTimeAsync(150_000));
  expect(saved).toHaveBeenCalledTimes(1);
  await act(() => jest.advanceTimersByTimeAsync(31_000));
  jest.useRealTimers();

  await waitFor(() => expect(saved).toHaveBeenCalledTimes(2));
  expect(saved.mock.calls[1][0].body).toEqual({ lat: 48.9, lng: 2.4 });
  await settle();
});

it('never reads the position of a member who chose a town', async () => {
  await follow(anAccount({}, { town: BOGOTA }));
  await settle();
  expect(readPosition).not.toHaveBeenCalled();
});

it('leaves a town that was chosen on another device', async () => {
  const { fetched, saved } = await follow(anAccount(), anAccount({}, { town: BOGOTA }));
  await waitFor(() => expect(fetched).toHaveBeenCalled());
  await settle();
  expect(saved).not.toHaveBeenCalled();
});

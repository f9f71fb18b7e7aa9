import { discoveryApi } from '@td/core/api/discovery';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { aCard, anAccount, BOGOTA } from '../../../test/fixtures';
import { renderApp } from '../../../test/render';
import { server } from '../../../test/server';
import {
  askPermission,
  openLocationSettings,
  readPermission,
} from '../../services/location/device';
import { OnlineScreen } from './OnlineScreen';

jest.mock('../../services/location/device');

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const row = (name) => screen.findByRole('button', { name: new RegExp(`^${name}, 26`) });
const onlineNow = (displayName) =>
  server.on(discoveryApi.online, () => ({ items: [aCard({ displayName })], nextCursor: null }));

async function openWith(permission, profile = {}) {
  jest.mocked(readPermission).mockResolvedValue(permission);
  onlineNow('Ada');
  await renderApp(<OnlineScreen />, { me: anAccount({}, profile) });
}

test('allowing location shows the list', async () => {
  jest.mocked(askPermission).mockResolvedValue('granted');
  await openWith('askable');

  await press('Allow location');

  expect(await row('Ada')).toBeOnTheScreen();
});

test('once location is refused, it offers the settings or the member’s town', async () => {
  jest.mocked(openLocationSettings).mockResolvedValue(true);
  await openWith('blocked', { town: BOGOTA });

  await press('Open settings');
  await waitFor(() => expect(openLocationSettings).toHaveBeenCalledTimes(1));
  await press('Show members near Bogotá');

  expect(await row('Ada')).toBeOnTheScreen();
});

test('pulling the list down loads it again', async () => {
  await openWith('granted');
  await row('Ada');
  onlineNow('Bo');

  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await row('Bo')).toBeOnTheScreen();
  await waitFor(() => expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false));
});

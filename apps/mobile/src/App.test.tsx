import { onlineManager } from '@tanstack/react-query';
import { chatApi } from '@td/core/api/chat';
import { discoveryApi } from '@td/core/api/discovery';
import { likesApi } from '@td/core/api/likes';
import { profilesApi } from '@td/core/api/profiles';
import { sessionsApi } from '@td/core/api/sessions';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { BackHandler, Platform } from 'react-native';
import { aConversation } from '../test/chat';
import { notifications } from '../test/notifications';
import { aCard, anAccount, VIP } from '../test/fixtures';
import { later, refusal, server } from '../test/server';
import { App } from './App';
import { SuspendedScreen } from './screens/account/SuspendedScreen';
import { WelcomeScreen } from './screens/account/WelcomeScreen';
import { keepRefreshToken, readRefreshToken } from './services/api/refreshToken';
import { writeStored } from './services/storage';
import { signOut } from './store/session';

jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: async () => ({ granted: true }),
  getCurrentPositionAsync: async () => ({ coords: { latitude: 52.52, longitude: 13.4 } }),
  Accuracy: {},
}));

const tabBar = () => screen.queryByRole('tab', { name: 'Matches' });
const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));
const pageOf = (...items) => ({ items, nextCursor: null });

/** Starts the app on a phone where this account was last signed in. */
async function startAs(me, refreshed: unknown = { userId: me.id, accessToken: 'access' }) {
  server.on(sessionsApi.refresh, () => refreshed);
  server.on(profilesApi.me, () => me);
  await writeStored('userId', me.id);
  await writeStored('me', me);
  render(<App />);
}

test("a member starts on Matches, and a profile opens from its tile's data", async () => {
  server.on(discoveryApi.members, () => ({ items: [aCard()], nextCursor: null }));
  server.on(discoveryApi.member, () => later());
  await startAs(anAccount());

  fireEvent.press(await screen.findByRole('button', { name: /^Wren, 26/ }));

  expect(await screen.findByRole('heading', { name: 'Wren, 26' })).toBeOnTheScreen();
});

test('start-up does not wait for the server, and a refused token leads to Welcome', async () => {
  const refreshed = later();
  await startAs(anAccount(), refreshed);
  await screen.findByRole('tab', { name: 'Matches' });

  refreshed.resolve(refusal('unauthorized'));

  await waitFor(() => screen.UNSAFE_getByType(WelcomeScreen));
  expect(tabBar()).toBeNull();
});

test('a suspended member gets the Suspended screen and no tabs', async () => {
  await startAs(anAccount({ status: 'suspended', suspensionReason: 'Spam links' }));

  await waitFor(() => screen.UNSAFE_getByType(SuspendedScreen));
  expect(tabBar()).toBeNull();
});

test('each of the five tabs shows what belongs to it', async () => {
  const like = { at: '2027-01-01T00:00:00.000Z', mutual: false, passed: false };
  server.on(discoveryApi.members, () => pageOf(aCard({ displayName: 'Ada' })));
  server.on(likesApi.list, () => ({
    ...pageOf({ ...like, member: aCard({ displayName: 'Bo' }) }),
    count: 1,
    locked: false,
  }));
  server.on(discoveryApi.online, () => pageOf(aCard({ displayName: 'Cy' })));
  server.on(chatApi.list, () => pageOf(aConversation()));
  await startAs(anAccount({ entitlement: VIP }));

  for (const [tab, findContent] of [
    ['Matches', () => screen.findByRole('button', { name: /^Ada, 26/ })],
    ['Likes', () => screen.findByRole('button', { name: /^Bo, 26/ })],
    ['Who’s Online', () => screen.findByText('Cy, 26')],
    ['Chats', () => screen.findByText('Wren')],
    ['Me', () => screen.findByText('Edit profile')],
  ]) {
    await press('tab', tab);
    expect(await findContent()).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: tab })).toBeSelected();
  }
});

test('a sheet does not stay over the screen that a notification opens', async () => {
  await startAs(anAccount());
  await press('button', 'Filters');
  await screen.findByText('Reset');

  const [onTap] = notifications.addNotificationResponseReceivedListener.mock.lastCall;
  act(() => onTap({ notification: { request: { content: { data: { screen: 'flirts' } } } } }));

  await screen.findByRole('heading', { name: 'Flirts' });
  await waitFor(() =>
    expect(screen.queryByText('Reset', { includeHiddenElements: true })).toBeNull(),
  );
});

test('a sign-out made offline reaches the server when the network is back', async () => {
  const me = anAccount();
  await keepRefreshToken('refresh');
  await startAs(me, { userId: me.id, accessToken: 'access', refreshToken: 'refresh' });
  await screen.findByRole('tab', { name: 'Matches' });
  act(() => onlineManager.setOnline(false));
  await act(signOut);
  expect(await readRefreshToken()).toBeUndefined();

  const logouts = server.on(sessionsApi.logout, () => undefined);
  act(() => onlineManager.setOnline(true));

  await waitFor(() => expect(logouts).toHaveBeenCalledTimes(1));
  expect(logouts.mock.calls[0][0].body).toEqual({ refreshToken: 'refresh' });
  await waitFor(async () => expect(await readRefreshToken('signedOutToken')).toBeUndefined());
});

test('going back from a step of signing in keeps what was typed', async () => {
  const listeners = jest.spyOn(BackHandler, 'addEventListener');
  render(<App />);
  await press('button', 'I have an account');
  fireEvent.changeText(await screen.findByLabelText('Email'), 'sam@example.com');
  await press('button', 'Forgot your password?');
  await screen.findByText('Reset your password');

  // Android offers its back button to the newest listener first.
  if (Platform.OS === 'android') act(() => void listeners.mock.lastCall[1]());
  else await press('button', 'Back');

  expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('sam@example.com');
});

test('iOS blurs the app in its switcher, and no platform loses screenshots', async () => {
  const blur = jest.mocked(enableAppSwitcherProtectionAsync).mockClear();

  await startAs(anAccount());
  await screen.findByRole('tab', { name: 'Matches' });

  expect(blur.mock.calls).toEqual(Platform.OS === 'ios' ? [[1]] : []);
  expect(preventScreenCaptureAsync).not.toHaveBeenCalled();
});

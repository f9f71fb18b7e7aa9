import { discoveryApi } from '@td/core/api/discovery';
import { profilesApi } from '@td/core/api/profiles';
import { sessionsApi } from '@td/core/api/sessions';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { aCard, anAccount } from '../test/fixtures';
import { later, refusal, server } from '../test/server';
import { App } from './App';
import { SuspendedScreen } from './screens/account/SuspendedScreen';
import { WelcomeScreen } from './screens/account/WelcomeScreen';
import { writeStored } from './services/storage';

const tabBar = () => screen.queryByRole('tab', { name: 'Matches' });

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

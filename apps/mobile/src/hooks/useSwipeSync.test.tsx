import { discoveryApi } from '@td/core/api/discovery';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { aCard } from '../../test/fixtures';
import { renderApp } from '../../test/render';
import { later, server } from '../../test/server';
import { FakeSocket } from '../../test/socket';
import { setDecision, useSwipes } from '../store/swipes';
import { useLiveUpdates } from './useLiveUpdates';
import { useNearbyMembers } from './useNearbyMembers';
import { useSwipeSync } from './useSwipeSync';

const [ada, bo] = ['Ada', 'Bo'].map((displayName) => aCard({ displayName }));
const page = (...items) => ({ items, nextCursor: null });
const hear = (frame) => act(async () => FakeSocket.latest.receive(frame));

function Grid() {
  useLiveUpdates();
  useSwipeSync();
  const names = useNearbyMembers().items.map(({ displayName }) => displayName);
  return <Text>{names.join()}</Text>;
}

async function openGrid() {
  server.on(discoveryApi.members, () => page(ada, bo));
  await renderApp(<Grid />);
  await screen.findByText('Ada,Bo');
  await waitFor(() => expect(FakeSocket.sent('auth')).toHaveLength(1));
}

test('a swipe on another device takes the member away, and an undo there brings them back', async () => {
  await openGrid();

  await hear({ type: 'swipe.made', memberId: ada.id, decision: 'pass' });
  expect(screen.getByText('Bo')).toBeOnTheScreen();

  await hear({ type: 'swipe.undone', memberId: ada.id });
  expect(await screen.findByText('Ada,Bo')).toBeOnTheScreen();
});

test('the late echo of a pass leaves the like that followed it', async () => {
  await openGrid();
  act(() => setDecision(ada.id, 'like'));

  await hear({ type: 'swipe.made', memberId: ada.id, decision: 'pass' });

  expect(useSwipes.getState().decisions[ada.id]).toBe('like');
});

test('an undo that was missed shows after a reconnect, and not before the server says so', async () => {
  await openGrid();
  act(() => setDecision(ada.id, 'pass'));
  const reloaded = later();
  server.on(discoveryApi.members, () => reloaded);

  await hear({ type: 'ready' });
  expect(screen.getByText('Bo')).toBeOnTheScreen();

  reloaded.resolve(page(ada, bo));
  expect(await screen.findByText('Ada,Bo')).toBeOnTheScreen();
});

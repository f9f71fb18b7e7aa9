import { onlineManager } from '@tanstack/react-query';
import { discoveryApi } from '@td/core/api/discovery';
import { likesApi } from '@td/core/api/likes';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { aCard, anAccount, VIP } from '../../../test/fixtures';
import { renderApp, signIn } from '../../../test/render';
import { later, NO_ANSWER, refusal, server } from '../../../test/server';
import { decisionOnRelease } from '../../components/discovery/useCardMotion';
import { invalidate } from '../../services/queryClient';
import { signOut } from '../../store/session';
import { useSwipes } from '../../store/swipes';
import { QuickMatchScreen } from './QuickMatchScreen';

const [ada, bo, cy] = ['Ada', 'Bo', 'Cy'].map((displayName) => aCard({ displayName }));

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const topCard = (name) => screen.findByLabelText(new RegExp(`^${name}, 26`));
const allSent = () => waitFor(() => expect(useSwipes.getState().unsent).toBe(0));

async function openDeck() {
  server.on(discoveryApi.members, () => ({ items: [ada, bo, cy], nextCursor: null }));
  await renderApp(<QuickMatchScreen />, { me: anAccount({ entitlement: VIP }) });
  await topCard('Ada');
}

test('swipes and an undo go out one at a time, in order, while the cards move on', async () => {
  const sent = [];
  const first = later();
  server.on(likesApi.swipe, ({ body }) => (sent.push(body) === 1 ? first : { matched: false }));
  server.on(likesApi.undo, () => sent.push('undo') && { member: bo });
  await openDeck();

  press('Like');
  press('Pass');
  await topCard('Cy');
  press('Undo');
  await waitFor(() => expect(sent).toHaveLength(1));
  first.resolve({ matched: false });

  await allSent();
  expect(sent).toEqual([
    { toUser: ada.id, decision: 'like' },
    { toUser: bo.id, decision: 'pass' },
    'undo',
  ]);
  expect(await topCard('Bo')).toBeOnTheScreen();
});

test('a swipe that fails brings its card back, and the undo meant for it undoes no other', async () => {
  const answer = later();
  server.on(likesApi.swipe, () => answer);
  const undos = server.on(likesApi.undo, () => ({ member: cy }));
  await openDeck();

  press('Like');
  press('Undo');
  answer.resolve(NO_ANSWER);

  await allSent();
  expect(screen.getByText(/Your choice for Ada wasn’t saved/)).toBeOnTheScreen();
  expect(await topCard('Ada')).toBeOnTheScreen();
  expect(undos).not.toHaveBeenCalled();
});

test('a member who has become unavailable does not come back', async () => {
  server.on(likesApi.swipe, () => refusal('unavailable'));
  await openDeck();

  press('Like');

  expect(await screen.findByText(/This member is unavailable/)).toBeOnTheScreen();
  expect(await topCard('Bo')).toBeOnTheScreen();
});

test('a card leaves the deck once its profile is refused, also after an undo', async () => {
  const gone = [bo.id];
  server.on(discoveryApi.member, ({ path }) =>
    gone.some((id) => path.endsWith(id)) ? refusal('unavailable') : { about: '', photos: [] },
  );
  server.on(likesApi.swipe, () => ({ matched: false }));
  server.on(likesApi.undo, () => ({ member: ada }));
  await openDeck();
  server.on(discoveryApi.members, () => ({ items: [cy], nextCursor: null }));

  press('Pass');
  expect(await topCard('Cy')).toBeOnTheScreen();
  press('Undo');
  await topCard('Ada');
  gone.push(ada.id);
  act(() => invalidate('members'));

  expect(await topCard('Cy')).toBeOnTheScreen();
});

test('a refresh neither swaps the top card nor brings back one that a screen reader swiped', async () => {
  server.on(likesApi.swipe, () => ({ matched: false }));
  await openDeck();
  fireEvent(await topCard('Ada'), 'accessibilityAction', { nativeEvent: { actionName: 'pass' } });
  await allSent();

  const newcomer = aCard({ displayName: 'Di' });
  server.on(discoveryApi.members, () => ({ items: [newcomer, ada, bo], nextCursor: null }));
  act(() => invalidate('members'));
  await screen.findByText('Di, 26', { includeHiddenElements: true });

  expect(await topCard('Bo')).toBeOnTheScreen();
  press('Pass');
  press('Pass');
  await allSent();
  expect(screen.getByText('You’ve seen everyone nearby')).toBeOnTheScreen();
});

test("one member's waiting swipes are not sent once another has signed in", async () => {
  const answer = later();
  const swipes = server.on(likesApi.swipe, () => answer);
  await openDeck();
  press('Like');
  press('Like');
  await waitFor(() => expect(swipes).toHaveBeenCalled());

  screen.unmount();
  await signOut();
  await signIn();
  answer.resolve({ matched: true });
  await new Promise((resolve) => setTimeout(resolve));

  expect(swipes).toHaveBeenCalledTimes(1);
  expect(useSwipes.getState()).toEqual(useSwipes.getInitialState());
});

test('the next page is asked for while 14 cards are left', async () => {
  const items = Array.from({ length: 15 }, (_, place) => aCard({ displayName: `N${place}` }));
  const pages = server.on(discoveryApi.members, ({ query }) =>
    query.cursor ? { items: [], nextCursor: null } : { items, nextCursor: 'more' },
  );
  server.on(likesApi.swipe, () => ({ matched: false }));
  await renderApp(<QuickMatchScreen />);
  await topCard('N0');
  expect(pages).toHaveBeenCalledTimes(1);

  press('Pass');

  await allSent();
  await waitFor(() => expect(pages).toHaveBeenCalledTimes(2));
});

test('offline, nothing can be decided', async () => {
  await openDeck();

  act(() => onlineManager.setOnline(false));
  fireEvent(await topCard('Ada'), 'accessibilityAction', { nativeEvent: { actionName: 'like' } });

  for (const name of ['Like', 'Pass', 'Undo'])
    expect(screen.getByRole('button', { name })).toBeDisabled();
  expect(await topCard('Ada')).toBeOnTheScreen();
});

test.each([
  ['a long drag', 140, 0, 'like'],
  ['a short fling', -50, -900, 'pass'],
  ['a short drag', 60, 0, undefined],
  ['a twitch', 10, 2000, undefined],
  ['a card thrown back', 140, -900, undefined],
])('letting go after %s', (_, distance, velocity, decision) => {
  expect(decisionOnRelease(distance, velocity)).toBe(decision);
});

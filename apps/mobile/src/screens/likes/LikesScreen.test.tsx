import { useRoute } from '@react-navigation/native';
import { likesApi } from '@td/core/api/likes';
import { profilesApi } from '@td/core/api/profiles';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { aCard, anAccount, VIP } from '../../../test/fixtures';
import { renderApp } from '../../../test/render';
import { later, refusal, server } from '../../../test/server';
import { applyEntitlement } from '../../hooks/useBilling';
import { LikesScreen } from './LikesScreen';

const Likes = () => <LikesScreen route={useRoute()} />;
const EMPTY = { items: [], nextCursor: null, count: 0, locked: false };
const AT = '2027-01-15T12:00:00.000Z';

const aLike = (displayName: string, more = {}) => ({
  member: aCard({ displayName }),
  at: AT,
  mutual: false,
  passed: false,
  ...more,
});

function serveLikedMe(page: object) {
  server.on(likesApi.list, ({ query }) => ({
    ...EMPTY,
    ...(query.segment === 'liked_me' && page),
  }));
  return server.on(likesApi.markSeen, () => undefined);
}

const renderAsVip = () => renderApp(<Likes />, { me: anAccount({ entitlement: VIP }) });

test('a free member gets a screenful of hidden tiles, and the rest as a number', async () => {
  serveLikedMe({ count: 23, locked: true });
  await renderApp(<Likes />);

  expect(await screen.findAllByLabelText(/^Hidden like/)).toHaveLength(6);
  expect(screen.getByText('+17 more')).toBeOnTheScreen();
});

test('marks what is new or passed, and reports only what is shown as seen', async () => {
  const earlier = '2027-01-14T12:00:00.000Z';
  const items = [aLike('Wren'), aLike('Jonah', { passed: true }), aLike('Kai', { at: earlier })];
  const markSeen = serveLikedMe({ items, count: 3, seenThrough: earlier });
  await renderAsVip();

  expect(await screen.findByLabelText(/^Wren.*New$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Jonah.*You passed$/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Kai.*New$/)).toBeNull();
  await waitFor(() => expect(markSeen).toHaveBeenCalledTimes(1));
  expect(markSeen.mock.calls[0][0].body).toEqual({ segment: 'liked_me', through: AT });
});

test('a tile leaves at once when answered, and comes back if that is not saved', async () => {
  serveLikedMe({ items: [aLike('Wren'), aLike('Kai')], count: 2, seenThrough: AT });
  const answer = later();
  server.on(likesApi.swipe, () => answer);
  await renderAsVip();

  fireEvent.press(await screen.findByLabelText('Like Wren back'));
  expect(screen.queryByLabelText('Like Wren back')).toBeNull();
  await act(async () => answer.resolve(refusal('try_later')));
  expect(await screen.findByLabelText('Like Wren back')).toBeOnTheScreen();
  expect(screen.getByText(/wasn’t saved/)).toBeOnTheScreen();
});

test('the faces go as soon as VIP ends, without waiting for the server', async () => {
  serveLikedMe({ items: [aLike('Wren')], count: 1, seenThrough: AT });
  await renderAsVip();
  await screen.findByRole('button', { name: /^Wren, 26/ });

  server.on(likesApi.list, later);
  server.on(profilesApi.me, later);
  act(() => applyEntitlement({ ...VIP, vip: false, state: 'expired' }));
  expect(await screen.findByLabelText(/^Hidden like/)).toBeOnTheScreen();
  expect(screen.queryByText(/Wren/)).toBeNull();
});

test('a segment that fails to load offers to try again, and an empty one a next step', async () => {
  server.on(likesApi.list, () => refusal('forbidden'));
  await renderAsVip();
  const retry = await screen.findByLabelText('Try again');

  serveLikedMe({});
  fireEvent.press(retry);
  expect(await screen.findByText('No likes waiting')).toBeOnTheScreen();
  expect(screen.getByText(/60%/)).toBeOnTheScreen();
});

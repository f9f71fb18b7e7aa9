import { billingApi } from '@td/core/api/billing';
import { profilesApi } from '@td/core/api/profiles';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { anAccount, VIP } from '../../../test/fixtures';
import { renderApp } from '../../../test/render';
import { later, NO_ANSWER, server } from '../../../test/server';
import { useMembershipEnd } from '../../hooks/useMembershipEnd';
import { MembershipScreen } from '../../screens/billing/MembershipScreen';
import { openUpgrade } from '../../store/upgrade';
import { UpgradeSheet } from './UpgradeSheet';

const HOUR = 60 * 60_000;

function Membership() {
  useMembershipEnd();
  return (
    <>
      <MembershipScreen />
      <UpgradeSheet />
    </>
  );
}

const endingIn = (ms: number) => ({
  ...VIP,
  currentPeriodEnd: new Date(Date.now() + ms).toISOString(),
});
const press = async (name: string | RegExp, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));

beforeEach(() => {
  const vipUntil = VIP.currentPeriodEnd;
  server.on(profilesApi.me, later);
  server.on(billingApi.plans, () => ({
    items: [
      { plan: 'week', flirtLimit: 30, vipUntil },
      { plan: 'month', flirtLimit: null, vipUntil },
      { plan: 'quarter', flirtLimit: null, vipUntil },
    ],
  }));
});

test('the private switch leads a free member through a purchase, and then turns on', async () => {
  const purchase = server.on(billingApi.purchase, () => VIP);
  server.on(profilesApi.update, ({ body }) => anAccount({ entitlement: VIP }, body));
  await renderApp(<Membership />);

  await press(/Private mode/, 'switch');
  await press(/3 months/, 'radio');
  await press('Continue');
  await press('Start VIP');
  await press('Done');

  expect(purchase.mock.calls[0][0].body).toEqual({ plan: 'quarter' });
  await waitFor(() => expect(screen.getByRole('switch')).toBeChecked());
});

test('a purchase whose answer is lost is shown as active once the server confirms it', async () => {
  server.on(billingApi.purchase, () => NO_ANSWER);
  server.on(billingApi.entitlement, () => VIP);
  await renderApp(<Membership />);

  await press('See VIP plans');
  await press('Continue');
  await press('Start VIP');
  expect(await screen.findByText('VIP is active')).toBeOnTheScreen();
});

test('a week member who wants more flirts is offered only the plans that give more', async () => {
  await renderApp(<Membership />, { me: anAccount({ entitlement: { ...VIP, plan: 'week' } }) });
  act(() => openUpgrade('flirts'));

  expect(await screen.findAllByRole('radio')).toHaveLength(2);
  expect(screen.queryByRole('radio', { name: /1 week/ })).toBeNull();
});

test.each([
  ['none', false, /always free/],
  ['active', true, /^Active until/],
  ['past_due', true, /didn’t go through/],
  ['canceled_pending_end', true, /^Cancelled/],
  ['expired', false, /has ended/],
] as const)('the %s state is put in words', async (state, vip, words) => {
  await renderApp(<Membership />, { me: anAccount({ entitlement: { ...VIP, state, vip } }) });
  expect(await screen.findByText(words)).toBeOnTheScreen();
});

test.each([
  [49, 0],
  [47, 2],
])('%i hours before private mode ends, there are %i warnings', async (hours, warnings) => {
  const me = anAccount({ entitlement: endingIn(hours * HOUR) }, { isPrivate: true });
  await renderApp(<Membership />, { me });
  await screen.findByRole('switch');
  expect(screen.queryAllByText(/^Private mode ends/)).toHaveLength(warnings);
});

test('VIP and private mode end on time with no word from the server', async () => {
  await renderApp(<Membership />, {
    me: anAccount({ entitlement: endingIn(200) }, { isPrivate: true }),
  });
  expect(await screen.findByText(/has ended/)).toBeOnTheScreen();
  expect(screen.getByRole('switch')).not.toBeChecked();
});

import { onlineManager } from '@tanstack/react-query';
import { flirtsApi } from '@td/core/api/flirts';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { aCard, anAccount, VIP } from '../../../test/fixtures';
import { renderApp } from '../../../test/render';
import { NO_ANSWER, refusal, server } from '../../../test/server';
import { countdownText, waitText } from '../../i18n/flirts';
import { FlirtButton } from './FlirtButton';
import { FlirtSheet } from './FlirtSheet';

const wren = aCard();
const TWO_LEFT = { limit: 3, remaining: 2, nextFreeAt: null };
const PATIENT = { timeout: 5000 };
const inAnHour = () => new Date(Date.now() + 3_600_000).toISOString();
const button = (name: string | RegExp) => screen.findByRole('button', { name });

async function openSheet(me = anAccount()) {
  server.on(flirtsApi.quota, () => TWO_LEFT);
  server.on(flirtsApi.recent, () => ({ items: [] }));
  await renderApp(
    <>
      <FlirtButton member={wren} look="bar" />
      <FlirtSheet />
    </>,
    { me },
  );
  fireEvent.press(await button('Flirt with Wren, 2 left'));
}

test('a private member is told before sending that the flirt shows their profile', async () => {
  await openSheet(anAccount({ entitlement: VIP }, { isPrivate: true }));
  expect(await screen.findByText(/This flirt shows your profile to Wren/)).toBeOnTheScreen();
});

test('offline, the button and the sheet are disabled and say why', async () => {
  await openSheet();
  act(() => onlineManager.setOnline(false));
  expect(await button('Send a wink')).toBeDisabled();
  expect(screen.getByText(/You’re offline. Flirts can be sent/)).toBeOnTheScreen();
  expect(screen.getByText('Flirt · offline', { includeHiddenElements: true })).toBeDisabled();
});

test('a flirt without an answer is kept, and every try carries the same client id', async () => {
  await openSheet();
  const send = server.on(flirtsApi.send, () => NO_ANSWER);
  fireEvent.press(screen.getByRole('radio', { name: 'Rose' }));
  fireEvent.press(await button('Send a rose'));
  await screen.findByText(/We couldn’t confirm your flirt/, {}, PATIENT);

  send.mockImplementation(() => ({ quota: { ...TWO_LEFT, remaining: 1 } }));
  server.on(flirtsApi.recent, () => ({ items: [{ memberId: wren.id, againAt: inAnHour() }] }));
  fireEvent.press(await button('Send a rose'));
  expect(await screen.findByText('Rose sent')).toBeOnTheScreen();
  const body = { toUser: wren.id, kind: 'rose', clientId: send.mock.calls[0][0].body.clientId };
  expect(body.clientId).toMatch(/^\d+$/);
  expect(send.mock.calls.map(([request]) => request.body)).toEqual(Array(4).fill(body));
});

test('a refusal by a quota that was spent elsewhere turns into the countdown', async () => {
  await openSheet();
  const nextFreeAt = inAnHour();
  server.on(flirtsApi.send, () => refusal('flirt_quota', { retryAt: nextFreeAt }));
  server.on(flirtsApi.quota, () => ({ limit: 3, remaining: 0, nextFreeAt }));
  fireEvent.press(await button('Send a wink'));
  expect(await screen.findByRole('timer')).toHaveTextContent(/(1:00:00|0:59:\d\d)/);
  expect(await button('More flirts with VIP')).toBeOnTheScreen();
});

test.each([
  [24 * 3_600_000, '24:00:00', '24 h'],
  [24_130_000, '6:42:10', '7 h'],
  [3_540_000, '0:59:00', '59 min'],
  [1, '0:00:01', '1 min'],
  [-5000, '0:00:00', '1 min'],
])('a wait of %d ms reads %s, or %s', (ms, countdown, wait) => {
  const [at, now] = [new Date(ms).toISOString(), new Date(0)];
  expect([countdownText(at, now), waitText(at, now)]).toEqual([countdown, wait]);
});

import { profilesApi } from '@td/core/api/profiles';
import { sessionsApi } from '@td/core/api/sessions';
import { anAccount } from '../../../test/fixtures';
import { signIn } from '../../../test/render';
import { later, NO_ANSWER, refusal, server } from '../../../test/server';
import { signOut, useSession } from '../../store/session';
import { call } from './client';
import { serverNow } from './clock';
import { failureText } from './failure';
import { readRefreshToken } from './refreshToken';

const me = anAccount();
const renewed = { userId: me.id, accessToken: 'renewed', refreshToken: 'rotated' };
const status = () => useSession.getState().status;
const onlyRenewed = ({ token }) => (token === 'renewed' ? me : refusal('unauthorized'));

beforeEach(() => signIn(me));

test('five requests that get 401 together share one refresh, and are each retried once', async () => {
  const requests = server.on(profilesApi.me, onlyRenewed);
  const refreshes = server.on(sessionsApi.refresh, () => renewed);

  const answers = await Promise.all([1, 2, 3, 4, 5].map(() => call(profilesApi.me)));

  expect(answers).toEqual(Array(5).fill(me));
  expect(refreshes.mock.calls.map(([{ body }]) => body)).toEqual([{ refreshToken: 'refresh' }]);
  expect(requests).toHaveBeenCalledTimes(10);
  expect(await readRefreshToken()).toBe('rotated');
  expect(status()).toBe('signedIn');
});

test('a 401 that arrives after the refresh has finished does not start another', async () => {
  const slowRefusal = later();
  server.on(profilesApi.heartbeat, ({ token }) => (token === 'renewed' ? undefined : slowRefusal));
  server.on(profilesApi.me, onlyRenewed);
  const refreshes = server.on(sessionsApi.refresh, () => renewed);

  const slow = call(profilesApi.heartbeat);
  await call(profilesApi.me);
  slowRefusal.resolve(refusal('unauthorized'));

  await expect(slow).resolves.toBeUndefined();
  expect(refreshes).toHaveBeenCalledTimes(1);
});

test('a refused refresh signs the member out', async () => {
  server.on(profilesApi.me, onlyRenewed);
  server.on(sessionsApi.refresh, () => refusal('unauthorized'));

  await expect(call(profilesApi.me)).rejects.toMatchObject({ code: 'unauthorized' });
  expect(status()).toBe('signedOut');
});

test.each([
  ['offline', NO_ANSWER],
  ['try_later', refusal('try_later')],
])('a refresh that fails with %s keeps the member signed in', async (code, answer) => {
  server.on(profilesApi.me, onlyRenewed);
  server.on(sessionsApi.refresh, () => answer);
  await expect(call(profilesApi.me)).rejects.toMatchObject({ code, temporary: true });
  expect(status()).toBe('signedIn');

  server.on(sessionsApi.refresh, () => renewed);
  await expect(call(profilesApi.me)).resolves.toEqual(me);
});

test('a request is retried once only', async () => {
  const requests = server.on(profilesApi.me, () => refusal('unauthorized'));
  server.on(sessionsApi.refresh, () => renewed);

  await expect(call(profilesApi.me)).rejects.toMatchObject({ code: 'unauthorized' });
  expect(requests).toHaveBeenCalledTimes(2);
});

test.each([
  ['answer', me],
  ['401', refusal('unauthorized')],
])("a late %s for one member is neither delivered nor retried as the next's", async (_, answer) => {
  const slow = later();
  const requests = server.on(profilesApi.me, () => slow);
  const request = call(profilesApi.me);

  await signOut();
  await signIn(anAccount());
  slow.resolve(answer);

  await expect(request).rejects.toMatchObject({ code: 'unauthorized' });
  expect(requests).toHaveBeenCalledTimes(1);
  expect(status()).toBe('signedIn');
});

test('a rate limit is worded with its wait', async () => {
  const retryAt = new Date(serverNow().getTime() + 150_000).toISOString();
  server.on(profilesApi.me, () => refusal('rate_limited', { retryAt }));

  expect(await call(profilesApi.me).catch(failureText)).toMatch(/Try again in 3 minutes/);
});

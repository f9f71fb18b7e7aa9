import { pushApi } from '@td/core/api/push';
import { sessionsApi } from '@td/core/api/sessions';
import { pino } from 'pino';
import { beforeEach, expect, it, vi } from 'vitest';
import { chattingPair } from '../../../test/chat';
import { flirt } from '../../../test/flirts';
import { like } from '../../../test/likes';
import type { TestMember } from '../../../test/members';
import { setUpServer } from '../../../test/setup';
import type { PushSender } from '../../platform/push-sender';

const send = vi.fn<PushSender['send']>();
const server = setUpServer({ parts: { pushSender: { send }, log: pino({ level: 'silent' }) } });
beforeEach(() => void send.mockReset().mockResolvedValue('sent'));

const register = (member: TestMember, token: string) =>
  member.call(pushApi.register, { body: { token, platform: 'ios' } });
const pushesTo = (token: string) =>
  send.mock.calls.filter(([device]) => device.token === token).map(([, push]) => push);
const storedTokens = async () =>
  (await server.db.selectFrom('devices').select('token').execute()).map(({ token }) => token);
const neutral = (data: object) => ({ title: 'TD', body: 'You have a new notification', data });

it('tells of a like, a flirt and a match in the same neutral words, naming nobody', async () => {
  const [ada, bo] = [await server.addMember(), await server.addMember()];
  await register(ada, 'ada');
  await register(bo, 'bo');

  await like(ada, bo);
  await flirt(ada, bo);
  await like(bo, ada);

  await expect.poll(() => pushesTo('ada')).toEqual([neutral({ screen: 'mutual' })]);
  expect(pushesTo('bo')).toEqual([neutral({ screen: 'likes' }), neutral({ screen: 'flirts' })]);
});

it('tells the recipient of a message once, and not its sender', async () => {
  const { ada, bo, id, adaSocket } = await chattingPair(server);
  await register(ada, 'ada');
  await register(bo, 'bo');

  adaSocket.send({ type: 'typing', conversationId: id });
  await adaSocket.say(id, 'A secret', 'same');
  await adaSocket.say(id, 'A secret', 'same');

  const expected = neutral({ screen: 'conversation', conversationId: id });
  await expect.poll(() => pushesTo('bo')).toEqual([expected]);
  expect(pushesTo('ada')).toEqual([]);
});

it.each([
  ['signed out', true],
  ['signed out while offline', false],
])('sends nothing of a member who %s to the next one on that phone', async (_name, serverHeard) => {
  const { ada: writer, bo: first, id, adaSocket } = await chattingPair(server);
  const second = await server.addMember();
  await register(first, 'phone');
  if (serverHeard) {
    await server.stranger.call(sessionsApi.logout, { body: { refreshToken: first.refreshToken } });
    expect(await storedTokens()).toEqual([]);
  }
  await register(second, 'phone');

  await adaSocket.say(id, 'For the first member');
  await flirt(writer, second);

  await expect.poll(() => pushesTo('phone')).toEqual([neutral({ screen: 'flirts' })]);
});

it('keeps one token for a sign-in, until it is withdrawn', async () => {
  const member = await server.addMember();
  await Promise.all([register(member, 'old'), register(member, 'old')]);
  await register(member, 'new');
  expect(await storedTokens()).toEqual(['new']);
  await member.call(pushApi.unregister);
  expect(await storedTokens()).toEqual([]);
});

it('delivers messages while the sender is down, and forgets a token that is gone', async () => {
  const { bo, id, adaSocket, boSocket } = await chattingPair(server);
  await register(bo, 'bo');
  send.mockRejectedValueOnce(new Error('down')).mockResolvedValueOnce('gone');

  await adaSocket.say(id, 'One');
  await adaSocket.say(id, 'Two');

  await expect.poll(storedTokens).toEqual([]);
  await boSocket.settle();
  expect(boSocket.all('message.new')).toHaveLength(2);
});

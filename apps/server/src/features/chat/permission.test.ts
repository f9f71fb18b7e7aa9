import { randomUUID } from 'node:crypto';
import { chatApi } from '@td/core/api/chat';
import { discoveryApi } from '@td/core/api/discovery';
import { describe, expect, it } from 'vitest';
import { bodiesOf, chattingPair } from '../../../test/chat';
import { flirt } from '../../../test/flirts';
import { block, like, undo, unmatch } from '../../../test/likes';
import type { TestMember } from '../../../test/members';
import { setUpServer } from '../../../test/setup';
import { connect } from '../../../test/socket';

const server = setUpServer();

const open = (from: TestMember, to: TestMember) =>
  from.call(chatApi.open, { body: { memberId: to.id } });
const refusedOpen = (from: TestMember, memberId: string) =>
  from.refusal(chatApi.open, { body: { memberId } });
const relation = async (viewer: TestMember, { id }: TestMember) =>
  (await viewer.call(discoveryApi.member, { params: { id } })).relation;
const setStatus = ({ id }: TestMember, status: 'suspended' | 'deleted') =>
  server.db.updateTable('users').set({ status }).where('id', '=', id).execute();

describe('opening a conversation', () => {
  it('needs VIP, and a match or a flirt from the other member', async () => {
    const vip = await server.addMember({ plan: 'week' });
    const free = await server.addMember();
    await like(vip, free);
    await flirt(vip, free);
    expect(await refusedOpen(vip, free.id)).toMatchObject({ status: 403, code: 'forbidden' });
    expect(await refusedOpen(free, vip.id)).toMatchObject({ status: 403, code: 'vip_required' });
    expect(await relation(vip, free)).toMatchObject({ chat: 'closed', conversationId: null });
    expect(await relation(free, vip)).toMatchObject({ chat: 'vip_required' });

    await flirt(free, vip);
    const { id } = await open(vip, free);
    expect(await open(vip, free)).toEqual({ id });
    expect(await relation(vip, free)).toMatchObject({ chat: 'open', conversationId: id });
  });

  it('answers for a hidden member and for oneself as for nobody', async () => {
    const { ada, bo } = await chattingPair(server);
    await block(bo, ada);
    const nobody = await refusedOpen(ada, randomUUID());
    expect(nobody.code).toBe('unavailable');
    expect(await refusedOpen(ada, bo.id)).toEqual(nobody);
    expect(await refusedOpen(ada, ada.id)).toEqual(nobody);
  });

  it('shows the other member nothing until a message is sent', async () => {
    const { ada, bo, id } = await chattingPair(server);
    expect((await ada.call(chatApi.list)).items).toMatchObject([{ id, lastMessage: null }]);
    expect((await bo.call(chatApi.list)).items).toEqual([]);
    expect(await relation(bo, ada)).toMatchObject({ conversationId: null });
  });
});

describe('each send', () => {
  it('lets a member who flirted reply only once the other has written', async () => {
    const flirter = await server.addMember({ plan: 'week' });
    const recipient = await server.addMember({ plan: 'week' });
    await flirt(flirter, recipient);
    const { id } = await open(recipient, flirter);
    const socket = await connect(server, flirter);
    expect(await socket.say(id, 'Too soon')).toMatchObject({ code: 'forbidden' });

    await (await connect(server, recipient)).say(id, 'Hello');

    expect(await socket.say(id, 'Hello back')).toMatchObject({ type: 'message.ack' });
  });

  it('lets a free member read and mark as read, but not write or type', async () => {
    const { bo, id, adaSocket, boSocket } = await chattingPair(server, {}, { plan: undefined });
    await adaSocket.say(id, 'Hello');
    boSocket.send({ type: 'read', conversationId: id });
    await adaSocket.next('read');

    expect(await boSocket.say(id, 'Hi', 'free')).toMatchObject({
      code: 'forbidden',
      clientId: 'free',
    });
    boSocket.send({ type: 'typing', conversationId: id });
    expect(await boSocket.next('error')).toMatchObject({ code: 'forbidden' });
    expect(await bodiesOf(bo, id)).toEqual(['Hello']);
    expect(await bo.call(chatApi.get, { params: { id } })).toMatchObject({ chat: 'vip_required' });
  });

  it('closes at the instant that VIP ends, on a socket that is already open', async () => {
    const vipUntil = new Date(server.clock.now().getTime() + 1000);
    const { id, adaSocket } = await chattingPair(server, { vipUntil });
    server.clock.advance(999);
    expect(await adaSocket.say(id, 'In time')).toMatchObject({ type: 'message.ack' });
    server.clock.advance(1);
    expect(await adaSocket.say(id, 'Too late')).toMatchObject({ code: 'forbidden' });
  });

  it('is forbidden once the match is undone, while reading goes on', async () => {
    const { ada, bo, id, adaSocket } = await chattingPair(server);
    await adaSocket.say(id, 'Hello');
    await undo(bo);
    expect(await adaSocket.say(id, 'Still there?')).toMatchObject({ code: 'forbidden' });
    expect(await bodiesOf(ada, id)).toEqual(['Hello']);
  });

  it.each([
    ['a block', block],
    ['an unmatch', unmatch],
  ])('is unavailable to both after %s, and so is reading', async (_name, part) => {
    const { ada, bo, id, adaSocket, boSocket } = await chattingPair(server);
    await adaSocket.say(id, 'Hello');
    await part(bo, ada);

    for (const [member, socket] of [
      [ada, adaSocket],
      [bo, boSocket],
    ] as const) {
      expect(await socket.say(id, 'Anyone?')).toMatchObject({ code: 'unavailable' });
      expect(await member.refusal(chatApi.messages, { params: { id } })).toMatchObject({
        status: 404,
      });
      expect((await member.call(chatApi.list)).items).toEqual([]);
      expect(await member.call(chatApi.unread)).toEqual({ count: 0 });
    }
  });

  it.each([
    ['deleted', 'Deleted member'],
    ['suspended', 'Unavailable member'],
  ] as const)('is unavailable to a %s member, whose messages stay', async (status, displayName) => {
    const { ada, bo, id, adaSocket, boSocket } = await chattingPair(server, {}, { online: true });
    await boSocket.say(id, 'Goodbye');
    await setStatus(bo, status);

    expect(await adaSocket.say(id, 'Wait')).toMatchObject({ code: 'unavailable' });
    expect(await bodiesOf(ada, id)).toEqual(['Goodbye']);
    const member = { displayName, photo: null, online: false };
    expect((await ada.call(chatApi.list)).items).toMatchObject([{ member }]);
    expect(await ada.call(chatApi.get, { params: { id } })).toMatchObject({
      member,
      chat: 'closed',
    });
  });
});

it('answers an outsider as if the conversation did not exist, and lets nothing of theirs in', async () => {
  const { ada, id, adaSocket, boSocket } = await chattingPair(server);
  await boSocket.say(id, 'Private');
  const outsider = await server.addMember({ plan: 'month' });
  const socket = await connect(server, outsider);

  for (const route of [chatApi.get, chatApi.messages]) {
    const unknown = await outsider.refusal(route, { params: { id: randomUUID() } });
    expect(await outsider.refusal(route, { params: { id } })).toEqual(unknown);
  }
  for (const type of ['typing', 'read', 'message.send']) {
    socket.send({ type, conversationId: id, clientId: type, body: 'Hello' });
    expect(await socket.next('error')).toMatchObject({ code: 'unavailable' });
  }

  for (const insider of [adaSocket, boSocket]) {
    await insider.settle();
    expect([...insider.all('typing'), ...insider.all('read')]).toEqual([]);
  }
  expect(await bodiesOf(ada, id)).toEqual(['Private']);
});

import { randomUUID } from 'node:crypto';
import { likesApi } from '@td/core/api/likes';
import { describe, expect, test } from 'vitest';
import { block, like, pass, storedMatches, undo, unmatch } from '../../../test/likes';
import { setUpServer } from '../../../test/setup';
import { connect } from '../../../test/socket';
import { swipeRelation } from './relation';

const server = setUpServer();
const MINUTE = 60_000;

const relation = (viewer: { id: string }, member: { id: string }) =>
  swipeRelation(server.db, viewer.id, member.id);
const addVip = () => server.addMember({ plan: 'week' });

describe('a swipe', () => {
  test('that returns a like makes a match, and tells the member who liked first', async () => {
    const [ash, bo] = [await server.addMember(), await server.addMember()];
    expect(await like(bo, ash)).toEqual({ matched: false });
    expect(server.eventsFor(ash.id)).toEqual([{ type: 'like.new' }]);

    expect(await like(ash, bo)).toEqual({ matched: true });
    expect(server.eventsFor(bo.id)).toContainEqual({ type: 'match.new', memberId: ash.id });
    expect(await relation(bo, ash)).toEqual({ swipe: 'like', matched: true });
  });

  test("and its undo reach the member's own devices, and nobody else", async () => {
    const [ash, bo] = [await addVip(), await server.addMember()];
    const phone = await connect(server, ash);

    await pass(ash, bo);
    await undo(ash);

    expect(await phone.next('swipe.made')).toMatchObject({ memberId: bo.id, decision: 'pass' });
    expect(await phone.next('swipe.undone')).toMatchObject({ memberId: bo.id });
    expect(server.eventsFor(bo.id)).toEqual([]);
  });

  test('changes nothing when it is repeated', async () => {
    const [ash, bo] = [await server.addMember(), await server.addMember()];
    await like(bo, ash);
    await like(ash, bo);
    const heard = [server.eventsFor(ash.id), server.eventsFor(bo.id)];

    expect(await like(ash, bo)).toEqual({ matched: true });
    expect(await server.db.selectFrom('swipes').select('id').execute()).toHaveLength(2);
    expect([server.eventsFor(ash.id), server.eventsFor(bo.id)]).toEqual(heard);
  });

  test('can turn a pass into a like, but not a like into a pass', async () => {
    const [ash, bo] = [await server.addMember(), await server.addMember()];
    await pass(ash, bo);
    expect(server.eventsFor(bo.id)).toEqual([]);
    await like(ash, bo);

    const body = { toUser: bo.id, decision: 'pass' };
    expect(await ash.refusal(likesApi.swipe, { body })).toMatchObject({ code: 'conflict' });
    expect(await relation(ash, bo)).toEqual({ swipe: 'like', matched: false });
  });

  test('on anyone hidden, or on oneself, is answered as for an unknown id', async () => {
    const ash = await server.addMember();
    const blocker = await server.addMember();
    await block(blocker, ash);
    const hidden = [
      ash,
      blocker,
      await server.addMember({ status: 'suspended' }),
      await server.addMember({ interestedIn: ['man'] }),
      await server.addMember({ plan: 'week', isPrivate: true }),
      await server.addMember({ onboarded: false }),
    ];
    const refusal = (toUser: string) =>
      ash.refusal(likesApi.swipe, { body: { toUser, decision: 'like' } });

    const unknown = await refusal(randomUUID());
    expect(unknown).toMatchObject({ status: 404, code: 'unavailable' });
    for (const { id } of hidden) expect(await refusal(id)).toEqual(unknown);
  });
});

describe('undo', () => {
  test('is refused to a free member, whose swipe stays', async () => {
    const [ash, bo] = [await server.addMember(), await server.addMember()];
    await pass(ash, bo);
    expect(await ash.refusal(likesApi.undo)).toMatchObject({ status: 403, code: 'vip_required' });
    expect(await relation(ash, bo)).toMatchObject({ swipe: 'pass' });
  });

  test('walks back while the next swipe is at most 10 minutes old', async () => {
    const [ash, bo, cam, dee] = await Promise.all([addVip(), addVip(), addVip(), addVip()]);
    await pass(ash, bo);
    server.clock.advance(1);
    await like(ash, cam);
    await pass(ash, dee);
    server.clock.advance(10 * MINUTE);

    expect(await undo(ash)).toMatchObject({ member: { id: dee.id } });
    expect(await undo(ash)).toMatchObject({ member: { id: cam.id } });
    expect(await ash.refusal(likesApi.undo)).toMatchObject({ code: 'nothing_to_undo' });
    expect(await relation(ash, bo)).toMatchObject({ swipe: 'pass' });
  });

  test('of a like brings back the pass that it replaced', async () => {
    const [ash, bo] = [await addVip(), await server.addMember()];
    await pass(ash, bo);
    await like(ash, bo);
    await undo(ash);
    expect(await relation(ash, bo)).toMatchObject({ swipe: 'pass' });
    await undo(ash);
    expect(await relation(ash, bo)).toMatchObject({ swipe: null });
  });

  test('ends the match that the like made, and liking again revives that match', async () => {
    const [ash, bo] = [await addVip(), await server.addMember()];
    await like(bo, ash);
    await like(ash, bo);
    const [match] = await storedMatches(server);

    await undo(ash);
    expect(await storedMatches(server)).toEqual([{ ...match, active: false }]);
    expect(await relation(bo, ash)).toEqual({ swipe: 'like', matched: false });
    expect(await like(ash, bo)).toEqual({ matched: true });
    expect(await storedMatches(server)).toEqual([match]);
  });

  test('gives no card of a member who has since blocked me', async () => {
    const [ash, bo] = [await addVip(), await server.addMember()];
    await like(ash, bo);
    await block(bo, ash);
    expect(await undo(ash)).toEqual({ member: null });
  });
});

describe('unmatch', () => {
  test('hides the two from each other, and undo does not bring them back', async () => {
    const [ash, bo] = [await addVip(), await addVip()];
    await like(bo, ash);
    await like(ash, bo);
    await unmatch(ash, bo);

    expect(await undo(ash)).toEqual({ member: null });
    for (const [from, to] of [[ash, bo] as const, [bo, ash] as const]) {
      const body = { toUser: to.id, decision: 'like' };
      expect(await from.refusal(likesApi.swipe, { body })).toMatchObject({ code: 'unavailable' });
    }
    expect(await storedMatches(server)).toMatchObject([{ active: false, unmatched: true }]);
  });

  test('needs a match, and leaves a like alone', async () => {
    const [ash, bo] = [await server.addMember(), await server.addMember()];
    await like(bo, ash);
    const params = { memberId: bo.id };
    expect(await ash.refusal(likesApi.unmatch, { params })).toMatchObject({ code: 'unavailable' });
    expect(await like(ash, bo)).toEqual({ matched: true });
  });
});

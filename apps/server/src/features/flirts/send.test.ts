import { randomUUID } from 'node:crypto';
import { flirtsApi } from '@td/core/api/flirts';
import { describe, expect, test } from 'vitest';
import { flirt, refusedFlirt, spendFlirts } from '../../../test/flirts';
import { setUpServer } from '../../../test/setup';
import { orderedPair } from '../../platform/database/locks';
import { flirtRelation } from './relation';

const HOUR = 3_600_000;
const DAY = 24 * HOUR;
const UNSPENT = { limit: 3, remaining: 3, nextFreeAt: null };

const server = setUpServer();
const after = (ms: number) => new Date(server.clock.now().getTime() + ms).toISOString();
const pair = () => Promise.all([server.addMember(), server.addMember()]);

describe('a flirt', () => {
  test('is a wink unless chosen, spends one, tells both members and is not a like', async () => {
    const [sam, wren] = await pair();
    expect(await flirt(sam, wren)).toEqual({ quota: { ...UNSPENT, remaining: 2 } });

    expect(server.eventsFor(wren.id)).toEqual([{ type: 'flirt.new', memberId: sam.id }]);
    expect(server.eventsFor(sam.id)).toEqual([{ type: 'stale', topics: ['flirts'] }]);
    expect(await server.db.selectFrom('swipes').selectAll().execute()).toEqual([]);
    expect(await flirtRelation(server.db, wren.id, sam.id, server.clock.now())).toEqual({
      flirtedMe: { kind: 'wink', at: after(0) },
      flirtAgainAt: null,
    });
    expect(await flirtRelation(server.db, sam.id, wren.id, server.clock.now())).toEqual({
      flirtedMe: null,
      flirtAgainAt: after(DAY),
    });
  });

  test('goes to one member once in 24 hours, on an unlimited plan too', async () => {
    const [sam, wren] = [await server.addMember({ plan: 'quarter' }), await server.addMember()];
    await flirt(sam, wren);
    const againAt = after(DAY);
    server.clock.advance(DAY - 1);
    expect(await refusedFlirt(sam, wren)).toMatchObject({ code: 'flirt_repeat', retryAt: againAt });
    expect(await sam.call(flirtsApi.recent)).toEqual({ items: [{ memberId: wren.id, againAt }] });

    server.clock.advance(1);
    expect(await sam.call(flirtsApi.recent)).toEqual({ items: [] });
    expect(await flirt(sam, wren)).toEqual({
      quota: { limit: null, remaining: null, nextFreeAt: null },
    });
  });

  test('that is retried with its client id is sent once, even as the last of the quota', async () => {
    const [sam, wren] = await pair();
    await spendFlirts(server, sam, 2);
    const body = { toUser: wren.id, kind: 'rose', clientId: randomUUID() } as const;
    const first = await sam.call(flirtsApi.send, { body });

    expect(await sam.call(flirtsApi.send, { body })).toEqual(first);
    expect(server.eventsFor(wren.id)).toHaveLength(1);
    for (const change of [{ clientId: randomUUID() }, { clientId: undefined }, { kind: 'wave' }]) {
      const refusal = await sam.refusal(flirtsApi.send, { body: { ...body, ...change } });
      expect(refusal.code).toBe('flirt_repeat');
    }
  });

  test('from a private member shows them to its recipient', async () => {
    const sam = await server.addMember({ plan: 'week', isPrivate: true });
    const wren = await server.addMember();
    await flirt(sam, wren);
    expect((await flirt(wren, sam)).quota.remaining).toBe(2);
  });

  test('with bad input is refused', async () => {
    const [sam, wren] = await pair();
    const toUser = wren.id;
    for (const body of [{}, { toUser: 'x' }, { toUser, kind: 'kiss' }, { toUser, clientId: 1 }]) {
      expect(await sam.refusal(flirtsApi.send, { body })).toMatchObject({ status: 400 });
    }
    expect(await sam.call(flirtsApi.quota)).toEqual(UNSPENT);
  });

  test('to oneself or anyone unavailable is refused alike and costs nothing', async () => {
    const sam = await server.addMember();
    const [[blocked, blocker], [deleted, unmatched]] = [await pair(), await pair()];
    const createdAt = server.clock.now();
    const [userA, userB] = orderedPair(sam.id, unmatched.id);
    await server.db
      .insertInto('blocks')
      .values([
        { blocker: sam.id, blocked: blocked.id, createdAt },
        { blocker: blocker.id, blocked: sam.id, createdAt },
      ])
      .execute();
    await server.db
      .insertInto('matches')
      .values({ userA, userB, createdAt, active: false, unmatched: true })
      .execute();
    await server.db
      .updateTable('users')
      .set({ status: 'deleted' })
      .where('id', '=', deleted.id)
      .execute();
    const hidden = [
      await server.addMember({ plan: 'week', isPrivate: true }),
      await server.addMember({ interestedIn: ['trans_man'] }),
      await server.addMember({ status: 'suspended' }),
      await server.addMember({ onboarded: false }),
    ];

    const unknown = await refusedFlirt(sam, { id: randomUUID() });
    expect(unknown).toMatchObject({ status: 404, code: 'unavailable' });
    for (const member of [sam, blocked, blocker, deleted, unmatched, ...hidden]) {
      expect(await refusedFlirt(sam, member)).toEqual(unknown);
      expect(server.eventsFor(member.id)).toEqual([]);
    }
    expect(await sam.call(flirtsApi.quota)).toEqual(UNSPENT);
  });
});

describe('the quota', () => {
  test('refuses a fourth flirt, which succeeds once one frees up', async () => {
    const [sam, wren] = await pair();
    const freeAt = after(DAY);
    await spendFlirts(server, sam, 1);
    server.clock.advance(HOUR);
    await spendFlirts(server, sam, 2);

    const response = await sam.send(flirtsApi.send, { body: { toUser: wren.id } });
    expect(response.statusCode).toBe(429);
    expect(response.headers['retry-after']).toBe(String(23 * 3600));
    expect(response.json().error).toMatchObject({ code: 'flirt_quota', retryAt: freeAt });
    expect(await sam.call(flirtsApi.quota)).toEqual({ limit: 3, remaining: 0, nextFreeAt: freeAt });

    server.clock.set(freeAt);
    expect((await flirt(sam, wren)).quota).toMatchObject({ remaining: 0, nextFreeAt: after(HOUR) });
  });

  test('is 30 on the week plan', async () => {
    const sam = await server.addMember({ plan: 'week' });
    await spendFlirts(server, sam, 30);
    expect(await refusedFlirt(sam, await server.addMember())).toMatchObject({
      code: 'flirt_quota',
    });
  });

  test('has no limit on the month plan but 60 flirts a minute', async () => {
    const [sam, wren] = [await server.addMember({ plan: 'month' }), await server.addMember()];
    await spendFlirts(server, sam, 60);
    expect(await refusedFlirt(sam, wren)).toMatchObject({ code: 'rate_limited' });
    server.clock.advance(60_000);
    expect((await flirt(sam, wren)).quota.limit).toBeNull();
  });

  test('gives nothing back for a recipient who is blocked or has left', async () => {
    const [[sam], [blocked, gone]] = [await pair(), await pair()];
    await flirt(sam, blocked);
    await flirt(sam, gone);
    await server.db
      .insertInto('blocks')
      .values({ blocker: sam.id, blocked: blocked.id, createdAt: server.clock.now() })
      .execute();
    await server.db
      .updateTable('users')
      .set({ status: 'deleted' })
      .where('id', '=', gone.id)
      .execute();
    expect(await sam.call(flirtsApi.quota)).toMatchObject({ remaining: 1 });
  });
});

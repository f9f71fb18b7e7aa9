import { randomUUID } from 'node:crypto';
import { safetyApi } from '@td/core/api/safety';
import { describe, expect, it } from 'vitest';
import { addMessages } from '../../../test/chat';
import { like, storedMatches, unmatch } from '../../../test/likes';
import type { TestMember } from '../../../test/members';
import { setUpServer } from '../../../test/setup';
import { LISTS_CHANGED } from '../members/notices';

const server = setUpServer();

const block = (by: TestMember, { id }: { id: string }) =>
  by.call(safetyApi.block, { body: { userId: id } });
const unblock = (by: TestMember, { id }: { id: string }) =>
  by.call(safetyApi.unblock, { params: { userId: id } });
const blockedNames = async (by: TestMember) =>
  (await by.call(safetyApi.blocked)).items.map(({ displayName }) => displayName);
const pair = () => Promise.all([server.addMember(), server.addMember({ displayName: 'Bo' })]);

describe('a block', () => {
  it('hides the two from each other until it is lifted', async () => {
    const [ana, bo] = await pair();
    await block(ana, bo);
    await expect(like(ana, bo)).rejects.toThrow('unavailable');
    await expect(like(bo, ana)).rejects.toThrow('unavailable');

    await unblock(bo, ana);
    await expect(like(bo, ana)).rejects.toThrow('unavailable');
    await unblock(ana, bo);
    expect(await like(bo, ana)).toMatchObject({ matched: false });
  });

  it('ends the match and voids both likes, which lifting it does not bring back', async () => {
    const [ana, bo] = await pair();
    await like(ana, bo);
    await like(bo, ana);
    await block(ana, bo);
    await unblock(ana, bo);

    expect(await storedMatches(server)).toMatchObject([{ active: false, unmatched: false }]);
    expect(await like(ana, bo)).toMatchObject({ matched: false });
  });

  it('leaves no match behind when a like arrives at the same moment', async () => {
    for (let round = 0; round < 5; round++) {
      const [ana, bo] = await pair();
      await like(ana, bo);
      await Promise.all([block(ana, bo), like(bo, ana).catch(() => 'too late')]);
    }
    expect(await storedMatches(server)).not.toContainEqual(
      expect.objectContaining({ active: true }),
    );
    expect(
      await server.db.selectFrom('swipes').select('id').where('inForce', '=', true).execute(),
    ).toEqual([]);
  });

  it('can be repeated, and is refused for oneself', async () => {
    const [ana, bo] = await pair();
    await block(ana, bo);
    await block(ana, { id: bo.id.toUpperCase() });
    expect(await blockedNames(ana)).toEqual(['Bo']);
    expect(await ana.refusal(safetyApi.block, { body: { userId: ana.id } })).toMatchObject({
      code: 'invalid',
    });
  });

  it('refreshes the other phone only if the blocker was in its lists', async () => {
    const [ana, bo] = await pair();
    await block(ana, bo);
    await unblock(ana, bo);
    expect(server.eventsFor(bo.id)).toEqual([]);

    await addMessages(server, ana, bo, 'Hello');
    await block(ana, bo);
    await block(ana, bo);
    expect(server.eventsFor(bo.id)).toEqual([LISTS_CHANGED]);
  });
});

describe('the list of blocked members', () => {
  it('shows a hidden member exactly as it shows an id that never existed', async () => {
    const [ana, blocker] = await pair();
    await block(blocker, ana);
    const unmatched = await server.addMember();
    await like(ana, unmatched);
    await like(unmatched, ana);
    await unmatch(unmatched, ana);
    const targets = [
      { id: randomUUID() },
      blocker,
      unmatched,
      await server.addMember({ plan: 'week', isPrivate: true }),
      await server.addMember({ interestedIn: ['man'] }),
      await server.addMember({ status: 'suspended' }),
      await server.addMember({ onboarded: false }),
    ];

    for (const { id } of targets) {
      server.clock.advance(1000);
      const answer = await ana.send(safetyApi.block, { body: { userId: id } });
      expect([answer.statusCode, answer.body]).toEqual([204, '']);
      const [newest] = (await ana.call(safetyApi.blocked)).items;
      expect(newest).toEqual({
        userId: id,
        displayName: null,
        at: server.clock.now().toISOString(),
      });
    }
  });

  it('stops naming a member who blocks back or leaves', async () => {
    const [ana, bo] = await pair();
    await block(ana, bo);
    await block(bo, ana);
    expect(await blockedNames(ana)).toEqual([null]);
    await unblock(bo, ana);
    expect(await blockedNames(ana)).toEqual(['Bo']);
    await server.db
      .updateTable('users')
      .set({ status: 'deleted' })
      .where('id', '=', bo.id)
      .execute();
    expect(await blockedNames(ana)).toEqual([null]);
  });

  it('pages through blocks made at one instant, each exactly once', async () => {
    const ana = await server.addMember();
    const ids = Array.from({ length: 35 }, () => randomUUID());
    for (const id of ids) await block(ana, { id });

    const first = await ana.call(safetyApi.blocked);
    const second = await ana.call(safetyApi.blocked, { query: { cursor: first.nextCursor ?? '' } });
    expect([...first.items, ...second.items].map(({ userId }) => userId).sort()).toEqual(
      ids.sort(),
    );
    expect(second.nextCursor).toBeNull();
  });
});

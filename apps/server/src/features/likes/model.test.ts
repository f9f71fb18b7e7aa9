import { billingApi } from '@td/core/api/billing';
import { likesApi } from '@td/core/api/likes';
import { profilesApi } from '@td/core/api/profiles';
import type { Route } from '@td/core/api/route';
import { safetyApi } from '@td/core/api/safety';
import { LIKE_SEGMENTS } from '@td/core/rules/likes';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { likesOf } from '../../../test/likes';
import { createLikesModel } from '../../../test/likes-model';
import type { TestMember } from '../../../test/members';
import { setUpServer } from '../../../test/setup';

const server = setUpServer();
const SIZE = 3;
const MINUTE = 60_000;

const WEIGHTS = {
  like: 10,
  pass: 4,
  undo: 4,
  unmatch: 1,
  block: 1,
  unblock: 3,
  buy: 3,
  goPrivate: 1,
  changeInterests: 1,
  changeStatus: 1,
  waitMinutes: 1,
  waitAWeek: 1,
};
type Action = keyof typeof WEIGHTS;

const step = fc.record({
  action: fc.constantFrom(
    ...Object.entries(WEIGHTS).flatMap(([action, weight]) => Array(weight).fill(action as Action)),
  ),
  a: fc.nat(SIZE - 1),
  offset: fc.integer({ min: 1, max: SIZE - 1 }),
});

async function startWorld() {
  await server.reset();
  const people = await Promise.all(Array.from({ length: SIZE }, () => server.addMember()));
  const person = (index: number) => people[index] as TestMember;
  const model = createLikesModel(SIZE, () => server.clock.now().getTime());

  async function act(action: Action, a: number, b: number) {
    const otherId = person(b).id;
    const check = async (expected: string, route: Route, request = {}) => {
      const response = await person(a).send(route, request);
      expect(response.statusCode < 300 ? 'ok' : response.json().error.code).toBe(expected);
    };
    const state = model.member(a);
    // Whatever a suspended member was about to do, they are reinstated instead.
    switch (state.suspended ? 'changeStatus' : action) {
      case 'like':
      case 'pass': {
        const decision = action as 'like' | 'pass';
        const body = { toUser: otherId, decision };
        return check(model.swipe(a, b, decision), likesApi.swipe, { body });
      }
      case 'undo':
        return check(model.undo(a), likesApi.undo);
      case 'unmatch':
        return check(model.unmatch(a, b), likesApi.unmatch, { params: { memberId: otherId } });
      case 'block':
        return check(model.block(a, b), safetyApi.block, { body: { userId: otherId } });
      case 'unblock':
        return check(model.unblock(a, b), safetyApi.unblock, { params: { userId: otherId } });
      case 'buy':
        return check(model.buyWeek(a), billingApi.purchase, { body: { plan: 'week' } });
      case 'goPrivate':
        return check(model.goPrivate(a), profilesApi.update, { body: { isPrivate: true } });
      case 'changeInterests': {
        state.interested = !state.interested;
        const interestedIn = [state.interested ? 'woman' : 'man'];
        return check('ok', profilesApi.update, { body: { interestedIn } });
      }
      case 'changeStatus': {
        state.suspended = !state.suspended;
        const status = state.suspended ? 'suspended' : 'active';
        await server.db
          .updateTable('users')
          .set({ status })
          .where('id', '=', person(a).id)
          .execute();
        return;
      }
      case 'waitMinutes':
        return server.clock.advance(5 * MINUTE);
      case 'waitAWeek':
        return server.clock.advance(7 * 24 * 60 * MINUTE);
    }
  }

  async function expectCounts(a: number) {
    if (model.member(a).suspended) return;
    const sizes = LIKE_SEGMENTS.map((segment) => [segment, model.segment(a, segment).length]);
    expect((await person(a).call(likesApi.summary)).counts).toEqual(Object.fromEntries(sizes));
  }

  async function expectSegments(a: number) {
    if (model.member(a).suspended) return;
    for (const segment of LIKE_SEGMENTS) {
      const ids = model.segment(a, segment).map((b) => person(b).id);
      const locked = segment === 'liked_me' && !model.isVip(a);
      const { items, ...page } = await likesOf(person(a), segment);
      expect(page).toMatchObject({ count: ids.length, locked });
      expect(items.map(({ member }) => member.id).sort()).toEqual(locked ? [] : ids.sort());
    }
  }

  return { act, expectCounts, expectSegments };
}

test('after any sequence of actions, the segments and counts equal those of a simple model', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 15, maxLength: 40, size: 'max' }),
      async (steps) => {
        const world = await startWorld();
        for (const { action, a, offset } of steps) {
          const b = (a + offset) % SIZE;
          await world.act(action, a, b);
          await world.expectCounts(b);
        }
        for (let a = 0; a < SIZE; a++) await world.expectSegments(a);
      },
    ),
    { numRuns: Number(process.env.PROPERTY_RUNS ?? 12) },
  ));

import { billingApi } from '@td/core/api/billing';
import { likesApi } from '@td/core/api/likes';
import { profilesApi } from '@td/core/api/profiles';
import type { Plan, SubscriptionState } from '@td/core/rules/entitlement';
import { describe, expect, test } from 'vitest';
import { like, likesOf } from '../../../test/likes';
import type { TestMember } from '../../../test/members';
import { setUpServer } from '../../../test/setup';
import type { Member } from '../../platform/http/caller';
import { callerOf } from '../sessions/callers';
import { purchase } from './membership';
import { localPayments } from './provider';

const server = setUpServer();
const DAY = 24 * 60 * 60_000;
const NEVER_BOUGHT = { vip: false, plan: null, state: 'none', currentPeriodEnd: null };

const buy = (member: TestMember, plan: Plan) =>
  member.call(billingApi.purchase, { body: { plan } });
const isPrivate = async (member: TestMember) =>
  (await member.call(profilesApi.me)).profile?.isPrivate;

describe('a purchase', () => {
  test('gives the period that the plan offered, on every device', async () => {
    const ash = await server.addMember();
    server.clock.set('2027-01-31T23:30:00Z');
    expect((await ash.call(billingApi.plans)).items).toEqual([
      { plan: 'week', flirtLimit: 30, vipUntil: '2027-02-07T23:30:00.000Z' },
      { plan: 'month', flirtLimit: null, vipUntil: '2027-02-28T23:30:00.000Z' },
      { plan: 'quarter', flirtLimit: null, vipUntil: '2027-04-30T23:30:00.000Z' },
    ]);

    const bought = await buy(ash, 'month');
    expect(bought).toEqual({
      vip: true,
      plan: 'month',
      state: 'active',
      currentPeriodEnd: '2027-02-28T23:30:00.000Z',
    });
    expect(await ash.call(billingApi.restore)).toEqual(bought);
    expect(server.eventsFor(ash.id)).toMatchObject([{ topics: expect.arrayContaining(['me']) }]);
  });

  test('adds up with others made at the same instant', async () => {
    const ash = await server.addMember();
    await Promise.all([buy(ash, 'week'), buy(ash, 'week'), buy(ash, 'week')]);
    const currentPeriodEnd = new Date(server.clock.now().getTime() + 21 * DAY).toISOString();
    expect(await ash.call(billingApi.entitlement)).toMatchObject({ currentPeriodEnd });
  });

  test('changes nothing when it is declined, malformed or past the limit', async () => {
    const ash = await server.addMember();
    const caller = (await callerOf(server, ash.sessionId)) as Member;
    const payments = { ...localPayments, charge: async () => ({ approved: false as const }) };
    await expect(purchase(caller, { ...server, payments }, 'week')).rejects.toMatchObject({
      code: 'forbidden',
    });
    expect(await ash.refusal(billingApi.purchase, { body: { plan: 'year' } })).toMatchObject({
      code: 'invalid',
    });
    expect(await ash.call(billingApi.entitlement)).toEqual(NEVER_BOUGHT);
    expect(server.eventsFor(ash.id)).toEqual([]);

    const hoarder = await server.addMember({ plan: 'week', vipUntil: new Date('2200-01-01') });
    expect(await hoarder.refusal(billingApi.purchase, { body: { plan: 'week' } })).toMatchObject({
      code: 'conflict',
    });
  });

  test('carries private mode on while it is on, and does not bring it back', async () => {
    const ash = await server.addMember({ plan: 'week', isPrivate: true });
    await buy(ash, 'week');
    server.clock.advance(14 * DAY - 1);
    expect(await isPrivate(ash)).toBe(true);

    server.clock.advance(1);
    await buy(ash, 'week');
    expect(await isPrivate(ash)).toBe(false);
  });
});

describe('cancelling', () => {
  test('keeps VIP to the end of the period, and a purchase makes it active again', async () => {
    const ash = await server.addMember();
    const bought = await buy(ash, 'week');
    expect(await ash.call(billingApi.cancel)).toEqual({ ...bought, state: 'canceled_pending_end' });
    expect(await buy(ash, 'week')).toMatchObject({ state: 'active' });
  });

  test('without a membership changes nothing', async () => {
    expect(await (await server.addMember()).call(billingApi.cancel)).toEqual(NEVER_BOUGHT);
  });
});

describe('Liked me, undo and private mode', () => {
  async function addSubscriber(state: SubscriptionState) {
    const [ash, bo] = [await server.addMember({ plan: 'week' }), await server.addMember()];
    await server.db.updateTable('subscriptions').set({ state }).execute();
    await like(bo, ash);
    return ash;
  }

  async function openGates(member: TestMember) {
    const isOpen = ({ body }: { body: string }) => !body.includes('vip_required');
    return [
      (await member.call(billingApi.entitlement)).vip,
      (await likesOf(member, 'liked_me')).items.length > 0,
      isOpen(await member.send(likesApi.undo)),
      isOpen(await member.send(profilesApi.update, { body: { isPrivate: true } })),
      await isPrivate(member),
    ];
  }

  test.each(['active', 'past_due', 'canceled_pending_end'] as const)(
    'are open while %s, and close at the instant of expiry',
    async (state) => {
      const ash = await addSubscriber(state);
      server.clock.advance(7 * DAY - 1);
      expect(await openGates(ash)).toEqual(Array(5).fill(true));
      server.clock.advance(1);
      expect(await openGates(ash)).toEqual(Array(5).fill(false));
      expect(await ash.call(billingApi.entitlement)).toMatchObject({ state: 'expired' });
    },
  );

  test.each(['none', 'expired'] as const)(
    'are closed while %s, whatever the date',
    async (state) => {
      expect(await openGates(await addSubscriber(state))).toEqual(Array(5).fill(false));
    },
  );
});

import { flirtsApi } from '@td/core/api/flirts';
import { PLANS, type Plan } from '@td/core/rules/entitlement';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addMembers } from '../../../test/flirts';
import { setUpServer } from '../../../test/setup';

const HOUR = 3_600_000;
const DAY = 24 * HOUR;
const RECIPIENTS = 34;

const server = setUpServer();
const now = () => server.clock.now().getTime();
const iso = (time: number) => new Date(time).toISOString();

/** Keeps every flirt and counts them afresh for each question. */
class Model {
  sent: { to: string; at: number }[] = [];
  vip: { plan: Plan; until: number } | undefined;

  limit(time: number) {
    if (!this.vip || time >= this.vip.until) return 3;
    return this.vip.plan === 'week' ? 30 : Infinity;
  }
  counting(time: number) {
    return this.sent.filter(({ at }) => time - at < DAY);
  }
  verdict(to: string | undefined, time: number) {
    if (this.counting(time).some((flirt) => flirt.to === to)) return 'flirt_repeat';
    return this.counting(time).length >= this.limit(time) ? 'flirt_quota' : 'sent';
  }
  firstChance(to: string | undefined) {
    const lapses = this.counting(now()).map(({ at }) => at + DAY);
    return Math.min(...lapses.filter((time) => this.verdict(to, time) === 'sent'));
  }
  quota() {
    const limit = this.limit(now());
    if (limit === Infinity) return { limit: null, remaining: null, nextFreeAt: null };
    const remaining = Math.max(0, limit - this.counting(now()).length);
    return { limit, remaining, nextFreeAt: remaining ? null : iso(this.firstChance(undefined)) };
  }
}

const duration = fc.oneof(
  fc.integer({ min: 0, max: 26 * HOUR }),
  fc.integer({ min: 1, max: 24 }).map((hours) => hours * HOUR),
);
const step = fc.record({
  wait: duration,
  purchase: fc.option(fc.record({ plan: fc.constantFrom('week', ...PLANS), lasts: duration })),
  first: fc.nat(RECIPIENTS - 1),
  flirts: fc.constantFrom(1, 2, 4, 32),
  gap: fc.constantFrom(0, 1, 60_000),
});

test('over any times, plans and recipients the server agrees with a simple model', async () => {
  const recipients = (await addMembers(server, RECIPIENTS)).map(({ id }) => id);
  const met = new Set<string>();

  const property = fc.asyncProperty(
    fc.array(step, { minLength: 3, maxLength: 5 }),
    async (steps) => {
      const member = await server.addMember();
      const model = new Model();

      async function attempt(toUser: string) {
        const verdict = model.verdict(toUser, now());
        met.add(`${verdict} ${model.limit(now())}`);
        const answer = (await member.send(flirtsApi.send, { body: { toUser } })).json();
        if (verdict === 'sent') {
          model.sent.push({ to: toUser, at: now() });
          expect(answer).toEqual({ quota: model.quota() });
        } else {
          expect(answer.error).toMatchObject({
            code: verdict,
            retryAt: iso(model.firstChance(toUser)),
          });
        }
        return answer.error?.retryAt;
      }

      for (const { wait, purchase, first, flirts, gap } of steps) {
        // A minute more keeps the limit on flirts a minute out of this test.
        server.clock.advance(wait + 60_000);
        if (purchase) {
          model.vip = { plan: purchase.plan, until: now() + purchase.lasts };
          const period = { plan: purchase.plan, currentPeriodEnd: new Date(model.vip.until) };
          await server.db
            .insertInto('subscriptions')
            .values({
              userId: member.id,
              state: 'active',
              providerCustomerId: member.id,
              ...period,
            })
            .onConflict((conflict) => conflict.column('userId').doUpdateSet(period))
            .execute();
        }
        expect(await member.call(flirtsApi.quota)).toEqual(model.quota());

        for (const toUser of [...recipients, ...recipients].slice(first, first + flirts)) {
          server.clock.advance(gap);
          const retryAt = await attempt(toUser);
          if (!retryAt) continue;
          server.clock.set(Date.parse(retryAt) - 1);
          expect(await attempt(toUser)).toBe(retryAt);
          server.clock.set(retryAt);
          expect(await attempt(toUser)).toBeUndefined();
          break;
        }
      }
    },
  );
  await fc.assert(property, { numRuns: 15 });

  expect([...met]).toEqual(
    expect.arrayContaining(['flirt_quota 3', 'flirt_quota 30', 'flirt_repeat 3', 'sent Infinity']),
  );
});

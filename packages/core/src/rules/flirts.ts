import { millisecondsInDay } from 'date-fns/constants';
import type { Entitlement, Plan } from './entitlement';

export const FLIRT_KINDS = ['wink', 'wave', 'rose', 'coffee'] as const;
export type FlirtKind = (typeof FLIRT_KINDS)[number];

export const FLIRT_WINDOW_MS = millisecondsInDay;

/** Flirts per rolling window. Null is unlimited. */
export const FLIRT_LIMITS = {
  free: 3,
  week: 30,
  month: null,
  quarter: null,
} as const satisfies Record<Plan | 'free', number | null>;

/** No verdict depends on more than this many of a member's newest flirts. */
export const FLIRTS_THAT_DECIDE = FLIRT_LIMITS.week;

export interface Quota {
  limit: number | null;
  remaining: number | null;
  /** Set only at the limit. */
  nextFreeAt: string | null;
}

export interface FlirtSender {
  entitlement: Entitlement;
  /** When their flirts were sent, newest first. */
  sentAt: readonly Date[];
}

export interface FlirtRefusal {
  code: 'flirt_quota' | 'flirt_repeat';
  retryAt: Date;
}

/** When a flirt stops counting, against the quota and against its recipient. */
export function flirtLapsesAt(sentAt: Date): Date {
  return new Date(sentAt.getTime() + FLIRT_WINDOW_MS);
}

/** A flirt that was sent after this moment still counts. */
export function flirtsCountAfter(now: Date): Date {
  return new Date(now.getTime() - FLIRT_WINDOW_MS);
}

/** The limit at this moment or a later one, by which VIP may have ended. */
function flirtLimitAt(entitlement: Entitlement, moment: Date): number | null {
  const { vip, plan, currentPeriodEnd } = entitlement;
  const isPaid = vip && plan && currentPeriodEnd && moment < new Date(currentPeriodEnd);
  return FLIRT_LIMITS[isPaid ? plan : 'free'];
}

function firstRoomFrom({ entitlement, sentAt }: FlirtSender, moment: Date): Date {
  const limit = flirtLimitAt(entitlement, moment);
  const inTheWay = limit === null ? undefined : sentAt[limit - 1];
  if (!inTheWay || flirtLapsesAt(inTheWay) <= moment) return moment;
  // VIP may end before that flirt lapses, and then the lower limit decides.
  return firstRoomFrom({ entitlement, sentAt }, flirtLapsesAt(inTheWay));
}

export function quotaAt(sender: FlirtSender, now: Date): Quota {
  const limit = flirtLimitAt(sender.entitlement, now);
  if (limit === null) return { limit, remaining: null, nextFreeAt: null };
  const used = sender.sentAt.filter((time) => flirtLapsesAt(time) > now).length;
  const remaining = Math.max(0, limit - used);
  const nextFreeAt = remaining > 0 ? null : firstRoomFrom(sender, now).toISOString();
  return { limit, remaining, nextFreeAt };
}

/** Why a flirt cannot be sent now, with the first moment at which it really can. */
export function flirtRefusal(
  sender: FlirtSender,
  lastToRecipient: Date | undefined,
  now: Date,
): FlirtRefusal | undefined {
  const againAt = lastToRecipient && flirtLapsesAt(lastToRecipient);
  if (againAt && againAt > now) {
    return { code: 'flirt_repeat', retryAt: firstRoomFrom(sender, againAt) };
  }
  const retryAt = firstRoomFrom(sender, now);
  return retryAt > now ? { code: 'flirt_quota', retryAt } : undefined;
}

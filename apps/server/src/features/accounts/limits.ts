import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import ipaddr from 'ipaddr.js';
import type { Limit, SharedLimits } from '../../platform/limits';

export const SIGN_UPS: Limit = {
  name: 'sign-ups',
  max: 30,
  windowMs: millisecondsInHour,
  description: '30 sign-ups an hour from one network',
};

/** Counted for each network, so that a stranger cannot lock the owner out. */
export const FAILED_LOGINS_PER_EMAIL: Limit = {
  name: 'failed-logins-per-email',
  max: 10,
  windowMs: 15 * millisecondsInMinute,
  description: '10 failed sign-ins in 15 minutes for one address',
};

export const FAILED_LOGINS: Limit = {
  name: 'failed-logins',
  max: 100,
  windowMs: 15 * millisecondsInMinute,
  description: '100 failed sign-ins in 15 minutes from one network',
};

export const MAILS: Limit = {
  name: 'mails',
  max: 3,
  windowMs: millisecondsInHour,
  description: '3 emails an hour to one address',
};

/** A reset mails any address, so without this one caller could mail the whole world. */
export const RESETS: Limit = {
  name: 'resets',
  max: 200,
  windowMs: millisecondsInHour,
  description: '200 password resets an hour from one network',
};

const IPV6_NETWORK_BYTES = 8;

/** What the limits count a caller as. One IPv6 subscriber has a whole /64 to choose from. */
export function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, IPV6_NETWORK_BYTES).join('.');
}

export type Use = [limit: Limit, subject: string];

export async function refundAll(limits: SharedLimits, uses: readonly Use[]): Promise<void> {
  for (const use of uses) await limits.refund(...use);
}

/** Counts every use or, when one is past its limit, none. */
export async function spendAll(limits: SharedLimits, uses: readonly Use[]): Promise<void> {
  for (const [index, use] of uses.entries()) {
    try {
      await limits.spend(...use);
    } catch (error) {
      await refundAll(limits, uses.slice(0, index + 1));
      throw error;
    }
  }
}

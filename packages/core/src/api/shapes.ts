import { z } from 'zod';
import { PLANS, SUBSCRIPTION_STATES } from '../rules/entitlement';
import { IDENTITIES } from '../rules/identity';
import { DISTANCE_BANDS } from '../rules/place';

export const PAGE_SIZE = 30;

/** Lower-cased, so that two spellings of one id compare as equal. */
export const id = z.guid('Not an id.').toLowerCase();
/** ISO 8601 has a year 0, but the database does not. */
export const instant = z.iso.datetime().refine((time) => !time.startsWith('0000'), 'Not a time.');
export const identity = z.enum(IDENTITIES);

export const pageQuery = z.object({ cursor: z.string().max(1024).optional() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const photo = z.object({ key: z.string(), url: z.string(), thumbUrl: z.string() });
export type Photo = z.output<typeof photo>;

/** All that a list shows of another member. It holds no position, date or time. */
export const card = z.object({
  id,
  displayName: z.string(),
  age: z.int(),
  genderIdentity: identity,
  identityLabel: z.string().nullable(),
  pronouns: z.string().nullable(),
  distanceBand: z.enum(DISTANCE_BANDS),
  online: z.boolean(),
  photo: photo.nullable(),
});
export type Card = z.output<typeof card>;

export const entitlement = z.object({
  vip: z.boolean(),
  plan: z.enum(PLANS).nullable(),
  state: z.enum(SUBSCRIPTION_STATES),
  currentPeriodEnd: instant.nullable(),
});

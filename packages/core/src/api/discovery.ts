import { z } from 'zod';
import { CHAT_RIGHTS } from '../rules/chat';
import { FLIRT_KINDS } from '../rules/flirts';
import { DECISIONS } from '../rules/likes';
import { filterAge, filterDistanceKm, identityChoices } from './profiles';
import { defineRoute } from './route';
import { card, id, identity, instant, pageOf, pageQuery, photo } from './shapes';

/** Saved filters fill what is left out. */
const filterQuery = z.object({
  ageMin: z.coerce.number<number>().pipe(filterAge).optional(),
  ageMax: z.coerce.number<number>().pipe(filterAge).optional(),
  km: z.coerce.number<number>().pipe(filterDistanceKm).optional(),
  identity: z
    .string()
    .describe('Identities, separated by commas')
    .transform((list): unknown => list.split(','))
    .pipe(identityChoices)
    .optional(),
});
export type FilterQuery = z.output<typeof filterQuery>;

/** With `capped`, there are more members than `count`. */
const memberCount = z.object({ count: z.int(), capped: z.boolean() });
export type MemberCount = z.output<typeof memberCount>;

/** The wider filters, and all the members that they give. Identities never change. */
const widening = memberCount.extend({
  change: z.enum(['distance', 'age', 'both']),
  ageMin: z.int(),
  ageMax: z.int(),
  km: z.int(),
});
export type Widening = z.output<typeof widening>;

/** What the viewer has to do with a member. It never tells of a like that is not returned. */
const relation = z.object({
  swipe: z.enum(DECISIONS).nullable(),
  matched: z.boolean(),
  flirtedMe: z.object({ kind: z.enum(FLIRT_KINDS), at: instant }).nullable(),
  /** Null when the viewer may flirt with this member now, quota allowing. */
  flirtAgainAt: instant.nullable(),
  chat: z.enum(CHAT_RIGHTS),
  conversationId: id.nullable(),
});
export type Relation = z.output<typeof relation>;

const memberProfile = card.extend({
  about: z.string(),
  interestedIn: z.array(identity),
  photos: z.array(photo),
  relation,
});
export type MemberProfile = z.output<typeof memberProfile>;

export const discoveryApi = {
  members: defineRoute({
    method: 'GET',
    path: '/members',
    summary: 'Members who match the filters and are not yet swiped, nearest first',
    query: filterQuery.extend(pageQuery.shape),
    response: pageOf(card),
  }),
  count: defineRoute({
    method: 'GET',
    path: '/members/count',
    summary: 'How many members the filters give, up to 100',
    query: filterQuery,
    response: memberCount,
  }),
  widen: defineRoute({
    method: 'GET',
    path: '/members/widen',
    summary: 'The smallest change of distance, or else of age, that gives more members',
    query: filterQuery,
    response: z.object({ widening: widening.nullable() }),
  }),
  online: defineRoute({
    method: 'GET',
    path: '/online',
    summary: 'Members who were active in the last 5 minutes, nearest first',
    query: pageQuery,
    response: pageOf(card),
  }),
  member: defineRoute({
    method: 'GET',
    path: '/members/:id',
    summary: "A member's profile",
    params: z.object({ id }),
    response: memberProfile,
  }),
};

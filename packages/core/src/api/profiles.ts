import { z } from 'zod';
import { AGE_FILTER, DISTANCE_FILTER_KM } from '../rules/filters';
import { IDENTITIES } from '../rules/identity';
import { PHOTO_STATUSES } from '../rules/photos';
import { memberText, TEXT_LIMITS } from '../rules/text';
import { town } from './places';
import { defineRoute } from './route';
import { entitlement, id, identity, instant, photo } from './shapes';

export const ownPhoto = photo.extend({ order: z.int(), status: z.enum(PHOTO_STATUSES) });
export type OwnPhoto = z.output<typeof ownPhoto>;

const ownProfile = z.object({
  userId: id,
  birthdate: z.iso.date(),
  displayName: z.string().nullable(),
  genderIdentity: identity.nullable(),
  interestedIn: z.array(identity),
  about: z.string(),
  pronouns: z.string().nullable(),
  identityLabel: z.string().nullable(),
  photos: z.array(ownPhoto),
  completeness: z.int(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  /** Null when the position came from the phone. */
  town: town.nullable(),
  lastActiveAt: instant.nullable(),
  isPrivate: z.boolean(),
  filterAgeMin: z.int(),
  filterAgeMax: z.int(),
  filterDistanceKm: z.int(),
  /** Null while the filter follows `interestedIn`. */
  filterIdentities: z.array(identity).nullable(),
});
export type OwnProfile = z.output<typeof ownProfile>;

export const me = z.object({
  id,
  email: z.string().nullable(),
  role: z.enum(['member', 'moderator']),
  status: z.enum(['active', 'suspended']),
  suspensionReason: z.string().nullable(),
  onboarded: z.boolean(),
  profile: ownProfile.nullable(),
  entitlement,
});
export type Me = z.output<typeof me>;

export const identityChoices = z
  .array(identity)
  .min(1, 'Choose at least one.')
  .max(IDENTITIES.length)
  .overwrite((choices) => [...new Set(choices)]);

export const filterAge = z.int().min(AGE_FILTER.min).max(AGE_FILTER.max);
export const filterDistanceKm = z.int().min(DISTANCE_FILTER_KM.min).max(DISTANCE_FILTER_KM.max);

export const profileFields = z.object({
  displayName: memberText(TEXT_LIMITS.displayName),
  genderIdentity: identity,
  interestedIn: identityChoices,
  about: memberText(TEXT_LIMITS.about),
  pronouns: memberText(TEXT_LIMITS.pronouns).nullable(),
  identityLabel: memberText(TEXT_LIMITS.identityLabel).nullable(),
  filterAgeMin: filterAge,
  filterAgeMax: filterAge,
  filterDistanceKm,
  filterIdentities: identityChoices.nullable(),
  isPrivate: z.boolean(),
});

const profileChanges = profileFields.partial().strict();
export type ProfileChanges = z.output<typeof profileChanges>;

export const profilesApi = {
  me: defineRoute({
    method: 'GET',
    path: '/me',
    summary: 'The account, its profile and its entitlement',
    access: 'signedIn',
    response: me,
  }),
  update: defineRoute({
    method: 'PATCH',
    path: '/me/profile',
    summary: 'Change any of the profile, the saved filters and private mode',
    access: 'active',
    body: profileChanges,
    response: me,
  }),
  setLocation: defineRoute({
    method: 'PUT',
    path: '/me/location',
    summary: "Use the phone's position or a town",
    access: 'active',
    body: z.union(
      [
        z.strictObject({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) }),
        z.strictObject({ cityId: z.int32() }),
      ],
      'Give either lat (-90 to 90) and lng (-180 to 180), or cityId.',
    ),
    response: me,
  }),
  heartbeat: defineRoute({
    method: 'POST',
    path: '/me/heartbeat',
    summary: 'Mark the member as online',
  }),
};

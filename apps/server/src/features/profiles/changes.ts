import type { ProfileChanges } from '@td/core/api/profiles';
import type { Topic } from '@td/core/api/socket';
import { entitlementAt } from '@td/core/rules/entitlement';
import { cellOf, type Coordinates } from '@td/core/rules/place';
import { millisecondsInHour } from 'date-fns/constants';
import type { Database } from '../../platform/database/database';
import { requireVip, type Caller } from '../../platform/http/caller';
import type { Limit } from '../../platform/limits';
import type { Parts } from '../../platform/platform';
import { invalidField, Refusal } from '../../platform/refusal';
import { findTown } from '../places/towns';
import {
  findProfileForUpdate,
  holdSubscription,
  updateProfileRow,
  type ProfileRow,
  type ProfileUpdate,
} from './queries';
import { refreshSummary } from './summary';

const LOCATION_CHANGES: Limit = {
  name: 'location',
  max: 30,
  windowMs: millisecondsInHour,
  description: '30 location changes an hour',
};

/** Every list that shows a distance band. */
const LISTS: Topic[] = ['members', 'likes', 'flirts'];

const DECIDE_WHO_IS_SHOWN: (keyof ProfileChanges)[] = [
  'genderIdentity',
  'interestedIn',
  'filterAgeMin',
  'filterAgeMax',
  'filterDistanceKm',
  'filterIdentities',
];

/** Serialises every change to one member's profile and photos. */
export async function lockProfile(trx: Database, userId: string): Promise<ProfileRow> {
  const profile = await findProfileForUpdate(trx, userId);
  if (!profile) throw new Refusal('onboarding_required', 'Enter your date of birth first.');
  return profile;
}

async function endOfVip(caller: Caller, trx: Database, now: Date): Promise<Date | undefined> {
  const subscription = await holdSubscription(trx, caller.id);
  requireVip({ ...caller, entitlement: entitlementAt(subscription ?? null, now) });
  return subscription?.currentPeriodEnd;
}

export async function updateProfile(
  caller: Caller,
  { db, clock, events }: Parts<'db' | 'clock' | 'events'>,
  { isPrivate, ...fields }: ProfileChanges,
): Promise<void> {
  const columns: ProfileUpdate = { ...fields };
  if (fields.pronouns === '') columns.pronouns = null;
  if (fields.identityLabel === '') columns.identityLabel = null;

  await db.transaction().execute(async (trx) => {
    if (isPrivate !== undefined) {
      columns.privateUntil = isPrivate ? await endOfVip(caller, trx, clock.now()) : null;
    }
    const { filterAgeMin, filterAgeMax } = { ...(await lockProfile(trx, caller.id)), ...fields };
    if (filterAgeMin > filterAgeMax) {
      const field = 'filterAgeMin' in fields ? 'filterAgeMin' : 'filterAgeMax';
      throw invalidField(field, 'The lowest age cannot be above the highest.');
    }
    await updateProfileRow(trx, caller.id, columns);
    await refreshSummary(trx, caller.id);
  });

  const changesLists = DECIDE_WHO_IS_SHOWN.some((field) => field in fields);
  events.publish(caller.id, { type: 'stale', topics: changesLists ? ['me', 'members'] : ['me'] });
}

function locate(place: Coordinates | { cityId: number }): ProfileUpdate {
  if (!('cityId' in place)) return { ...cellOf(place), townId: null };
  const town = findTown(place.cityId);
  if (!town) throw invalidField('cityId', 'This town is not known. Try a nearby town.');
  return { latCell: town.latCell, lngCell: town.lngCell, townId: town.id };
}

export async function setLocation(
  caller: Caller,
  { db, limits, events }: Parts<'db' | 'limits' | 'events'>,
  place: Coordinates | { cityId: number },
): Promise<void> {
  const columns = locate(place);
  await limits.spend(LOCATION_CHANGES, caller.id);
  await db.transaction().execute(async (trx) => {
    await lockProfile(trx, caller.id);
    await updateProfileRow(trx, caller.id, columns);
    await refreshSummary(trx, caller.id);
  });
  events.publish(caller.id, { type: 'stale', topics: ['me', ...LISTS] });
}

import type { Subscription } from '@td/core/rules/entitlement';
import type { Selectable, Updateable } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database, Tables } from '../../platform/database/database';

export type ProfileRow = Selectable<Tables['profiles']>;
export type ProfileUpdate = Updateable<Tables['profiles']>;
export type PhotoRow = Pick<Tables['photos'], 'key' | 'status'>;

interface AccountRow {
  email: string | null;
  suspensionReason: string | null;
  lastActiveAt: Date | null;
  photos: PhotoRow[];
}

/** The profile's columns are all null until the birthdate is saved. */
type MeRow = AccountRow & (ProfileRow | { userId: null });

export function findMeRow(db: Database, userId: string): Promise<MeRow> {
  return db
    .selectFrom('users')
    .leftJoin('profiles', 'profiles.userId', 'users.id')
    .leftJoin('presence', 'presence.userId', 'users.id')
    .selectAll('profiles')
    .select(['email', 'suspensionReason', 'lastActiveAt'])
    .select((eb) =>
      jsonArrayFrom(
        eb
          .selectFrom('photos')
          .select(['key', 'status'])
          .whereRef('photos.userId', '=', 'users.id')
          .orderBy('position'),
      ).as('photos'),
    )
    .where('users.id', '=', userId)
    .$castTo<MeRow>()
    .executeTakeFirstOrThrow();
}

export function findProfileForUpdate(
  trx: Database,
  userId: string,
): Promise<ProfileRow | undefined> {
  return trx
    .selectFrom('profiles')
    .selectAll()
    .where('userId', '=', userId)
    .forUpdate()
    .executeTakeFirst();
}

/** Keeps a purchase from moving the period's end until the transaction ends. */
export function holdSubscription(trx: Database, userId: string): Promise<Subscription | undefined> {
  return trx
    .selectFrom('subscriptions')
    .select(['plan', 'state', 'currentPeriodEnd'])
    .where('userId', '=', userId)
    .forShare()
    .executeTakeFirst();
}

export async function updateProfileRow(
  trx: Database,
  userId: string,
  columns: ProfileUpdate,
): Promise<void> {
  // The id keeps the statement whole when nothing else changes.
  await trx
    .updateTable('profiles')
    .set({ ...columns, userId })
    .where('userId', '=', userId)
    .execute();
}

export async function markActive(db: Database, userId: string, now: Date): Promise<void> {
  await db
    .insertInto('presence')
    .values({ userId, lastActiveAt: now })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ lastActiveAt: now }))
    .execute();
}

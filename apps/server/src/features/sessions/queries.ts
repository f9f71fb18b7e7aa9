import type { Subscription } from '@td/core/rules/entitlement';
import type { CompiledQuery, Nullable, Selectable, SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../../platform/database/database';
import type { Member } from '../../platform/http/caller';

type UserColumns = Pick<Selectable<Tables['users']>, 'id' | 'role' | 'status'>;
type ProfileColumns = Omit<Member, keyof UserColumns | 'sessionId' | 'entitlement' | 'onboarded'>;
type CallerRow = UserColumns & Nullable<Subscription & ProfileColumns & { onboarded: boolean }>;

function selectCaller(
  db: Database,
  sessionId: string,
): Pick<SelectQueryBuilder<Tables, never, CallerRow>, 'compile' | 'execute'> {
  return db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('profiles', 'profiles.userId', 'users.id')
    .leftJoin('subscriptions', 'subscriptions.userId', 'users.id')
    .select(['users.id', 'role', 'status', 'plan', 'state', 'currentPeriodEnd', 'onboarded'])
    .select(['genderIdentity', 'interestedIn', 'latCell', 'lngCell'])
    .select(['filterAgeMin', 'filterAgeMax', 'filterDistanceKm', 'filterIdentities'])
    .where('sessions.id', '=', sessionId);
}

/** Kept, since every request and frame asks it, and building it took 7% of a busy server's time. */
let callerQuery: CompiledQuery | undefined;

export async function findCallerRow(
  db: Database,
  sessionId: string,
): Promise<CallerRow | undefined> {
  callerQuery ??= selectCaller(db, sessionId).compile();
  const { rows } = await db.executeQuery<CallerRow>({ ...callerQuery, parameters: [sessionId] });
  return rows[0];
}

export async function insertSession(
  db: Database,
  userId: string,
  tokenHash: string,
  now: Date,
): Promise<string> {
  const { sessionId } = await db
    .with('session', (query) =>
      query
        .insertInto('sessions')
        .values({ userId, createdAt: now, refreshedAt: now })
        .returning('id'),
    )
    .insertInto('refreshTokens')
    .values((eb) => ({ hash: tokenHash, sessionId: eb.selectFrom('session').select('id') }))
    .returning('sessionId')
    .executeTakeFirstOrThrow();
  return sessionId;
}

export interface HeldToken {
  sessionId: string;
  userId: string;
  refreshedAt: Date;
  usedAt: Date | null;
}

export function findToken(db: Database, hash: string): Promise<HeldToken | undefined> {
  return db
    .selectFrom('refreshTokens')
    .innerJoin('sessions', 'sessions.id', 'refreshTokens.sessionId')
    .select(['sessionId', 'userId', 'refreshedAt', 'usedAt'])
    .where('hash', '=', hash)
    .executeTakeFirst();
}

/** False when the sign-in ended meanwhile. */
export function replaceToken(
  db: Database,
  sessionId: string,
  hashes: { used: string; next: string },
  now: Date,
): Promise<boolean> {
  return db.transaction().execute(async (trx) => {
    const session = await trx
      .updateTable('sessions')
      .set({ refreshedAt: now })
      .where('id', '=', sessionId)
      .returning('id')
      .executeTakeFirst();
    if (!session) return false;
    await trx
      .updateTable('refreshTokens')
      .set({ usedAt: now })
      .where('hash', '=', hashes.used)
      .where('usedAt', 'is', null)
      .execute();
    await trx
      .insertInto('refreshTokens')
      .values({ hash: hashes.next, sessionId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return true;
  });
}

export async function deleteSession(db: Database, sessionId: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

/** Ends every sign-in of an account. Publish `access.changed` after the commit. */
export async function deleteSessionsOf(db: Database, userId: string): Promise<void> {
  await db.deleteFrom('sessions').where('userId', '=', userId).execute();
}

export async function deleteIdleSince(db: Database, cutoff: Date): Promise<void> {
  await db.deleteFrom('sessions').where('refreshedAt', '<=', cutoff).execute();
  await db.deleteFrom('refreshTokens').where('usedAt', '<=', cutoff).execute();
}

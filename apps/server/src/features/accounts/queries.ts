import type { CalendarDate } from '@td/core/rules/age';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../../platform/database/database';

type User = Selectable<Tables['users']>;
type Account = Pick<User, 'id' | 'passwordHash'>;

export interface NewAccount {
  authUid: string;
  email: string | null;
  passwordHash: string | null;
}

/** Undefined when the login already has an account. */
export async function insertAccount(
  db: Database,
  account: NewAccount,
  now: Date,
): Promise<string | undefined> {
  const inserted = await db
    .insertInto('users')
    .values({ ...account, createdAt: now })
    .onConflict((conflict) =>
      conflict.column('authUid').where('authUid', 'is not', null).doNothing(),
    )
    .returning('id')
    .executeTakeFirst();
  return inserted?.id;
}

function accountByLogin(db: Database, login: string): SelectQueryBuilder<Tables, 'users', Account> {
  return db.selectFrom('users').select(['id', 'passwordHash']).where('authUid', '=', login);
}

export function findAccountByLogin(db: Database, login: string): Promise<Account | undefined> {
  return accountByLogin(db, login).executeTakeFirst();
}

/** The account cannot be changed or deleted until the transaction ends. */
export function holdAccountByLogin(trx: Database, login: string): Promise<Account | undefined> {
  return accountByLogin(trx, login).forShare().executeTakeFirst();
}

/** Undefined for an account that is deleted. */
export function lockAccount(
  trx: Database,
  userId: string,
): Promise<{ login: string; status: User['status'] } | undefined> {
  return trx
    .selectFrom('users')
    .select(['authUid as login', 'status'])
    .where('id', '=', userId)
    .where('authUid', 'is not', null)
    .$narrowType<{ login: string }>()
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** The account's id, or undefined when the login has none. */
export async function updatePassword(
  db: Database,
  login: string,
  passwordHash: string,
): Promise<string | undefined> {
  const updated = await db
    .updateTable('users')
    .set({ passwordHash })
    .where('authUid', '=', login)
    .returning('id')
    .executeTakeFirst();
  return updated?.id;
}

export async function hasProfile(db: Database, userId: string): Promise<boolean> {
  const profile = await db
    .selectFrom('profiles')
    .select('userId')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return profile !== undefined;
}

export async function insertProfile(
  db: Database,
  userId: string,
  birthdate: CalendarDate,
): Promise<void> {
  await db.insertInto('profiles').values({ userId, birthdate }).execute();
}

/** Foreign keys and triggers take every other row of the account with it. */
export async function deleteAccountRow(db: Database, userId: string): Promise<void> {
  await db.deleteFrom('users').where('id', '=', userId).execute();
}

import { email } from '@td/core/rules/credentials';
import type { Database } from '../../platform/database/database';
import { emailLogin } from './logins';
import { findAccountsWithEmail } from './queries';

/**
 * For the operator's commands: the id of the account that signs in with this address, or else of
 * the only platform account whose provider vouched for it.
 */
export async function findAccountByEmail(db: Database, typed: string): Promise<string | undefined> {
  const address = email.safeParse(typed).data;
  if (!address) return undefined;
  const accounts = await findAccountsWithEmail(db, address);
  if (accounts.length === 1) return accounts[0]?.id;
  return accounts.find(({ authUid }) => authUid === emailLogin(address))?.id;
}

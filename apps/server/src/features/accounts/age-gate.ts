import {
  ageOn,
  isPossibleBirthdate,
  MINIMUM_AGE,
  utcDate,
  type CalendarDate,
} from '@td/core/rules/age';
import type { Caller } from '../../platform/http/caller';
import type { Parts } from '../../platform/platform';
import { invalidField, Refusal } from '../../platform/refusal';
import { signInAgain } from '../sessions/callers';
import { barLogin, barRefusal } from './logins';
import { deleteAccountRow, hasProfile, insertProfile, lockAccount } from './queries';

/** Starts an adult's profile. A minor's account is erased, and has no photos or sockets yet. */
export async function setBirthdate(
  caller: Caller,
  parts: Parts<'db' | 'clock' | 'secrets'>,
  birthdate: CalendarDate,
): Promise<void> {
  const today = utcDate(parts.clock.now());
  if (!isPossibleBirthdate(birthdate, today)) throw invalidField('birthdate', 'Enter a real date.');
  const isAdult = ageOn(birthdate, today) >= MINIMUM_AGE;

  await parts.db.transaction().execute(async (db) => {
    const account = await lockAccount(db, caller.id);
    if (!account) throw signInAgain();
    if (await hasProfile(db, caller.id)) {
      throw new Refusal('conflict', 'A birthdate cannot be changed.');
    }
    if (isAdult) return insertProfile(db, caller.id, birthdate);
    await barLogin({ ...parts, db }, account.login, 'under_age');
    await deleteAccountRow(db, caller.id);
  });

  if (!isAdult) throw barRefusal('under_age');
}

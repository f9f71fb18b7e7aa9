import type { Nullable, SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../../platform/database/database';
import { unavailable } from '../../platform/refusal';
import type { CardRow } from './cards';
import { canSee, type Viewer } from './visibility';

export type CardQuery = SelectQueryBuilder<
  Omit<Tables, 'presence'> & { presence: Nullable<Tables['presence']> },
  'profiles' | 'presence',
  CardRow
>;

/** Card rows with no check of who may see them: for ids that have passed the rule already. */
export function cardRows(db: Database): CardQuery {
  return db
    .selectFrom('profiles')
    .leftJoin('presence', 'presence.userId', 'profiles.userId')
    .select([
      'profiles.userId as memberId',
      'profiles.displayName',
      'profiles.birthdate',
      'profiles.genderIdentity',
      'profiles.identityLabel',
      'profiles.pronouns',
      'profiles.latCell',
      'profiles.lngCell',
      'profiles.cardPhotoKey',
      'presence.lastActiveAt',
    ])
    .$castTo<CardRow>();
}

/** The card rows of everyone whom the viewer can see, to be joined to a list and narrowed. */
export function visibleMembers(db: Database, viewer: Viewer, now: Date): CardQuery {
  return cardRows(db).innerJoin('users', 'users.id', 'profiles.userId').where(canSee(viewer, now));
}

export function findVisibleMember(
  db: Database,
  viewer: Viewer,
  memberId: string,
  now: Date,
): Promise<CardRow | undefined> {
  return visibleMembers(db, viewer, now).where('profiles.userId', '=', memberId).executeTakeFirst();
}

/** Answers for a hidden member exactly as for an id that never existed. */
export async function requireVisibleMember(
  db: Database,
  viewer: Viewer,
  memberId: string,
  now: Date,
): Promise<CardRow> {
  const row = await findVisibleMember(db, viewer, memberId, now);
  if (!row) throw unavailable();
  return row;
}

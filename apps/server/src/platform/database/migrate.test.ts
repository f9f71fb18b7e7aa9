import { sql } from 'kysely';
import { expect, inject, it, onTestFinished } from 'vitest';
import { openTestDatabase } from '../../../test/database';
import { seenIn } from '../../../test/mirror';
import { createMirror } from '../../features/discovery/mirror/mirror';
import { migrate } from './migrate';

const idOf = (number: number) => `00000000-0000-0000-0000-00000000000${number}`;

/**
 * Members 2 to 5 are private. Member 1 answered the likes of 3 and 4, and 5 never liked them. They
 * blocked 7, were blocked by 8, unmatched 9 and still have a match with 3.
 */
const STORED_BY_0_1_0 = `
  create temporary view people as
  select ('00000000-0000-0000-0000-00000000000' || n)::uuid as id, n from generate_series(1, 9) n;
  insert into users (id, created_at) select id, '2027-01-01' from people;
  insert into profiles (user_id, birthdate, display_name, gender_identity, lat_cell, lng_cell,
    identity_bit, interest_mask, private_until, onboarded)
  select id, '1990-02-03', 'Member ' || n, 'agender', 5252, 1341, 16, 255,
    case when n between 2 and 5 then timestamptz '2028-01-01' end, true from people;
  insert into presence select id, '2027-01-15T12:00Z' from people;
  insert into swipes (from_user, to_user, decision, dismisses, created_at)
  select one.id, other.id, decision, dismisses, '2027-01-02'
  from (values (2, 1, 'like', false), (3, 1, 'like', false), (1, 3, 'like', false),
    (4, 1, 'like', false), (1, 4, 'pass', true), (1, 5, 'like', false)
  ) swipe (sender, recipient, decision, dismisses)
  join people one on one.n = sender join people other on other.n = recipient;
  insert into blocks values ('${idOf(1)}', '${idOf(7)}', now()), ('${idOf(8)}', '${idOf(1)}', now());
  insert into matches (user_a, user_b, created_at, active, unmatched)
  values ('${idOf(1)}', '${idOf(3)}', now(), true, false), ('${idOf(1)}', '${idOf(9)}', now(), false, true);
  drop view people`;

it('opens what version 0.1.0 stored, with the same members shown to the same viewers', async () => {
  const db = await openTestDatabase(inject('postgresUrl'), '009-discovery');
  onTestFinished(() => db.destroy());
  await sql.raw(STORED_BY_0_1_0).execute(db);
  const stored = () =>
    Promise.all(
      (['users', 'profiles', 'presence', 'swipes', 'blocks', 'matches'] as const).map((table) =>
        db.selectFrom(table).selectAll().execute(),
      ),
    );
  const likeEntries = () =>
    db
      .selectFrom('likeEntries')
      .selectAll()
      .orderBy(sql`1, 2, 3`)
      .execute();
  const before = await stored();

  await migrate(db);
  expect(await stored()).toEqual(before);
  const shownTo = async (viewer: number) => {
    const shown = await seenIn(createMirror(db), new Date('2027-01-15T12:00Z'), idOf(viewer));
    return shown.map(({ memberId }) => memberId);
  };
  expect(await shownTo(1)).toEqual([2, 3, 4, 6].map(idOf));
  expect(await shownTo(7)).toEqual([6, 8, 9].map(idOf));
  expect(await shownTo(8)).toEqual([6, 7, 9].map(idOf));
  expect(await shownTo(9)).toEqual([6, 7, 8].map(idOf));

  const migrated = await likeEntries();
  await sql`select list_likes_between(from_user, to_user) from swipes`.execute(db);
  expect(await likeEntries()).toEqual(migrated);
});

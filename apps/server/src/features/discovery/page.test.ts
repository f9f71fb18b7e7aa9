import { IDENTITIES } from '@td/core/rules/identity';
import { cellOf } from '@td/core/rules/place';
import { beforeEach, expect, it } from 'vitest';
import { block, pass } from '../../../test/likes';
import { BERLIN, kmAway, type TestMember } from '../../../test/members';
import { setUpServer } from '../../../test/setup';
import { PAGE_FETCH_SIZE } from '../../platform/paging';
import { markActive } from '../profiles/queries';
import { createMirror, type Mirror } from './mirror/mirror';
import { findPage } from './page';

const server = setUpServer();
const filters = { ageMin: 18, ageMax: 99, km: 50, identities: [...IDENTITIES] };

const kmOfMember = (index: number) => 2 + index / 2;

let viewer: TestMember;
/** From 2 km outwards, and the last of them out of range. */
let crowd: TestMember[];
beforeEach(async () => {
  viewer = await server.addMember();
  const distances = Array.from({ length: 2 * PAGE_FETCH_SIZE + 5 }, (_, index) =>
    kmOfMember(index),
  );
  crowd = await Promise.all([...distances, 400].map((km) => server.addMember({ at: kmAway(km) })));
});

const edit = ({ id }: TestMember, columns: object) =>
  server.db.updateTable('profiles').set(columns).where('userId', '=', id).execute();
const passNearest = (count: number) =>
  Promise.all(crowd.slice(0, count).map((member) => pass(viewer, member)));

it.each<[string, () => Promise<unknown>, number?]>([
  ['one in it is renamed', () => edit(crowd[0], { displayName: 'Renamed' })],
  ['one in it comes online', () => markActive(server.db, crowd[0].id, server.clock.now())],
  ['one in it moves far away', () => edit(crowd[0], cellOf(kmAway(400)))],
  ['one in it leaves', () => edit(crowd[0], { onboarded: false })],
  ['one in it blocks the viewer', () => block(crowd[0], viewer)],
  ['one from far away moves into it', () => edit(crowd.at(-1), cellOf(kmAway(1)))],
  [
    'one with a fuller profile moves in beside its last',
    () =>
      edit(crowd.at(-1), { ...cellOf(kmAway(kmOfMember(PAGE_FETCH_SIZE - 1))), completeness: 100 }),
  ],
  ['one joins past the end of a short list', () => edit(crowd.at(-1), cellOf(kmAway(4))), 5],
  ['the viewer swipes a few', () => passNearest(5)],
  ['the viewer swipes all of it', () => passNearest(2 * PAGE_FETCH_SIZE + 3)],
])('gives a true page from a draft that was made before %s', async (_, change, km = 50) => {
  const search = {
    list: 'members',
    viewer: { id: viewer.id, genderIdentity: 'trans_woman', ...cellOf(BERLIN) },
    filters: { ...filters, km },
    now: server.clock.now(),
  } as const;
  const mirror = createMirror(server.db);
  const withoutDraft: Mirror = { catchUp: (question) => mirror.catchUp(question) };
  const withOldDraft: Mirror = {
    async catchUp(question, makeDraft) {
      const draft = makeDraft?.((await mirror.catchUp()).tree);
      await change();
      return { ...(await mirror.catchUp(question)), draft };
    },
  };

  const before = await findPage(withoutDraft, search);
  const page = await findPage(withOldDraft, search);
  expect(page).not.toEqual(before);
  expect(page).toEqual(await findPage(withoutDraft, search));
});

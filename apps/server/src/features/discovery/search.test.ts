import { discoveryApi } from '@td/core/api/discovery';
import { latestBirthdateFor, utcDate } from '@td/core/rules/age';
import { COUNT_CAP, DISTANCE_STEPS_KM, type Filters } from '@td/core/rules/filters';
import { coverageMask, covers, IDENTITIES, identityBit } from '@td/core/rules/identity';
import { bandOf, distanceKm, type Cell } from '@td/core/rules/place';
import { addDays } from 'date-fns';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { anyCell, between, placed } from '../../../test/anywhere';
import type { TestMember } from '../../../test/members';
import { setUpServer } from '../../../test/setup';
import { BUCKET_SIZE } from './mirror/bucket';

const server = setUpServer();

const oneIn = (n: number) => between(1, n).map((drawn) => drawn === 1);
const identities = fc.noBias(fc.subarray([...IDENTITIES], { minLength: 2 }));

const anyMember = fc.record({
  id: fc.noBias(fc.uuid()),
  north: between(-500, 500),
  east: between(-500, 500),
  // Crowds some members into the viewer's own cell, and scatters others past 500 km.
  scale: fc.constantFrom(0.003, 0.02, 0.1, 1),
  age: fc.oneof(
    { arbitrary: between(18, 45), weight: 9 },
    { arbitrary: between(46, 103), weight: 1 },
  ),
  genderIdentity: fc.noBias(fc.constantFrom(...IDENTITIES)),
  interestedIn: identities,
  completeness: fc.constantFrom(60, 80, 100),
  online: oneIn(2),
  isPrivate: oneIn(8),
  likedViewer: oneIn(4),
  swiped: oneIn(10),
  blockedViewer: oneIn(20),
});

const broadFilters = fc.record({
  ageMin: fc.oneof(fc.constant(18), between(18, 32)),
  ageMax: fc.oneof(fc.constant(99), between(32, 50)),
  km: fc.oneof(between(5, 500), fc.constantFrom(5, 500)),
  identities: fc.oneof(identities, fc.constant([...IDENTITIES])),
});

const anyFilters = fc
  .tuple(broadFilters, oneIn(3), between(0, 7))
  .map(([filters, isNarrow, years]) =>
    isNarrow ? { ...filters, ageMax: filters.ageMin + years } : filters,
  );

type Drawn = (typeof anyMember extends fc.Arbitrary<infer Value> ? Value : never) & Cell;

async function store(viewerId: string, crowd: Drawn[]) {
  const now = server.clock.now();
  const insert = async (table, rows) =>
    rows.length > 0 && (await server.db.insertInto(table).values(rows).execute());
  const those = (trait: keyof Drawn, row: (id: string) => object) =>
    crowd.filter((member) => member[trait]).map(({ id }) => row(id));

  await insert(
    'users',
    those('id', (id) => ({ id, createdAt: now })),
  );
  await insert(
    'profiles',
    crowd.map(({ id, age, genderIdentity, interestedIn, isPrivate, ...member }) => ({
      userId: id,
      displayName: 'Someone',
      birthdate: latestBirthdateFor(age, utcDate(now)),
      genderIdentity,
      identityBit: identityBit(genderIdentity),
      interestMask: coverageMask(interestedIn),
      completeness: member.completeness,
      latCell: member.latCell,
      lngCell: member.lngCell,
      privateUntil: isPrivate ? addDays(now, 1) : null,
      onboarded: true,
    })),
  );
  await insert(
    'presence',
    those('online', (userId) => ({ userId, lastActiveAt: now })),
  );
  await insert('swipes', [
    ...those('likedViewer', (id) => ({
      fromUser: id,
      toUser: viewerId,
      decision: 'like',
      createdAt: now,
    })),
    ...those('swiped', (id) => ({
      fromUser: viewerId,
      toUser: id,
      decision: 'pass',
      createdAt: now,
    })),
  ]);
  await insert(
    'blocks',
    those('blockedViewer', (id) => ({ blocker: id, blocked: viewerId, createdAt: now })),
  );
}

function bruteForce(centre: Cell, crowd: Drawn[], { ageMin, ageMax, km, identities }: Filters) {
  return crowd
    .map((member) => ({ ...member, km: distanceKm(centre, member) }))
    .filter((member) => member.km < km && covers(identities, member.genderIdentity))
    .filter(({ age }) => age >= ageMin && (age <= ageMax || ageMax === 99))
    .filter(
      ({ interestedIn, blockedViewer }) => covers(interestedIn, 'trans_woman') && !blockedViewer,
    )
    .filter(({ isPrivate, likedViewer }) => !isPrivate || likedViewer)
    .sort(
      (a, b) =>
        Math.floor(a.km) - Math.floor(b.km) ||
        b.completeness - a.completeness ||
        (a.id < b.id ? -1 : 1),
    );
}

/** Tries every change, smallest first. */
function bruteForceWidening(countWith: (filters: Filters) => number, own: Filters) {
  const helps = (filters: Filters) => countWith(filters) > countWith(own);
  const steps = DISTANCE_STEPS_KM.filter((km) => km > own.km);
  const ages = Array.from({ length: 81 }, (_, n) => [
    { ageMax: Math.min(own.ageMax + n + 1, 99) },
    { ageMin: Math.max(own.ageMin - n - 1, 18) },
  ]).flat();
  const changes = [
    ...steps.map((km) => ({ ...own, km, change: 'distance' })),
    ...ages.map((age) => ({ ...own, ...age, change: 'age' })),
    ...ages.flatMap((age) => steps.map((km) => ({ ...own, ...age, km, change: 'both' }))),
  ];
  return changes.find(helps);
}

async function pageToEnd(viewer: TestMember, route: typeof discoveryApi.members, query: object) {
  const cards = [];
  let cursor: string | undefined;
  do {
    const page = await viewer.call(route, { query: { ...query, cursor } });
    cards.push(...page.items.map(({ id, distanceBand }) => [id, distanceBand]));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return cards;
}

it('lists, counts and widens exactly as a brute-force scan does, anywhere on Earth', async () => {
  const anyCrowd = fc
    .constantFrom(3, 12, 2 * BUCKET_SIZE)
    .chain((size) =>
      fc.uniqueArray(anyMember, { selector: ({ id }) => id, minLength: size, maxLength: size }),
    );
  const seen = new Set<string>();

  const property = fc.asyncProperty(
    anyCell,
    anyCrowd,
    anyFilters,
    async (centre, drawn, filters) => {
      await server.reset();
      const { identities, ...query } = { ...filters, identity: filters.identities.join() };
      const viewer = await server.addMember({
        ...centre,
        interestedIn: identities,
        filterDistanceKm: filters.km,
      });
      const crowd = drawn.map((member) => ({ ...member, ...placed(centre, member) }));
      await store(viewer.id, crowd);

      const unswiped = crowd.filter(({ swiped }) => !swiped);
      const countWith = (wanted: Filters) => bruteForce(centre, unswiped, wanted).length;
      const capped = (count: number) => ({
        count: Math.min(count, COUNT_CAP),
        capped: count > COUNT_CAP,
      });
      const cardsOf = (members: Drawn[], wanted: Filters) =>
        bruteForce(centre, members, wanted).map(({ id, km }) => [id, bandOf(km)]);

      expect(await pageToEnd(viewer, discoveryApi.members, query)).toEqual(
        cardsOf(unswiped, filters),
      );
      expect(await pageToEnd(viewer, discoveryApi.online as never, {})).toEqual(
        cardsOf(
          crowd.filter(({ online }) => online),
          { ...filters, ageMin: 18, ageMax: 99 },
        ),
      );
      expect(await viewer.call(discoveryApi.count, { query })).toEqual(capped(countWith(filters)));

      const wider = bruteForceWidening(countWith, filters);
      expect((await viewer.call(discoveryApi.widen, { query })).widening).toEqual(
        wider ? { ...wider, identities: undefined, ...capped(countWith(wider)) } : null,
      );
      seen
        .add(wider?.change ?? 'nothing helps')
        .add(countWith(filters) > 60 ? 'third page' : 'short');
    },
  );
  await fc.assert(property, { numRuns: 36, endOnFailure: true });
  expect([...seen]).toEqual(
    expect.arrayContaining(['distance', 'age', 'nothing helps', 'third page']),
  );
});

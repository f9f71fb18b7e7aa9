import { distanceKm, type Cell } from '@td/core/rules/place';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { anyCell, between, placed } from '../../../../test/anywhere';
import { BUCKET_SIZE } from './bucket';
import { foundFrom, type Entry } from './entry';
import { keyOf } from './keys';
import { firstTierAt } from './order';
import type { Scope } from './scope';
import { MemberTree } from './tree';

const SIZE = 8 * BUCKET_SIZE;

const anyMember = fc.record({
  // Half of them start alike, which the queue of candidates has to tell apart.
  id: fc.noBias(fc.uuid()).map((id) => id.replace(/^[0-7]\w+/, 'ffffffff')),
  name: fc.string({ unit: 'grapheme' }),
  north: between(-500, 500),
  east: between(-500, 500),
  // More share the centre's cell than a bucket holds.
  scale: fc.noBias(fc.constantFrom(0, 0.01, 0.1, 1)),
  identityBit: between(0, 7).map((shift) => 1 << shift),
  interestMask: between(1, 3),
  completeness: fc.noBias(fc.constantFrom(0, 60, 100)),
  born: between(-9000, 9000),
  lastActiveAt: between(0, 2),
});

const anySearch = fc.record({
  from: fc.record({ north: between(-500, 500), east: between(-500, 500) }),
  scale: fc.constantFrom(0, 0.01, 1),
  fromKm: fc.oneof(fc.constant(0), between(0, 300)),
  km: between(5, 500),
  identityMask: fc.oneof(between(1, 255), fc.constant(255)),
  bornAfter: fc.oneof(fc.constant(-Infinity), between(-9000, 0)),
  bornBy: between(-3000, 9000),
  activeSince: between(0, 2),
  count: fc.constantFrom(1, 31, SIZE),
});

const admits = ({ interestMask, privateUntil }: Entry) => interestMask > 1 && privateUntil % 5 > 0;

function bruteForce(entries: Iterable<Entry>, scope: Scope, fromKm: number) {
  const kmTo = (cell: Cell) => Math.floor(distanceKm(scope, cell));
  return [...entries]
    .filter((entry) => kmTo(entry) >= fromKm && kmTo(entry) < scope.km && admits(entry))
    .filter((entry) => entry.identityBit & scope.identityMask)
    .filter(({ born }) => born > scope.bornAfter && born <= scope.bornBy)
    .filter(({ lastActiveAt }) => lastActiveAt >= scope.activeSince)
    .map((entry) => foundFrom(entry, kmTo(entry)))
    .sort(
      (a, b) =>
        a.km - b.km || b.completeness - a.completeness || (a.memberId < b.memberId ? -1 : 1),
    );
}

const drawn = fc.sample(anyMember, 2 * SIZE);

/** A tree of members around a centre, beside the plain list that it should agree with. */
function populate(centre: Cell) {
  const tree = new MemberTree();
  const truth = new Map<string, Entry>();

  function add(id: string, index: number) {
    const { north, east, scale, ...member } = drawn[index];
    const cell = placed(centre, { north, east, scale });
    const card = `1990-01-01\nagender\n${id}\n${member.name}\n\n\n`;
    const entry = { ...member, ...cell, key: keyOf(id), card, privateUntil: index };
    tree.add(entry);
    truth.set(id, entry);
  }

  const ids = drawn.slice(0, SIZE).map(({ id }) => id);
  ids.forEach(add);

  /** Of every four of the first few, one leaves, two move and one stays. Returns who moved. */
  function churn(few = SIZE) {
    for (const [index, id] of ids.slice(0, few).entries()) {
      if (index % 4 === 0) continue;
      tree.remove(keyOf(id));
      truth.delete(id);
      if (index % 4 > 1) add(id, SIZE + index);
    }
    return new Set(ids.filter((_, index) => index < few && index % 4 > 1));
  }

  /** Returns who joined. */
  function grow(count: number) {
    const newcomers = drawn.slice(SIZE, SIZE + count).map(({ id }) => id);
    newcomers.forEach((id, index) => add(id, SIZE + index));
    return new Set(newcomers);
  }

  return { tree, truth, churn, grow };
}

const scopeAround = (centre: Cell, { from, scale, fromKm, ...wanted }): Scope => ({
  ...wanted,
  ...placed(centre, { ...from, scale }),
  fromTier: firstTierAt(fromKm),
  afterKey: undefined,
});

/** `check` gives the number that each search found, and this gives the greatest of them all. */
function forAnySearches(check: (centre: Cell, searches) => number[]) {
  let mostFound = 0;
  const searches = fc.array(anySearch, { minLength: 8 });
  const property = fc.property(anyCell, searches, (...drawing) => {
    mostFound = Math.max(mostFound, ...check(...drawing));
  });
  fc.assert(property, { numRuns: 20, endOnFailure: true });
  return mostFound;
}

it('finds what a scan of everyone finds, after members join, move and leave', () => {
  const mostFound = forAnySearches((centre, searches) => {
    const { tree, truth, churn } = populate(centre);
    churn();
    return searches.map(({ count, ...search }) => {
      const scope = scopeAround(centre, search);
      const found = tree.walk(scope).next(count, admits);
      expect(found).toEqual(bruteForce(truth.values(), scope, search.fromKm).slice(0, count));
      return found.length;
    });
  });
  expect(mostFound).toBeGreaterThan(BUCKET_SIZE);
});

it.each(['churn', 'grow'] as const)(
  'is outdated, or right about all but newcomers, when members %s in the middle of a walk',
  (change) => {
    const mostFound = forAnySearches((centre, searches) => {
      const { tree, truth, ...changes } = populate(centre);
      const walks = searches.map((search) => tree.walk(scopeAround(centre, search)));
      const starts = walks.map((walk, index) => walk.next(searches[index].count, admits));
      const newcomers = changes[change](8);
      const wasThere = ({ memberId }) => !newcomers.has(memberId);
      return walks.map((walk, index) => {
        const rest = walk.next(SIZE, admits);
        if (walk.isOutdated()) {
          expect(rest).toEqual([]);
          return 0;
        }
        const expected = bruteForce(truth.values(), walk.scope, searches[index].fromKm);
        expect([...starts[index], ...rest.filter(wasThere)]).toEqual(expected.filter(wasThere));
        return rest.length;
      });
    });
    expect(mostFound).toBeGreaterThan(BUCKET_SIZE);
  },
);

it('outdates a walk when a member whom it found leaves a bucket that was halved since', () => {
  const tree = new MemberTree();
  const cell = { latCell: 0, lngCell: 0 };
  const add = (member) =>
    tree.add({ ...member, ...cell, key: keyOf(member.id), card: '', privateUntil: 0 });
  drawn.slice(0, BUCKET_SIZE).forEach(add);
  const anyone = { km: 5, identityMask: 255, bornAfter: -Infinity, bornBy: 9000, activeSince: 0 };
  const walk = tree.walk({ ...anyone, ...cell, fromTier: 0, afterKey: undefined });
  const [{ key }] = walk.next(1, () => true);

  add(drawn[BUCKET_SIZE]);
  tree.remove(key);
  expect(walk.isOutdated()).toBe(true);
});

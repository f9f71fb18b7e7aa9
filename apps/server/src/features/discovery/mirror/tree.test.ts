import { distanceKm, type Cell } from '@td/core/rules/place';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { anyCell, between, placed } from '../../../../test/anywhere';
import { foundFrom, type Entry } from './entry';
import { keyOf } from './keys';
import { firstTierAt } from './order';
import type { Scope } from './scope';
import { BUCKET_SIZE, MemberTree } from './tree';

const SIZE = 8 * BUCKET_SIZE;

const anyMember = fc.record({
  id: fc.noBias(fc.uuid()),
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

it('finds what a scan of everyone finds, while members join, move and leave', () => {
  const drawn = fc.sample(anyMember, 2 * SIZE);
  let mostFound = 0;

  const property = fc.property(
    anyCell,
    fc.array(anySearch, { minLength: 8 }),
    (centre, searches) => {
      const tree = new MemberTree();
      const truth = new Map<string, Entry>();
      for (const [index, { north, east, scale, ...member }] of drawn.entries()) {
        // The second half rewrites the first: two in three move, and the others leave.
        const { id } = drawn[index % SIZE];
        tree.remove(keyOf(id));
        truth.delete(id);
        if (index >= SIZE && index % 3 === 0) continue;
        const cell = placed(centre, { north, east, scale });
        const card = `1990-01-01\nagender\n${id}\n${member.name}\n\n\n`;
        const entry = { ...member, ...cell, key: keyOf(id), card, privateUntil: index };
        tree.add(entry);
        truth.set(id, entry);
      }

      for (const { from, scale, fromKm, count, ...wanted } of searches) {
        const scope = {
          ...wanted,
          ...placed(centre, { ...from, scale }),
          fromTier: firstTierAt(fromKm),
          afterKey: undefined,
        };
        const found = tree.nearest(scope, count, admits);
        expect(found).toEqual(bruteForce(truth.values(), scope, fromKm).slice(0, count));
        mostFound = Math.max(mostFound, found.length);
      }
    },
  );
  fc.assert(property, { numRuns: 20, endOnFailure: true });
  expect(mostFound).toBeGreaterThan(BUCKET_SIZE);
});

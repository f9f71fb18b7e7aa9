import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { PAGE_FETCH_SIZE } from '../../platform/paging';
import { Draft } from './draft';
import { keyOf } from './mirror/keys';
import { MemberTree } from './mirror/tree';

const ALIKE = {
  lngCell: 0,
  identityBit: 1,
  completeness: 0,
  born: 0,
  privateUntil: 0,
  lastActiveAt: 0,
};
const tree = new MemberTree();
for (let latCell = 0; latCell < 300; latCell++) {
  const card = '1970-01-01\nagender\n\nAda\n\n\n';
  tree.add({ ...ALIKE, latCell, interestMask: latCell % 3, key: keyOf(randomUUID()), card });
}

const EVERYONE = { km: 500, identityMask: 1, bornAfter: -1, bornBy: 0, activeSince: 0 };
const newWalk = () => tree.walk({ ...EVERYONE, latCell: 0, lngCell: 0, fromTier: 0 });
const admits = ({ interestMask }) => interestMask > 0;

beforeEach(() => void vi.useFakeTimers({ toFake: ['setImmediate'] }));
afterEach(() => void vi.useRealTimers());

it.each([0, 1, 2, 3, 50])('gives the same page after %i idle steps, and then stops', (steps) => {
  const walk = newWalk();
  const draft = new Draft(walk, () => true);
  for (let step = 0; step < steps; step++) vi.runOnlyPendingTimers();
  expect(draft.complete([], admits)).toEqual(newWalk().next(PAGE_FETCH_SIZE, admits));

  const next = vi.spyOn(walk, 'next');
  vi.runAllTimers();
  expect(next).not.toHaveBeenCalled();
});

it('stops by itself after about two pages, if no answer ever comes', () => {
  const walk = newWalk();
  new Draft(walk, () => true);
  vi.runAllTimers();
  const [{ latCell: taken }] = walk.next(1, () => true);
  expect(Math.round(taken / PAGE_FETCH_SIZE)).toBe(2);
});

it.each([
  { km: 500, latCell: -1, isKept: false },
  // The page ends 30 cells to the north, which is the same whole kilometre.
  { km: 500, latCell: -30, isKept: false },
  { km: 500, latCell: -31, isKept: true },
  { km: 5, latCell: -4, isKept: false },
  { km: 5, latCell: -5, isKept: true },
])('weighs a newcomer to a region that it did not open: %o', ({ km, latCell, isKept }) => {
  const draft = new Draft(tree.walk({ ...newWalk().scope, km }), () => true);
  const page = draft.complete([{ row: { latCell, lngCell: 0 } }], () => true);
  expect(page !== undefined).toBe(isKept);
});

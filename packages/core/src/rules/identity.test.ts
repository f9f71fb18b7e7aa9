import fc from 'fast-check';
import { expect, it } from 'vitest';
import { coverageMask, coveredIdentities, covers, IDENTITIES, identityBit } from './identity';

const choices = fc.subarray([...IDENTITIES]);

it.each([
  ['woman', ['trans_woman', 'woman']],
  ['man', ['trans_man', 'man']],
  ['nonbinary', ['nonbinary', 'genderfluid', 'agender']],
  ['trans_woman', ['trans_woman']],
  ['trans_man', ['trans_man']],
  ['genderfluid', ['genderfluid']],
  ['agender', ['agender']],
  ['two_spirit', ['two_spirit']],
] as const)('%s covers %j', (choice, covered) => {
  expect(coveredIdentities([choice])).toEqual(covered);
});

it('allows no search for cis members only', () => {
  fc.assert(
    fc.property(choices, (chosen) => {
      expect(covers(chosen, 'woman') && !covers(chosen, 'trans_woman')).toBe(false);
      expect(covers(chosen, 'man') && !covers(chosen, 'trans_man')).toBe(false);
    }),
  );
});

it('stores in a mask exactly the identities that are covered', () => {
  fc.assert(
    fc.property(choices, (chosen) => {
      const inMask = IDENTITIES.filter((identity) => coverageMask(chosen) & identityBit(identity));
      expect(inMask).toEqual(coveredIdentities(chosen));
    }),
  );
});

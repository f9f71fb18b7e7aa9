import fc from 'fast-check';
import { expect, it } from 'vitest';
import { compareKeys, idOf, keyOf, keysIn } from './keys';

/** Few digits, so that ids share long starts and make halves of surrogate pairs. */
const anyId = fc
  .string({ unit: fc.constantFrom('0', '8', 'c', 'd', 'f'), minLength: 32, maxLength: 32 })
  .map((hex) => hex.replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'));

it('turns any id into a key and back', () => {
  fc.assert(fc.property(anyId, (id) => idOf(keyOf(id)) === id));
});

it('sorts keys as their ids sort, to the last digit', () => {
  const property = fc.property(anyId, anyId, fc.nat(36), (one, rest, shared) => {
    const other = one.slice(0, shared) + rest.slice(shared);
    const expected = one === other ? 0 : one < other ? -1 : 1;
    expect(Math.sign(compareKeys(keyOf(one), keyOf(other)))).toBe(expected);
  });
  fc.assert(property);
});

it('reads the same keys from bytes, and leaves the bytes as they were', () => {
  const property = fc.property(fc.array(anyId), (ids) => {
    const hex = ids.join('').replaceAll('-', '');
    const bytes = Buffer.from(hex, 'hex');
    expect(keysIn(bytes)).toEqual(new Set(ids.map(keyOf)));
    expect(bytes.toString('hex')).toBe(hex);
  });
  fc.assert(property);
});

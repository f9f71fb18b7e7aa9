import fc from 'fast-check';
import { expect, it } from 'vitest';
import { KeyMap } from './key-map';
import { compareKeys, hashOf, idOf, keyOf } from './keys';

const dashed = (hex: string) => hex.replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');

/** Few digits, so that ids share long starts and set the sign bits. */
const anyId = fc
  .string({ unit: fc.constantFrom('0', '8', 'f'), minLength: 32, maxLength: 32 })
  .map(dashed);

/** Some differ only in one digit, wherever that is. */
const anyIds = fc
  .array(fc.tuple(anyId, fc.nat(35)), { minLength: 1, maxLength: 40 })
  .map((drawn) =>
    drawn.flatMap(([id, at]) => [id, id.slice(0, at) + id.slice(at).replace(/\w/, '1')]),
  );

it('turns any id into a key and back', () => {
  fc.assert(fc.property(fc.oneof(anyId, fc.uuid()), (id) => idOf(keyOf(id)) === id));
});

it('sorts keys as their ids sort, to the last digit', () => {
  const property = fc.property(anyId, anyId, fc.nat(36), (one, rest, shared) => {
    const other = one.slice(0, shared) + rest.slice(shared);
    const expected = one === other ? 0 : one < other ? -1 : 1;
    expect(Math.sign(compareKeys(keyOf(one), keyOf(other)))).toBe(expected);
  });
  fc.assert(property);
});

it.each([0, 4, 8, 12, 16, 20, 24, 28])('spreads ids that differ only from digit %i', (at) => {
  const slots = Array.from({ length: 4096 }, (_, number) => {
    const hex = ('0'.repeat(at) + number.toString(16).padStart(3, '0')).padEnd(32, '0');
    return hashOf(keyOf(dashed(hex))) & 4095;
  });
  // Chance fills about 2,600 of them.
  expect(new Set(slots).size).toBeGreaterThan(2300);
});

it('holds what a Map holds, while keys are set and deleted', () => {
  const anyValue = fc.option(
    fc.integer().filter((value) => value !== 0),
    { freq: 3 },
  );
  const anySteps = fc.array(fc.tuple(fc.nat(), anyValue), { minLength: 150 });
  const property = fc.property(anyIds, anySteps, (ids, steps) => {
    const map = new KeyMap();
    const model = new Map<string, number | undefined>();
    for (const [pick, value] of steps) {
      const id = ids[pick % ids.length];
      model.set(id, value ?? undefined);
      if (value === null) map.delete(keyOf(id));
      else map.set(keyOf(id), value);
    }
    expect(ids.map((id) => map.get(keyOf(id)))).toEqual(ids.map((id) => model.get(id)));
  });
  fc.assert(property);
});

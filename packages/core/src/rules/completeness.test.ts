import fc from 'fast-check';
import { expect, it } from 'vitest';
import { completeness, missingSteps, type ProfileParts } from './completeness';

const EMPTY: ProfileParts = { photoCount: 0, about: '', genderIdentity: null, interestedIn: [] };

it.each<[Partial<ProfileParts>, number]>([
  [{}, 0],
  [{ photoCount: 1 }, 30],
  [{ photoCount: 2 }, 40],
  [{ photoCount: 6 }, 50],
  [{ about: 'a'.repeat(50) }, 20],
  [{ about: `${'🏳️‍⚧️'.repeat(49)}  ` }, 0],
  [{ genderIdentity: 'agender' }, 15],
  [{ interestedIn: ['man'] }, 15],
  [{ photoCount: 3, about: 'a'.repeat(50), genderIdentity: 'man', interestedIn: ['man'] }, 100],
])('scores %j as %i', (parts, percent) => {
  expect(completeness({ ...EMPTY, ...parts })).toBe(percent);
});

it('never falls when more is added, and lists the most valuable step first', () => {
  fc.assert(
    fc.property(fc.nat(5), fc.nat(60), (photoCount, length) => {
      const profile = { ...EMPTY, photoCount, about: 'a'.repeat(length) };
      const fuller = { ...EMPTY, photoCount: photoCount + 1, about: 'a'.repeat(length + 1) };
      expect(completeness(fuller)).toBeGreaterThanOrEqual(completeness(profile));
      const points = missingSteps(profile).map((step) => step.points);
      expect(points).toEqual([...points].sort((a, b) => b - a));
    }),
  );
});

import { DISTANCE_BANDS } from '@td/core/rules/place';
import fc from 'fast-check';
import { aCard } from '../../../test/fixtures';
import { gridItems } from './gridItems';

const nearestFirst = fc
  .array(fc.nat(DISTANCE_BANDS.length - 1), { maxLength: 95, size: 'max' })
  .map((bands) => bands.sort().map((band) => aCard({ distanceBand: DISTANCE_BANDS[band] })));

const forAnyList = (check) => fc.assert(fc.property(nearestFirst, check), { seed: 3, numRuns: 50 });

test('an ad follows every tenth member, counted across bands and pages', () => {
  forAnyList((members) => {
    const tiles = gridItems(members, { withAds: true }).filter(({ kind }) => kind !== 'band');
    const expected = members.flatMap((_, index) =>
      index % 10 === 9 ? ['member', 'ad'] : ['member'],
    );
    expect(tiles.map(({ kind }) => kind)).toEqual(expected);
    expect(new Set(tiles.map(({ key }) => key)).size).toBe(tiles.length);
  });
});

test('without ads, each member sits under the one heading of their band', () => {
  forAnyList((members) => {
    const expected = DISTANCE_BANDS.flatMap((band) => {
      const ids = members.filter(({ distanceBand }) => distanceBand === band).map(({ id }) => id);
      return ids.length > 0 ? [`band:${band}`, ...ids] : [];
    });
    expect(gridItems(members, { withAds: false }).map(({ key }) => key)).toEqual(expected);
  });
});

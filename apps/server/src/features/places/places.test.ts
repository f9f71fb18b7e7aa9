import { placesApi, TOWN_SUGGESTIONS } from '@td/core/api/places';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { setUpServer } from '../../../test/setup';
import { gazetteer } from './gazetteer';
import { searchTowns } from './search';
import { findTown, townAt } from './towns';

const server = setUpServer();

it('offers a newcomer a choice of Portlands, each with its region and country', async () => {
  const newcomer = await server.addMember({ onboarded: false });
  const { items } = await newcomer.call(placesApi.search, { query: { q: 'Portland' } });
  const portland = { name: 'Portland', country: 'United States', countryCode: 'US' };
  expect(items.slice(0, 2)).toEqual([
    { ...portland, id: 5746545, region: 'Oregon' },
    { ...portland, id: 4975802, region: 'Maine' },
  ]);
});

it('puts the town that was meant first', () => {
  const meant = {
    bogota: 'Bogotá, CO',
    ' BERLIN ': 'Berlin, DE',
    lon: 'London, GB',
    roma: 'Rome, IT',
    München: 'Munich, DE',
    muenchen: 'Munich, DE',
    cologne: 'Köln, DE',
    lodz: 'Łódź, PL',
    İstanbul: 'Istanbul, TR',
    Москва: 'Moscow, RU',
    東京: 'Tokyo, JP',
    القاهرة: 'Cairo, EG',
    'saint louis': 'St. Louis, US',
    'St. Petersburg': 'Saint Petersburg, RU',
    'ft worth': 'Fort Worth, US',
    'winston salem': 'Winston-Salem, US',
    hague: 'The Hague, NL',
    'london, on': 'London, CA',
    'London, Canada': 'London, CA',
    'perth, uk': 'Perth, GB',
    'paris, Texas, USA': 'Paris, US',
    'paris texas': 'Paris, US',
    'valencia, españa': 'Valencia, ES',
    'Berlin, Ge': 'Berlin, DE',
    'Reading, Berkshire': 'Reading, GB',
  };
  const found = Object.keys(meant).map((text) => {
    const [first] = searchTowns(text);
    return [text, `${first?.name}, ${first?.countryCode}`];
  });
  expect(Object.fromEntries(found)).toEqual(meant);
});

it("prefers a region's code to the start of another's name", () => {
  expect(searchTowns('Springfield, MA')[0].region).toBe('Massachusetts');
  expect(searchTowns('Portland, ME')[0].region).toBe('Maine');
});

it('finds nothing for a village that the data lacks, or for no name', () => {
  expect(['Little Snoring', '', ' , ', '%', '\0'].flatMap(searchTowns)).toEqual([]);
});

it('finds any town of 1,000 people or more by its name, region and country', () => {
  const count = gazetteer().towns.ids.length;
  expect(townAt(count - 1).population).toBe(1000);
  fc.assert(
    fc.property(fc.nat(count - 1), (rank) => {
      const town = townAt(rank);
      expect(findTown(town.id)).toEqual(town);
      expect(searchTowns(`${town.name}, ${town.region ?? ''}, ${town.countryCode}`)).toContainEqual(
        town,
      );
    }),
    { numRuns: 300 },
  );
});

it('answers any text with a short list that repeats no town', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.string({ maxLength: 4 })), (text) => {
      const ids = searchTowns(text).map(({ id }) => id);
      expect(ids).toEqual([...new Set(ids)].slice(0, TOWN_SUGGESTIONS));
    }),
  );
});

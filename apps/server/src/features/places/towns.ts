import type { Town } from '@td/core/api/places';
import type { Cell } from '@td/core/rules/place';
import { gazetteer, stringAt } from './gazetteer';

export type Place = Town & Cell & { population: number };

export function townAt(rank: number): Place {
  const { towns, regions } = gazetteer();
  const column = (values: ArrayLike<number>): number => values[rank] ?? NaN;
  const region = regions[column(towns.regions)];
  if (!region) throw new RangeError(`No town has the rank ${rank}.`);
  return {
    id: column(towns.ids),
    name: stringAt(towns.names, rank),
    region: region.name,
    country: region.country,
    countryCode: region.countryCode,
    population: column(towns.populations),
    latCell: column(towns.latCells),
    lngCell: column(towns.lngCells),
  };
}

/** `id` is the GeoNames id. */
export function findTown(id: number): Place | undefined {
  const rank = gazetteer().towns.ids.indexOf(id);
  return rank < 0 ? undefined : townAt(rank);
}

export function largestTowns(count: number): Place[] {
  return Array.from({ length: count }, (_, rank) => townAt(rank));
}

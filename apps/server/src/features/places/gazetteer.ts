import { readFileSync } from 'node:fs';
import { deserialize } from 'node:v8';

/** Written by tooling/towns, and copied beside the bundle when the server is packaged. */
export const GAZETTEER_FILE = new URL('./towns.bin', import.meta.url);

/** Many strings in one buffer: string `i` lies between `starts[i]` and `starts[i + 1]`. */
export interface PackedStrings {
  utf8: Buffer;
  starts: Uint32Array;
}

export interface Region {
  name: string | null;
  country: string;
  countryCode: string;
  /** The search keys of every name and code of the region and its country. */
  keys: string[];
}

/** Flat arrays, so that loading is one read and the garbage collector has nothing to walk. */
export interface Gazetteer {
  regions: Region[];
  /** Largest first. A town's place in these arrays is its rank. */
  towns: {
    ids: Int32Array;
    names: PackedStrings;
    populations: Uint32Array;
    latCells: Int16Array;
    lngCells: Int16Array;
    regions: Uint16Array;
  };
  /** Every spelling of every town, sorted by search key. */
  spellings: { keys: PackedStrings; ranks: Uint32Array; isMainName: Uint8Array };
}

let loaded: Gazetteer | undefined;

export function gazetteer(): Gazetteer {
  return (loaded ??= deserialize(readFileSync(GAZETTEER_FILE)) as Gazetteer);
}

export function stringAt({ utf8, starts }: PackedStrings, index: number): string {
  return utf8.toString('utf8', starts[index], starts[index + 1]);
}

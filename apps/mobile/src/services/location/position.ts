import { cellOf, coordinatesOf, type Coordinates } from '@td/core/rules/place';
import { readLastKnownPosition, readPosition } from './device';

const TIMEOUT_MS = 10_000;

/** The exact position goes no further than this. */
const rounded = (exact: Coordinates): Coordinates => coordinatesOf(cellOf(exact));

/** Where the phone is now, or undefined if it cannot tell within ten seconds. */
export function currentPosition(): Promise<Coordinates | undefined> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(undefined), TIMEOUT_MS);
    readPosition()
      .then(rounded)
      .then(resolve, () => resolve(undefined))
      .finally(() => clearTimeout(timer));
  });
}

/** Where the phone is now, or else where it last was. */
export async function bestPosition(): Promise<Coordinates | undefined> {
  const position =
    (await currentPosition()) ?? (await readLastKnownPosition().catch(() => undefined));
  return position && rounded(position);
}

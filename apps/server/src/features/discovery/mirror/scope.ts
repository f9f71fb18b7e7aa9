import type { Cell } from '@td/core/rules/place';
import type { Key } from './keys';
import type { Tier } from './order';

/** Whom a search looks for, and around which cell, in the terms of an entry. */
export interface Scope extends Cell {
  fromTier: Tier;
  /** Within `fromTier`, members come after this one. */
  afterKey: Key | undefined;
  /** Members are under this far away. */
  km: number;
  identityMask: number;
  /** Members are interested in this identity. */
  interestBit: number;
  bornAfter: number;
  bornBy: number;
  activeSince: number;
}

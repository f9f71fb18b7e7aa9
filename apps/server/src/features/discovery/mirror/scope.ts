import type { Cell } from '@td/core/rules/place';
import type { Entry } from './entry';
import type { Tier } from './order';

/** Whom a search looks for, and around which cell, in the terms of an entry. */
export interface Scope extends Cell {
  fromTier: Tier;
  /** Members are under this far away. */
  km: number;
  identityMask: number;
  /** Members are interested in this identity. */
  interestBit: number;
  bornAfter: number;
  bornBy: number;
  activeSince: number;
  /** Has the last word. It is asked only about those who fit the rest and whose turn has come. */
  admits: (entry: Entry, tier: Tier) => boolean;
}

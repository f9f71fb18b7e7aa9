import type { Cell } from '@td/core/rules/place';
import type { Discoverable } from '../../members/visibility';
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
  bornAfter: number;
  bornBy: number;
  activeSince: number;
}

/** Whether the viewer may be shown a member who is in scope. */
export type Admits = (member: Discoverable<Key>) => boolean;

import { IDENTITIES } from '@td/core/rules/identity';
import { cellOf } from '@td/core/rules/place';
import { randomUUID } from 'node:crypto';
import type { Mirror } from '../src/features/discovery/mirror/mirror';
import { findPage } from '../src/features/discovery/page';
import { BERLIN } from './members';

const EVERYONE = { ageMin: 18, ageMax: 99, km: 500, identities: [...IDENTITIES] };

/** The first page that a mirror gives to someone in Berlin, a stranger unless `id` is given. */
export function seenIn(mirror: Mirror, now: Date, id: string = randomUUID()) {
  const viewer = { id, genderIdentity: 'trans_woman', ...cellOf(BERLIN) } as const;
  return findPage(mirror, { list: 'online', viewer, filters: EVERYONE, now });
}

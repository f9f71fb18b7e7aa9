import { IDENTITIES } from '@td/core/rules/identity';
import { cellOf } from '@td/core/rules/place';
import { randomUUID } from 'node:crypto';
import type { Mirror } from '../src/features/discovery/mirror/mirror';
import { lookAround } from '../src/features/discovery/nearby';
import { BERLIN } from './members';

const EVERYONE = { ageMin: 18, ageMax: 99, km: 500, identities: [...IDENTITIES] };

/** The first page that a mirror gives to someone in Berlin, a stranger unless `id` is given. */
export async function seenIn(mirror: Mirror, now: Date, id: string = randomUUID()) {
  const viewer = { id, genderIdentity: 'trans_woman', ...cellOf(BERLIN) } as const;
  return (await lookAround(mirror, viewer, 'online', now)).page(EVERYONE);
}

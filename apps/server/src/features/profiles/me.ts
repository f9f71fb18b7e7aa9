import type { Me, OwnPhoto } from '@td/core/api/profiles';
import { coordinatesOf } from '@td/core/rules/place';
import type { Caller } from '../../platform/http/caller';
import type { Parts } from '../../platform/platform';
import { toPhoto } from '../members/cards';
import { findTown } from '../places/towns';
import { findMeRow, type PhotoRow } from './queries';

export function toOwnPhoto({ key, status }: PhotoRow, order: number): OwnPhoto {
  return { ...toPhoto(key), order, status };
}

export async function describeMe(
  caller: Caller,
  { db, clock }: Parts<'db' | 'clock'>,
): Promise<Me> {
  const row = await findMeRow(db, caller.id);
  const { id, role, status, entitlement } = caller;
  const account = {
    id,
    role,
    status,
    entitlement,
    email: row.email,
    suspensionReason: row.suspensionReason,
  };
  if (row.userId === null) return { ...account, onboarded: false, profile: null };

  const { latCell, lngCell, townId, privateUntil } = row;
  const hasPosition = latCell !== null && lngCell !== null;
  return {
    ...account,
    onboarded: row.onboarded,
    profile: {
      ...row,
      ...(hasPosition ? coordinatesOf({ latCell, lngCell }) : { lat: null, lng: null }),
      town: townId === null ? null : (findTown(townId) ?? null),
      photos: row.photos.map(toOwnPhoto),
      lastActiveAt: row.lastActiveAt?.toISOString() ?? null,
      isPrivate: privateUntil !== null && clock.now() < privateUntil,
    },
  };
}

import type { Card, Photo } from '@td/core/api/shapes';
import { ageOn, utcDate, type CalendarDate } from '@td/core/rules/age';
import type { Identity } from '@td/core/rules/identity';
import { bandOf, distanceKm, type Cell } from '@td/core/rules/place';
import { onlineSince } from '@td/core/rules/presence';

export interface CardRow extends Cell {
  memberId: string;
  displayName: string;
  birthdate: CalendarDate;
  genderIdentity: Identity;
  identityLabel: string | null;
  pronouns: string | null;
  cardPhotoKey: string | null;
  lastActiveAt: Date | null;
}

export function toPhoto(key: string): Photo {
  return { key, url: `/photos/${key}`, thumbUrl: `/photos/${key}/thumb` };
}

/** Blurs what is private: a birthdate to an age, a position to a band, a time to a dot. */
export function toCard(row: CardRow, viewer: Cell, now: Date): Card {
  return {
    id: row.memberId,
    displayName: row.displayName,
    age: ageOn(row.birthdate, utcDate(now)),
    genderIdentity: row.genderIdentity,
    identityLabel: row.identityLabel,
    pronouns: row.pronouns,
    distanceBand: bandOf(distanceKm(viewer, row)),
    online: row.lastActiveAt !== null && row.lastActiveAt >= onlineSince(now),
    photo: row.cardPhotoKey === null ? null : toPhoto(row.cardPhotoKey),
  };
}

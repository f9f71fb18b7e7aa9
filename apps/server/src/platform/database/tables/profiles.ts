import type { CalendarDate } from '@td/core/rules/age';
import type { Identity } from '@td/core/rules/identity';
import type { PhotoStatus } from '@td/core/rules/photos';
import type { Generated } from 'kysely';

export interface ProfileTables {
  profiles: {
    userId: string;
    birthdate: CalendarDate;
    displayName: string | null;
    genderIdentity: Identity | null;
    interestedIn: Generated<Identity[]>;
    about: Generated<string>;
    pronouns: string | null;
    identityLabel: string | null;
    latCell: number | null;
    lngCell: number | null;
    townId: number | null;
    privateUntil: Date | null;
    filterAgeMin: Generated<number>;
    filterAgeMax: Generated<number>;
    filterDistanceKm: Generated<number>;
    filterIdentities: Identity[] | null;
    identityBit: Generated<number>;
    interestMask: Generated<number>;
    completeness: Generated<number>;
    cardPhotoKey: string | null;
    onboarded: Generated<boolean>;
  };
  photos: { key: string; userId: string; position: number; status: PhotoStatus; createdAt: Date };
  loosePhotoFiles: { key: string; since: Date };
  presence: { userId: string; lastActiveAt: Date };
}

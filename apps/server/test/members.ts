import { randomUUID } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import { latestBirthdateFor, utcDate } from '@td/core/rules/age';
import type { Plan } from '@td/core/rules/entitlement';
import { IDENTITIES } from '@td/core/rules/identity';
import { cellOf, distanceKm, type Coordinates } from '@td/core/rules/place';
import { addDays } from 'date-fns';
import type { FastifyInstance } from 'fastify';
import type { Insertable } from 'kysely';
import { drawPortrait } from '../src/demo/portraits';
import { savePhotoFiles, type PhotoFiles } from '../src/features/photos/files';
import { refreshSummary } from '../src/features/profiles/summary';
import { accessTokenFor, sessionIdIn } from '../src/features/sessions/access-tokens';
import { startSession } from '../src/features/sessions/sessions';
import type { Tables } from '../src/platform/database/database';
import type { Platform } from '../src/platform/platform';
import { createClient } from './client';

export const PASSWORD = 'correct horse battery';
export const BERLIN = { lat: 52.52, lng: 13.41 };

/** A position about this far north of Berlin, to the nearest cell. */
export function kmAway(km: number): Coordinates {
  const kmPerDegree = distanceKm(cellOf({ lat: 0, lng: 0 }), cellOf({ lat: 1, lng: 0 }));
  return { ...BERLIN, lat: BERLIN.lat + km / kmPerDegree };
}

/** Any column of the profile, and these. */
export interface MemberTraits extends Partial<Insertable<Tables['profiles']>> {
  age?: number;
  at?: Coordinates;
  photos?: number;
  plan?: Plan;
  /** With a plan; a week from now unless given. */
  vipUntil?: Date;
  /** With a plan. */
  isPrivate?: boolean;
  online?: boolean;
  role?: 'member' | 'moderator';
  status?: 'active' | 'suspended';
  /** False makes an account that has no profile yet. */
  onboarded?: boolean;
}

const FACES = 12;
const portraits = new Map<string, Promise<PhotoFiles>>();
let passwordHash: Promise<string> | undefined;
let membersMade = 0;

function portrait(face: number, pose: number) {
  const drawn = portraits.get(`${face}:${pose}`) ?? drawPortrait(face, pose);
  portraits.set(`${face}:${pose}`, drawn);
  return drawn;
}

/** By default a free, onboarded trans woman of 30 in Berlin, who is interested in everyone. */
export async function addMember(
  platform: Platform,
  app: FastifyInstance,
  traits: MemberTraits = {},
) {
  const { db, files } = platform;
  const now = platform.clock.now();
  const { age = 30, at = BERLIN, photos = 1, onboarded = true, ...rest } = traits;
  const { plan, vipUntil = addDays(now, 7), isPrivate, online, role, status, ...columns } = rest;
  const number = ++membersMade;
  const userId = columns.userId ?? randomUUID();
  const email = `member${number}@example.org`;
  const displayName = columns.displayName ?? `Member ${number}`;
  const photoKeys = Array.from({ length: onboarded ? photos : 0 }, () => randomUUID());

  const account = { id: userId, authUid: `email:${email}`, email, role, status, createdAt: now };
  const hashed = await (passwordHash ??= hash(PASSWORD));
  await db
    .insertInto('users')
    .values({ ...account, passwordHash: hashed })
    .execute();
  if (plan) {
    const period = { state: 'active', currentPeriodEnd: vipUntil } as const;
    await db
      .insertInto('subscriptions')
      .values({ userId, plan, ...period, providerCustomerId: userId })
      .execute();
  }
  if (onboarded) {
    await db
      .insertInto('profiles')
      .values({
        userId,
        displayName,
        birthdate: latestBirthdateFor(age, utcDate(now)),
        genderIdentity: 'trans_woman',
        interestedIn: [...IDENTITIES],
        privateUntil: isPrivate ? vipUntil : null,
        ...cellOf(at),
        ...columns,
      })
      .execute();
    for (const [position, key] of photoKeys.entries()) {
      await savePhotoFiles(files, key, await portrait(number % FACES, position));
      await db
        .insertInto('photos')
        .values({ key, userId, position, status: 'approved', createdAt: now })
        .execute();
    }
    await refreshSummary(db, userId);
    if (online) await db.insertInto('presence').values({ userId, lastActiveAt: now }).execute();
  }

  const { accessToken: firstToken, refreshToken } = await startSession(platform, userId);
  const sessionId = sessionIdIn(platform, firstToken) ?? '';
  /** Made afresh each time, so that it outlives any move of the clock. */
  const accessToken = () => accessTokenFor(platform, sessionId);
  const member = { id: userId, email, displayName, photoKeys, sessionId, refreshToken };
  return { ...member, accessToken, ...createClient(app, accessToken) };
}

export type TestMember = Awaited<ReturnType<typeof addMember>>;

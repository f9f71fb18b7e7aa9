import type { Device } from '@td/core/api/push';
import type { Database } from '../../platform/database/database';
import { lock } from '../../platform/database/locks';

/** A sign-in has one token, and a token belongs to whoever registered it last. */
export function saveDevice(db: Database, sessionId: string, device: Device): Promise<void> {
  return db.transaction().execute(async (trx) => {
    // Held first, as a sign-out holds it first. One at this very moment leaves nothing behind.
    const session = await trx
      .selectFrom('sessions')
      .select('id')
      .where('id', '=', sessionId)
      .forKeyShare()
      .executeTakeFirst();
    if (!session) return;
    await lock(trx, `device:${device.token}`);
    await deleteToken(trx, device.token);
    await trx
      .insertInto('devices')
      .values({ ...device, sessionId })
      .onConflict((conflict) => conflict.column('sessionId').doUpdateSet(device))
      .execute();
  });
}

export async function deleteDeviceOf(db: Database, sessionId: string): Promise<void> {
  await db.deleteFrom('devices').where('sessionId', '=', sessionId).execute();
}

export async function deleteToken(db: Database, token: string): Promise<void> {
  await db.deleteFrom('devices').where('token', '=', token).execute();
}

export function findDevices(db: Database, userId: string): Promise<Device[]> {
  return db
    .selectFrom('devices')
    .innerJoin('sessions', 'sessions.id', 'devices.sessionId')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['token', 'platform'])
    .where('users.id', '=', userId)
    .where('users.status', '=', 'active')
    .execute();
}

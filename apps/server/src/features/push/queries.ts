import type { Device } from '@td/core/api/push';
import type { Database } from '../../platform/database/database';
import { lock } from '../../platform/database/locks';

/** A sign-in has one token, and a token belongs to whoever registered it last. */
export function saveDevice(db: Database, sessionId: string, device: Device): Promise<void> {
  return db.transaction().execute(async (trx) => {
    await lock(trx, `device:${device.token}`);
    await deleteToken(trx, device.token);
    await trx
      .insertInto('devices')
      .columns(['sessionId', 'token', 'platform'])
      // Selected and held, so that a sign-out at this very moment leaves nothing behind.
      .expression((eb) =>
        eb
          .selectFrom('sessions')
          .select(['id', eb.val(device.token).as('token'), eb.val(device.platform).as('platform')])
          .where('id', '=', sessionId)
          .forKeyShare(),
      )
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

import { accountsApi } from '@td/core/api/accounts';
import { likesApi } from '@td/core/api/likes';
import { privacyApi } from '@td/core/api/privacy';
import { expect, it } from 'vitest';
import { credentials } from '../../../test/accounts';
import { tablesHolding } from '../../../test/history';
import { setUpServer } from '../../../test/setup';

const server = setUpServer();

// Waiting would deadlock with a like or an upload, which go on to lock what the deletion holds.
it('does not wait for a transaction that has added a row about the member', async () => {
  const member = await server.addMember();
  const status = await server.db.transaction().execute(async (trx) => {
    await trx.selectFrom('users').select('id').where('id', '=', member.id).forKeyShare().execute();
    return (await member.send(privacyApi.deleteAccount)).statusCode;
  });
  expect(status).toBe(204);
});

it('leaves no sign-in or listing behind when logins and likes race a deletion', async () => {
  for (let round = 0; round < 5; round++) {
    const [member, other] = [await server.addMember(), await server.addMember()];
    const [login, deletion, swipe] = await Promise.all([
      server.stranger.send(accountsApi.login, credentials(member.email)),
      member.send(privacyApi.deleteAccount),
      other.send(likesApi.swipe, { body: { toUser: member.id, decision: 'like' } }),
    ]);
    expect(deletion.statusCode).toBe(204);
    expect([200, 401]).toContain(login.statusCode);
    expect([200, 404]).toContain(swipe.statusCode);
    expect(await tablesHolding(server, member.id)).not.toContain('sessions');
    expect((await other.call(likesApi.summary)).counts.i_liked).toBe(0);
  }
});

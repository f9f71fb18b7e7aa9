import { chatApi } from '@td/core/api/chat';
import { discoveryApi } from '@td/core/api/discovery';
import { flirtsApi } from '@td/core/api/flirts';
import { likesApi } from '@td/core/api/likes';
import { photosApi } from '@td/core/api/photos';
import { privacyApi } from '@td/core/api/privacy';
import { profilesApi } from '@td/core/api/profiles';
import { sessionsApi } from '@td/core/api/sessions';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { accountCount, logIn, signUp, whoIs } from '../../../test/accounts';
import { bodiesOf } from '../../../test/chat';
import { tableNames } from '../../../test/database';
import { addHistory, dumpTables, tablesHolding } from '../../../test/history';
import type { TestMember } from '../../../test/members';
import { suspend } from '../../../test/safety';
import { setUpServer } from '../../../test/setup';
import { connect } from '../../../test/socket';
import { LISTS_CHANGED } from '../members/notices';
import { photoFileNames } from '../photos/files';
import { purgeDeleted } from './deletion';

const server = setUpServer();
afterEach(() => vi.restoreAllMocks());

const leave = (member: TestMember) => member.call(privacyApi.deleteAccount);
const filesOf = (member: TestMember) =>
  member.photoKeys.flatMap(photoFileNames).filter((name) => server.storedFiles.has(name));

async function runJobsAfter(ms: number) {
  server.clock.advance(ms);
  await server.jobs.runDue();
}

describe('deletion', () => {
  it('hides the member at once, and tells the open apps of their contacts', async () => {
    const { member, friend, conversationId } = await addHistory(server);
    const stranger = await server.addMember();
    const sightings = async () => {
      const responses = await Promise.all([
        stranger.send(discoveryApi.members),
        stranger.send(discoveryApi.online),
        friend.send(discoveryApi.member, { params: { id: member.id } }),
        friend.send(likesApi.list, { query: { segment: 'mutual' } }),
        friend.send(flirtsApi.list, { query: { box: 'sent' } }),
        friend.send(chatApi.list),
      ]);
      const photo = await friend.send(photosApi.full, { params: { key: member.photoKeys[0] } });
      return [...responses.map(({ body }) => body.includes('"Quokka"')), photo.statusCode === 200];
    };
    expect(await sightings()).toEqual(Array(7).fill(true));
    const socket = await connect(server, friend);

    await leave(member);
    expect(await socket.next('stale')).toEqual(LISTS_CHANGED);
    expect(await sightings()).toEqual(Array(7).fill(false));
    expect(await bodiesOf(friend, conversationId)).toHaveLength(2);
  });

  it('ends every sign-in, with its socket and its notifications', async () => {
    const { member } = await addHistory(server);
    const { accessToken, refreshToken } = await logIn(server, member.email);
    const socket = await connect(server, { accessToken: () => accessToken });

    await leave(member);
    await socket.closed;
    expect((await member.refusal(profilesApi.me)).status).toBe(401);
    const refusal = await server.stranger.refusal(sessionsApi.refresh, { body: { refreshToken } });
    expect(refusal.status).toBe(401);
    await expect(logIn(server, member.email)).rejects.toThrow('unauthorized');
    expect(await tablesHolding(server, member.email, 'Quokka-token')).toEqual([]);
  });

  it('lets the address sign up afresh, and the purge spares the new account', async () => {
    const member = await server.addMember();
    await leave(member);
    const again = await signUp(server, member.email);
    expect(await whoIs(server, again)).toMatchObject({ profile: null });

    await runJobsAfter(30 * millisecondsInDay);
    expect(await tablesHolding(server, member.id)).toEqual([]);
    expect((await logIn(server, member.email)).userId).toBe(again.userId);
  });

  it('refuses a suspended address for good', async () => {
    const member = await server.addMember({ status: 'suspended' });
    await leave(member);
    await expect(signUp(server, member.email)).rejects.toThrow('suspended');
    await runJobsAfter(1000 * millisecondsInDay);
    await expect(signUp(server, member.email.toUpperCase())).rejects.toThrow('suspended');
  });
});

describe('the purge', () => {
  const HOLD_NO_MEMBER = [
    'job_turns',
    'member_log',
    'loose_photo_files',
    'mailed_codes',
    'spent_nonces',
    'rate_limits',
    'barred_logins',
  ];

  async function outlastMemberLog() {
    for (let turn = 0; turn < 2; turn++) await runJobsAfter(5 * millisecondsInMinute);
  }

  it('is tried on a history that fills every table with members in it', async () => {
    await addHistory(server);
    const filled = Object.keys(await dumpTables(server));
    const empty = (await tableNames(server.db)).filter((table) => !filled.includes(table));
    expect(HOLD_NO_MEMBER).toEqual(expect.arrayContaining(empty));
  });

  it.each([false, true])('leaves nothing after 30 days (suspended: %s)', async (suspended) => {
    const { member, friend, moderator, conversationId } = await addHistory(server);
    if (suspended) await suspend(moderator, member, 'Quokka made threats');
    await leave(member);
    await outlastMemberLog();
    const traces = [member.id, member.email, 'Quokka', conversationId, ...member.photoKeys];
    const rowsLeft = async () =>
      Object.values(await dumpTables(server))
        .flat()
        .filter((row) => traces.some((trace) => row.includes(trace)));

    const held = await rowsLeft();
    await runJobsAfter(29 * millisecondsInDay);
    expect(await rowsLeft()).toEqual(held);
    expect(await tablesHolding(server, 'Quokka')).toEqual(
      expect.arrayContaining(['feedback_tickets', 'messages', 'profiles', 'reports']),
    );
    expect(filesOf(member)).toHaveLength(4);

    await runJobsAfter(millisecondsInDay);
    expect(await rowsLeft()).toEqual([]);
    expect(filesOf(member)).toEqual([]);
    expect(await server.db.selectFrom('moderationLog').selectAll().execute()).toMatchObject(
      Array(suspended ? 2 : 1).fill({ moderatorId: moderator.id, memberId: null, reason: null }),
    );
    expect((await dumpTables(server)).barred_logins?.length).toBe(suspended ? 1 : undefined);
    expect((await friend.call(profilesApi.me)).onboarded).toBe(true);
    expect(filesOf(friend)).toHaveLength(2);
  });

  it("keeps a purged moderator's log rows, without their id", async () => {
    const { moderator } = await addHistory(server);
    await leave(moderator);
    await outlastMemberLog();
    await runJobsAfter(30 * millisecondsInDay);
    expect(await tablesHolding(server, moderator.id)).toEqual([]);
    expect(await tablesHolding(server, 'dismiss,')).toEqual(['moderation_log']);
  });

  it('goes on past an account whose files cannot be removed, and returns to it', async () => {
    const members = [await server.addMember(), await server.addMember()];
    for (const member of members) await leave(member);
    vi.spyOn(server.log, 'error').mockReturnValue();
    vi.spyOn(server.files, 'remove').mockRejectedValueOnce(new Error('The store is down.'));

    await runJobsAfter(30 * millisecondsInDay);
    expect(await accountCount(server)).toBe(1);
    await runJobsAfter(millisecondsInHour);
    expect(await accountCount(server)).toBe(0);
    expect(server.storedFiles.size).toBe(0);
  });

  it('is safe on several servers at once', async () => {
    const { member, friend, foe } = await addHistory(server);
    for (const leaver of [member, friend, foe]) await leave(leaver);
    const failures = vi.spyOn(server.log, 'error');

    await outlastMemberLog();
    server.clock.advance(30 * millisecondsInDay);
    await Promise.all([purgeDeleted(server), purgeDeleted(server), purgeDeleted(server)]);
    expect(await tablesHolding(server, member.id, friend.id, foe.id)).toEqual([]);
    expect(failures).not.toHaveBeenCalled();
  });
});

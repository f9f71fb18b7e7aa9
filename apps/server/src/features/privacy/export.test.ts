import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { chatApi } from '@td/core/api/chat';
import { moderationApi } from '@td/core/api/moderation';
import { privacyApi } from '@td/core/api/privacy';
import { sql } from 'kysely';
import { afterEach, expect, it, vi } from 'vitest';
import { addMessages, numbered } from '../../../test/chat';
import { tableNames } from '../../../test/database';
import { flirt } from '../../../test/flirts';
import { addHistory, exportOf } from '../../../test/history';
import { block, like, unmatch } from '../../../test/likes';
import type { TestMember } from '../../../test/members';
import { report, suspend } from '../../../test/safety';
import { setUpServer } from '../../../test/setup';
import { readPhotoFile } from '../photos/files';
import { createSpooler } from './spool';

const server = setUpServer();
afterEach(() => vi.restoreAllMocks());

/** The part of the file that each table goes to. */
const EXPORTED = {
  users: 'account',
  profiles: 'profile',
  presence: 'profile',
  photos: 'photos',
  sessions: 'signIns',
  devices: 'signIns',
  subscriptions: 'subscriptions',
  swipes: 'swipes',
  matches: 'matches',
  likes_seen: 'likesSeen',
  flirts: 'flirtsSent',
  conversations: 'conversations',
  conversation_sides: 'conversations',
  messages: 'messagesSent',
  blocks: 'blocks',
  reports: 'reportsMade',
  feedback_tickets: 'contactMessages',
  moderation_log: 'moderatorDecisions',
};
const COPIES_OF_THOSE = ['estrangements', 'like_entries', 'member_changes'];
const ONLY_HASHES = [
  'refresh_tokens',
  'mailed_codes',
  'barred_logins',
  'spent_nonces',
  'rate_limits',
];
const ABOUT_NOBODY = ['job_turns', 'loose_photo_files', 'member_log'];

it('accounts for every table', async () => {
  const { member, moderator } = await addHistory(server);
  await suspend(moderator, member);
  const file = await exportOf(member);

  expect((await tableNames(server.db)).sort()).toEqual(
    [...Object.keys(EXPORTED), ...COPIES_OF_THOSE, ...ONLY_HASHES, ...ABOUT_NOBODY].sort(),
  );
  const empty = Object.values(EXPORTED).filter((part) => Object.keys(file[part]).length === 0);
  expect(empty).toEqual([]);
});

it('holds what the member gave and did, with their photos, and no more', async () => {
  const { member, friend, foe, conversationId } = await addHistory(server);
  const response = await member.send(privacyApi.exportData);
  const { account, profile, photos, leftOut, ...lists } = response.json();
  const createdAt = server.clock.now().toISOString();

  expect(response.headers).toMatchObject({
    'content-type': expect.stringContaining('application/json'),
    'content-disposition': 'attachment; filename="td-data.json"',
    'content-length': String(response.rawPayload.length),
    'cache-control': 'no-store',
  });
  expect(account).toMatchObject({ id: member.id, email: member.email, createdAt });
  expect(profile).toMatchObject({ about: 'Quokka about', birthdate: '1997-01-15', lat: 52.52 });
  expect(profile.lastActiveAt).toBe(createdAt);
  expect(leftOut).toHaveLength(2);
  for (const [index, key] of member.photoKeys.entries()) {
    const jpegBase64 = (await readPhotoFile(server.files, key, 'full'))?.toString('base64');
    expect(photos[index]).toEqual({ key, status: 'approved', createdAt, jpegBase64 });
  }
  expect(lists).toEqual({
    exportedAt: createdAt,
    signIns: [{ createdAt, refreshedAt: createdAt, notifiedOn: 'ios' }],
    subscriptions: [expect.objectContaining({ plan: 'month', state: 'active' })],
    swipes: [{ toUser: friend.id, decision: 'like', undone: false, createdAt }],
    matches: [{ memberId: friend.id, ongoing: true, createdAt }],
    likesSeen: [expect.objectContaining({ segment: 'mutual' })],
    flirtsSent: [{ toUser: friend.id, kind: 'rose', createdAt }],
    flirtsReceived: [
      { fromUser: friend.id, kind: 'wave', seen: false, dismissed: false, createdAt },
    ],
    conversations: [{ id: conversationId, memberId: friend.id, activeAt: createdAt, unread: 1 }],
    messagesSent: [{ conversationId, body: 'Quokka says hello', createdAt }],
    blocks: [{ blocked: foe.id, createdAt }],
    reportsMade: [{ reason: 'harassment', note: 'Quokka reports', createdAt }],
    contactMessages: [{ topic: 'idea', body: 'Quokka has an idea', closedAt: null, createdAt }],
    moderatorDecisions: [],
    actionsAsModerator: [],
  });
  for (const secret of ['$argon2', 'Quokka-token', friend.email]) {
    expect(response.body).not.toContain(secret);
  }
});

it('does not change when others like, report, block or open a chat unseen', async () => {
  const [member, other] = [await server.addMember(), await server.addMember({ plan: 'week' })];
  await flirt(member, other);
  const before = await exportOf(member);

  await like(other, member);
  await other.call(chatApi.open, { body: { memberId: member.id } });
  await report(other, member);
  expect(await exportOf(member)).toEqual(before);
  await block(other, member);
  expect(await exportOf(member)).toEqual(before);
});

it('reads the same whether a match blocked the member, unmatched them or left', async () => {
  const endings = [block, unmatch, (other: TestMember) => other.call(privacyApi.deleteAccount)];
  const files = [];
  for (const end of endings) {
    const [member, other] = [await server.addMember(), await server.addMember()];
    await like(member, other);
    await like(other, member);
    await flirt(other, member);
    await end(other, member);
    const { swipes, matches, flirtsReceived } = await exportOf(member);
    files.push(JSON.stringify({ swipes, matches, flirtsReceived }).replaceAll(other.id, 'other'));
  }
  expect(new Set(files).size).toBe(1);
  expect(files[0]).toContain('"ongoing":false');
});

it('keeps a history longer than one chunk whole, in order and as typed', async () => {
  const [member, other] = [await server.addMember(), await server.addMember()];
  const bodies = numbered(450, '"🏳️‍⚧️"\\\n<b>');
  const conversationId = await addMessages(server, member, other);
  const common = { conversationId, senderId: member.id, createdAt: server.clock.now() };
  const rows = bodies.map((body, position) => ({ ...common, body, position, clientId: body }));
  await server.db.insertInto('messages').values(rows).execute();

  const { messagesSent } = await exportOf(member);
  expect(messagesSent.map(({ body }: { body: string }) => body)).toEqual(bodies);
});

it('works before the birthdate, and with a rejected photo', async () => {
  const newcomer = await server.addMember({ onboarded: false });
  expect(await exportOf(newcomer)).toMatchObject({ profile: null, photos: [], swipes: [] });

  const [member, moderator] = [
    await server.addMember(),
    await server.addMember({ role: 'moderator' }),
  ];
  const params = { key: member.photoKeys[0] ?? '' };
  await moderator.call(moderationApi.reviewPhoto, { params, body: { status: 'rejected' } });
  const file = await exportOf(member);
  expect(file.photos).toMatchObject([{ status: 'rejected', jpegBase64: null }]);
  expect(file.moderatorDecisions).toMatchObject([{ action: 'reject_photo' }]);
  expect(JSON.stringify(file)).not.toContain(moderator.id);
  expect(JSON.stringify(await exportOf(moderator))).not.toContain(member.id);
});

it('refuses, and sends no part of a file, when the store or the database fails', async () => {
  const member = await server.addMember();
  vi.spyOn(server.log, 'error').mockReturnValue();
  const expectRefusal = async () =>
    expect(await member.refusal(privacyApi.exportData)).toMatchObject({ code: 'try_later' });

  vi.spyOn(server.files, 'read')
    .mockRejectedValueOnce(new Error('The store is down.'))
    .mockResolvedValueOnce(undefined);
  await expectRefusal();
  await expectRefusal();

  await sql`alter table feedback_tickets rename to away`.execute(server.db);
  await expectRefusal().finally(() =>
    sql`alter table away rename to feedback_tickets`.execute(server.db),
  );
  expect((await exportOf(member)).photos).toHaveLength(1);
});

it('lets one member hold only three unread downloads', async () => {
  const spool = createSpooler();
  const start = async (userId: string) => (await spool(userId, (write) => write(userId))).stream;
  const [first, ...others] = [
    await start('a'),
    await start('a'),
    await start('a'),
    await start('b'),
  ];
  await expect(start('a')).rejects.toThrow('3 downloads at once');

  await once(first.destroy(), 'close');
  others.push(await start('a'));
  expect(await Promise.all(others.map((stream) => text(stream)))).toEqual(['a', 'a', 'b', 'a']);
});

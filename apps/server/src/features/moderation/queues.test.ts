import { moderationApi } from '@td/core/api/moderation';
import { profilesApi } from '@td/core/api/profiles';
import { safetyApi } from '@td/core/api/safety';
import { expect, it } from 'vitest';
import { suspend } from '../../../test/safety';
import { setUpServer } from '../../../test/setup';
import { hasModerator } from './account-queries';
import { makeModerator } from './appoint';

const server = setUpServer();

it('queues pending photos, and logs each verdict once', async () => {
  const moderator = await server.addMember({ role: 'moderator' });
  const ana = await server.addMember({ photos: 2 });
  await server.db
    .updateTable('photos')
    .set({ status: 'pending' })
    .where('userId', '=', ana.id)
    .execute();
  const { items } = await moderator.call(moderationApi.photos);
  expect(items.map(({ photo }) => photo.key).sort()).toEqual([...ana.photoKeys].sort());

  const [first = '', second = ''] = ana.photoKeys;
  const review = (key: string, status: string) =>
    moderator.send(moderationApi.reviewPhoto, { params: { key }, body: { status } });
  await review(first, 'approved');
  await review(second, 'rejected');
  expect((await review(second, 'approved')).statusCode).toBe(409);

  expect((await ana.call(profilesApi.me)).profile?.photos).toMatchObject([
    { status: 'approved' },
    { status: 'rejected' },
  ]);
  expect(await moderator.call(moderationApi.workload)).toEqual({
    reports: 0,
    photos: 0,
    messages: 0,
  });
  expect((await moderator.call(moderationApi.log)).items).toMatchObject([
    { action: 'reject_photo', member: { id: ana.id } },
    { action: 'approve_photo', member: { id: ana.id } },
  ]);
});

it("brings a suspended member's appeal to the moderators until one closes it", async () => {
  const moderator = await server.addMember({ role: 'moderator' });
  const rex = await server.addMember();
  await suspend(moderator, rex, 'Threats');
  await rex.call(safetyApi.sendFeedback, { body: { topic: 'appeal', body: 'That was not me.' } });

  const { items } = await moderator.call(moderationApi.messages);
  expect(items).toMatchObject([
    { topic: 'appeal', body: 'That was not me.', replyTo: rex.email, suspensionReason: 'Threats' },
  ]);
  const params = { id: items[0]?.id ?? '' };
  await moderator.call(moderationApi.closeMessage, { params });
  expect((await moderator.call(moderationApi.messages)).items).toEqual([]);
  expect(await moderator.refusal(moderationApi.closeMessage, { params })).toMatchObject({
    code: 'conflict',
  });
});

it.each([
  [9, 400],
  [10, 204],
  [2000, 204],
  [2001, 400],
])('answers a Contact Us message of %i flag emoji with %i', async (length, status) => {
  const ana = await server.addMember();
  const body = { topic: 'idea', body: '🏳️‍⚧️'.repeat(length) };
  expect((await ana.send(safetyApi.sendFeedback, { body })).statusCode).toBe(status);
});

it('lets the operator appoint the first moderator by email', async () => {
  const ana = await server.addMember();
  await expect(makeModerator(server, 'nobody@example.org')).rejects.toThrow('No active account');
  expect(await hasModerator(server.db)).toBe(false);

  await makeModerator(server, ` ${ana.email.toUpperCase()} `);
  expect(await hasModerator(server.db)).toBe(true);
  expect((await ana.call(moderationApi.log)).items).toMatchObject([
    { action: 'appoint', moderator: null, member: { id: ana.id } },
  ]);
});

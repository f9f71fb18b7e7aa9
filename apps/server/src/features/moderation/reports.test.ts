import { randomUUID } from 'node:crypto';
import { moderationApi } from '@td/core/api/moderation';
import { profilesApi } from '@td/core/api/profiles';
import { safetyApi } from '@td/core/api/safety';
import { beforeEach, describe, expect, it } from 'vitest';
import { addMessages } from '../../../test/chat';
import { like } from '../../../test/likes';
import type { TestMember } from '../../../test/members';
import { queueReport, report, suspend } from '../../../test/safety';
import { setUpServer } from '../../../test/setup';
import { connect } from '../../../test/socket';
import { LISTS_CHANGED } from '../members/notices';

const server = setUpServer();
let moderator: TestMember, ana: TestMember, rex: TestMember;

beforeEach(async () => {
  moderator = await server.addMember({ role: 'moderator', displayName: 'Mo' });
  ana = await server.addMember({ displayName: 'Ana', online: true });
  rex = await server.addMember({ displayName: 'Rex', about: '<b>hi</b>', pronouns: 'he/him' });
});

const queue = async () => (await moderator.call(moderationApi.reports)).items;
const detail = (id: string) => moderator.call(moderationApi.report, { params: { id } });
const log = async () => (await moderator.call(moderationApi.log)).items;

describe('a report', () => {
  it('keeps the profile text and the last 20 messages, but no former name', async () => {
    const bodies = Array.from({ length: 21 }, (_, index) => `Message ${index}`);
    await addMessages(server, rex, ana, ...bodies);
    await addMessages(server, ana, rex, 'Stop');
    await addMessages(server, rex, moderator, 'To somebody else');
    const id = await queueReport(moderator, ana, rex, { note: ' <i>note</i> ' });
    await rex.call(profilesApi.update, { body: { about: 'Tidied up', displayName: 'Max' } });

    const found = await detail(id);
    expect(found).toMatchObject({ note: '<i>note</i>', reported: { displayName: 'Max' } });
    expect(found.evidence).toMatchObject({ about: '<b>hi</b>', pronouns: 'he/him' });
    expect(found.evidence.messages.map(({ from, body }) => [from, body])).toEqual([
      ...bodies.slice(2).map((body) => ['reported', body]),
      ['reporter', 'Stop'],
    ]);
    expect(
      JSON.stringify(await server.db.selectFrom('reports').selectAll().execute()),
    ).not.toContain('Rex');
  });

  it('is answered alike for a hidden and an unknown id, and queued only for the first', async () => {
    await rex.call(safetyApi.block, { body: { userId: ana.id } });
    for (const userId of [rex.id, randomUUID()]) {
      const answer = await ana.send(safetyApi.report, { body: { userId, reason: 'fake' } });
      expect([answer.statusCode, answer.body]).toEqual([204, '']);
    }
    expect(await queue()).toMatchObject([{ reported: { id: rex.id }, note: '' }]);
    expect(await moderator.call(moderationApi.workload)).toMatchObject({ reports: 1 });
  });

  it("comes with both members' records and the other reports", async () => {
    const earlier = await queueReport(moderator, ana, rex, { reason: 'fake' });
    await moderator.call(moderationApi.dismiss, { params: { id: earlier } });
    await ana.call(safetyApi.block, { body: { userId: rex.id } });

    expect(await detail(await queueReport(moderator, ana, rex))).toMatchObject({
      photos: [{ key: rex.photoKeys[0] }],
      reportedRecord: {
        age: 30,
        blockedBy: 1,
        blocking: 0,
        reportsReceived: { open: 1, dismissed: 1, actioned: 0 },
      },
      reporterRecord: {
        blockedBy: 0,
        blocking: 1,
        reportsMade: { open: 1, dismissed: 1, actioned: 0 },
      },
      otherReports: [{ id: earlier, reason: 'fake', state: 'dismissed' }],
    });
  });

  it('about a moderator is for the other moderators only', async () => {
    const other = await server.addMember({ role: 'moderator' });
    const params = { id: await queueReport(other, ana, moderator) };
    expect(await queue()).toEqual([]);
    for (const route of [moderationApi.report, moderationApi.dismiss]) {
      expect(await moderator.refusal(route, { params })).toMatchObject({ code: 'unavailable' });
    }
  });

  it('is decided once, however many decide at the same moment', async () => {
    const params = { id: await queueReport(moderator, ana, rex) };
    const answers = await Promise.all([
      moderator.send(moderationApi.dismiss, { params }),
      moderator.send(moderationApi.suspend, { params, body: { reason: 'Threats' } }),
    ]);
    expect(answers.map(({ statusCode }) => statusCode).sort()).toEqual([204, 409]);
    expect(await log()).toHaveLength(1);
  });

  it('waits its turn in a paged queue, oldest first', async () => {
    const notes = Array.from({ length: 32 }, (_, index) => `Note ${index}`);
    for (const note of notes) {
      server.clock.advance(1);
      await report(ana, rex, { note });
    }
    const first = await moderator.call(moderationApi.reports);
    const second = await moderator.call(moderationApi.reports, {
      query: { cursor: first.nextCursor ?? '' },
    });
    expect([...first.items, ...second.items].map(({ note }) => note)).toEqual(notes);
  });
});

describe('a suspension', () => {
  it("takes effect at once, on an open socket and in others' lists too", async () => {
    await like(ana, rex);
    const socket = await connect(server, rex);
    await suspend(moderator, rex, 'Threats in chat');

    await socket.closed;
    expect(await rex.refusal(safetyApi.blocked)).toMatchObject({ code: 'suspended' });
    expect(await rex.call(profilesApi.me)).toMatchObject({ suspensionReason: 'Threats in chat' });
    await expect(like(moderator, rex)).rejects.toThrow('unavailable');
    expect(server.eventsFor(ana.id)).toContainEqual(LISTS_CHANGED);
  });

  it('needs a reason and a member who has not left, or the report stays open', async () => {
    const params = { id: await queueReport(moderator, ana, rex) };
    const attempt = (reason: string) =>
      moderator.refusal(moderationApi.suspend, { params, body: { reason } });
    expect(await attempt('  ')).toMatchObject({ code: 'invalid' });
    await server.db
      .updateTable('users')
      .set({ status: 'deleted' })
      .where('id', '=', rex.id)
      .execute();
    expect(await attempt('Threats')).toMatchObject({ code: 'conflict' });
    expect(await queue()).toMatchObject([{ reported: { status: 'deleted' } }]);
    expect(await log()).toEqual([]);
  });

  it('can be lifted, and both steps are logged with who and when', async () => {
    server.clock.advance(60_000);
    await suspend(moderator, rex, 'Threats');
    const at = server.clock.now().toISOString();
    expect((await moderator.call(moderationApi.suspended)).items).toEqual([
      { member: { id: rex.id, displayName: 'Rex', status: 'suspended' }, reason: 'Threats', at },
    ]);

    const params = { userId: rex.id };
    await moderator.call(moderationApi.reinstate, { params });
    expect(await rex.call(profilesApi.me)).toMatchObject({
      status: 'active',
      suspensionReason: null,
    });
    expect(await moderator.refusal(moderationApi.reinstate, { params })).toMatchObject({
      code: 'conflict',
    });
    const entry = { moderator: { id: moderator.id }, member: { id: rex.id }, createdAt: at };
    expect(await log()).toMatchObject([
      { ...entry, action: 'reinstate' },
      { ...entry, action: 'suspend', reason: 'Threats' },
    ]);
  });
});

it('keeps only log rows without the id or the reason once a member is erased', async () => {
  await addMessages(server, rex, ana, 'Quoted in evidence');
  await report(rex, ana);
  await ana.call(safetyApi.block, { body: { userId: rex.id } });
  await rex.call(safetyApi.sendFeedback, {
    body: { topic: 'help', body: 'A question about likes' },
  });
  await suspend(moderator, rex, 'Rex made threats');
  await server.db.deleteFrom('users').where('id', '=', rex.id).execute();

  for (const table of ['reports', 'blocks', 'feedbackTickets'] as const) {
    expect(await server.db.selectFrom(table).selectAll().execute()).toEqual([]);
  }
  expect(await log()).toMatchObject([{ action: 'suspend', member: null, reason: null }]);
});

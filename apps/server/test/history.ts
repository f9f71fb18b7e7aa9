import { flirtsApi } from '@td/core/api/flirts';
import { likesApi } from '@td/core/api/likes';
import { moderationApi } from '@td/core/api/moderation';
import { privacyApi } from '@td/core/api/privacy';
import { pushApi } from '@td/core/api/push';
import { safetyApi } from '@td/core/api/safety';
import { sql } from 'kysely';
import { addMessages } from './chat';
import { tableNames } from './database';
import { flirt } from './flirts';
import { block, like } from './likes';
import type { TestMember } from './members';
import { queueReport, report } from './safety';
import type { TestServer } from './server';

/** A VIP who has used every feature. Every text by or about them holds the word "Quokka". */
export async function addHistory(server: TestServer) {
  const member = await server.addMember({
    displayName: 'Quokka',
    about: 'Quokka about',
    pronouns: 'Quokka/they',
    identityLabel: 'Quokka label',
    photos: 2,
    plan: 'month',
    online: true,
  });
  const friend = await server.addMember({ displayName: 'Friend', online: true });
  const foe = await server.addMember({ displayName: 'Foe' });
  const moderator = await server.addMember({ role: 'moderator' });

  await like(member, friend);
  await like(friend, member);
  await member.call(likesApi.markSeen, { body: { segment: 'mutual' } });
  await flirt(member, friend, 'rose');
  await flirt(friend, member, 'wave');
  await friend.call(flirtsApi.setDismissed, {
    params: { memberId: member.id },
    body: { dismissed: true },
  });
  const conversationId = await addMessages(server, member, friend, 'Quokka says hello');
  await addMessages(server, friend, member, 'A secret, Quokka');
  await member.call(pushApi.register, { body: { token: 'Quokka-token', platform: 'ios' } });
  await member.call(safetyApi.sendFeedback, {
    body: { topic: 'idea', body: 'Quokka has an idea' },
  });
  await report(member, foe, { note: 'Quokka reports' });
  await block(member, foe);
  await block(foe, member);
  const id = await queueReport(moderator, friend, member, { note: 'Reporting Quokka' });
  await moderator.call(moderationApi.dismiss, { params: { id } });
  return { member, friend, foe, moderator, conversationId };
}

export async function exportOf(member: TestMember) {
  const response = await member.send(privacyApi.exportData);
  if (response.statusCode !== 200) throw new Error(`The export was refused: ${response.body}`);
  return response.json();
}

/** Every row of every table that has any, as text. */
export async function dumpTables({ db }: TestServer) {
  const dump: Record<string, string[]> = {};
  for (const table of await tableNames(db)) {
    const { rows } = await sql<{ text: string }>`
      select source::text as text from ${sql.table(table)} source order by 1`.execute(db);
    if (rows.length > 0) dump[table] = rows.map(({ text }) => text);
  }
  return dump;
}

export async function tablesHolding(server: TestServer, ...traces: string[]) {
  return Object.entries(await dumpTables(server))
    .filter(([, rows]) => rows.some((row) => traces.some((trace) => row.includes(trace))))
    .map(([table]) => table)
    .sort();
}

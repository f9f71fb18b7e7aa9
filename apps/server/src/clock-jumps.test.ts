import { profilesApi } from '@td/core/api/profiles';
import { millisecondsInDay } from 'date-fns/constants';
import { expect, test } from 'vitest';
import { addMessages, chattingPair, numbered } from '../test/chat';
import { BERLIN } from '../test/members';
import { setUpServer } from '../test/setup';
import { createJobs } from './platform/jobs';
import { createLocalLimit } from './platform/limits';

const server = setUpServer();

/** Runs `work` while the clock is a year fast, and then puts the clock right. */
async function whileClockIsFast(work: () => unknown) {
  server.clock.advance(365 * millisecondsInDay);
  await work();
  server.clock.advance(-365 * millisecondsInDay);
}

test('jobs go on running after the clock is put right', async () => {
  let runs = 0;
  const jobs = createJobs(server.db, server.clock, server.log);
  jobs.every(1000, 'count', async () => runs++);
  await whileClockIsFast(jobs.runDue);

  await jobs.runDue();
  await jobs.runDue();
  expect(runs).toBe(2);
});

test('a shared limit does not last until the wrong time comes round', async () => {
  const ash = await server.addMember();
  const move = () => ash.send(profilesApi.setLocation, { body: BERLIN });
  await whileClockIsFast(() => Promise.all(Array.from({ length: 30 }, move)));
  expect((await move()).statusCode).toBe(200);
});

test('nor does a limit that is counted in the process', async () => {
  const limit = { name: 'test', max: 1, windowMs: 1000, description: '' };
  const count = createLocalLimit(limit, server.clock);
  await whileClockIsFast(() => count('ash'));
  expect(() => count('ash')).not.toThrow();
  expect(() => count('ash')).toThrow('Try again later');
});

test('nor the limit on messages', async () => {
  const { ada, bo, id, adaSocket } = await chattingPair(server);
  await whileClockIsFast(() => addMessages(server, ada, bo, ...numbered(60)));
  expect(await adaSocket.say(id, 'Still there?')).toMatchObject({ type: 'message.ack' });
});

test('a server that is a little behind another keeps to its limits and turns', async () => {
  let runs = 0;
  const jobs = createJobs(server.db, server.clock, server.log);
  jobs.every(60_000, 'count', async () => runs++);
  const limit = { name: 'test', max: 1, windowMs: 60_000, description: '' };
  await jobs.runDue();
  await server.limits.spend(limit, 'ash');

  server.clock.advance(-5000);
  await jobs.runDue();
  expect(runs).toBe(1);
  await expect(server.limits.spend(limit, 'ash')).rejects.toThrow('Try again later');
});

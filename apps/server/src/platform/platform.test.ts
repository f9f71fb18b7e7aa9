import { Writable } from 'node:stream';
import { profilesApi } from '@td/core/api/profiles';
import { describe, expect, test } from 'vitest';
import { setUpServer } from '../../test/setup';
import { createJobs } from './jobs';
import { createLog } from './log';

const server = setUpServer();

describe('a local server', () => {
  const statusFor = async (host: string) =>
    (await server.app.inject({ url: '/health', headers: { host } })).statusCode;

  test.each(['localhost:3000', 'LOCALHOST', '127.0.0.1:80', '[::1]:3000'])(
    'answers %s',
    async (host) => {
      expect(await statusFor(host)).toBe(200);
    },
  );

  test.each(['td.example', 'localhost.td.example', '127.0.0.1.td.example:3000'])(
    'refuses %s',
    async (host) => {
      expect(await statusFor(host)).toBe(403);
    },
  );
});

test.each(['application/x-www-form-urlencoded', 'text/plain', 'application/json'])(
  'a request without a body may call itself %s',
  async (type) => {
    const member = await server.addMember();
    const answer = await member.send(profilesApi.heartbeat, { headers: { 'content-type': type } });
    expect(answer.statusCode).toBe(204);
  },
);

test('a member gets 600 requests a minute', async () => {
  const [member, other] = [await server.addMember(), await server.addMember()];
  for (let request = 0; request < 600; request++) await member.call(profilesApi.heartbeat);
  server.clock.advance(58_500);

  const refused = await member.send(profilesApi.me);
  expect([refused.statusCode, refused.headers['retry-after']]).toEqual([429, '2']);
  await other.call(profilesApi.me);
  server.clock.set(refused.json().error.retryAt);
  await member.call(profilesApi.me);
});

test('a shared limit lets exactly its number through, however they race', async () => {
  const limit = { name: 'test', max: 5, windowMs: 1000, description: '5 a second' };
  const burst = async () => {
    const uses = Array.from({ length: 20 }, () => server.limits.spend(limit, 'someone'));
    return (await Promise.allSettled(uses)).filter(({ status }) => status === 'fulfilled').length;
  };
  expect(await burst()).toBe(5);
  server.clock.advance(999);
  expect(await burst()).toBe(0);
  server.clock.advance(1);
  expect(await burst()).toBe(5);
});

test('a job runs once a turn, on one of several servers', async () => {
  let runs = 0;
  const servers = [1, 2, 3].map(() => createJobs(server.db, server.clock, server.log));
  for (const jobs of servers) jobs.every(1000, 'count', async () => runs++);
  const runEverywhere = () => Promise.all(servers.map((jobs) => jobs.runDue()));

  await runEverywhere();
  server.clock.advance(999);
  await runEverywhere();
  expect(runs).toBe(1);
  server.clock.advance(1);
  await runEverywhere();
  expect(runs).toBe(2);
});

test("a job on a server's own memory runs on every server, at every check", async () => {
  let runs = 0;
  const servers = [1, 2, 3].map(() => createJobs(server.db, server.clock, server.log));
  for (const jobs of servers) jobs.onEachServer('count', async () => runs++);
  for (const jobs of [...servers, ...servers]) await jobs.runDue();
  expect(runs).toBe(6);
});

test('a logged error keeps its kind and place, and not its words', () => {
  let logged = '';
  const destination = new Writable({
    write(line, _encoding, done) {
      logged += line;
      done();
    },
  });
  const error = Object.assign(new TypeError('No mailbox\n    at ada@example.org'), { code: 'E1' });
  createLog('info', destination).error({ err: error }, 'failed');
  expect(JSON.parse(logged).err).toMatchObject({ type: 'TypeError', code: 'E1' });
  expect(logged).toContain('platform.test.ts');
  expect(logged).not.toContain('ada@');
});

import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { placesApi } from '@td/core/api/places';
import { profilesApi } from '@td/core/api/profiles';
import { expect, test } from 'vitest';
import { freePort } from '../../../../tooling/free-port';
import { DATABASE_KINDS, newDeployment, startServer } from '../../test/deployment';
import { runCommand } from '../../test/process';
import { joinAs, joinAsCouple } from '../../test/remote';
import { connect } from '../../test/socket';

test('a data folder is private, serves one server, and keeps its members', async () => {
  const env = await newDeployment('embedded');
  const first = await startServer(env);
  const member = await joinAs(first, 'Robin');

  for (const args of [['serve'], ['moderator', member.email], ['backup', 'unwritten']]) {
    const { status, output } = await runCommand(args, { ...env, PORT: '0' });
    expect([status, output]).toEqual([1, expect.stringContaining('in use by a running server')]);
  }
  for (const name of ['.', ...readdirSync(env.DATA_DIR)]) {
    expect(statSync(join(env.DATA_DIR, name)).mode & 0o077, name).toBe(0);
  }

  await connect(first, member);
  expect((await first.stop()).status).toBe(0);
  expect((await runCommand(['moderator', ' ROBIN@example.org'], env)).status).toBe(0);

  const second = await startServer(env);
  expect(await member.call(second, profilesApi.me)).toMatchObject({
    role: 'moderator',
    profile: { displayName: 'Robin', birthdate: '1995-03-15' },
  });
  expect((await member.fetch(second, member.photo.url)).status).toBe(200);
});

test.each(DATABASE_KINDS)('kill -9 loses no acknowledged write on %s', async (kind) => {
  const env = await newDeployment(kind);
  let server = await startServer(env);
  const member = await joinAs(server, 'Robin');
  let acknowledged = 0;

  for (const writesBeforeKill of [15, 40]) {
    const write = () =>
      member.call(server, profilesApi.update, { body: { about: String(acknowledged + 1) } });
    for (let count = 0; count < writesBeforeKill; count++, acknowledged++) await write();
    const [underWay] = await Promise.allSettled([write(), server.kill()]);

    server = await startServer(env);
    const { profile } = await member.call(server, profilesApi.me);
    const allowed = underWay.status === 'fulfilled' ? [] : [acknowledged];
    expect([...allowed, acknowledged + 1]).toContain(Number(profile?.about));
  }
});

test('logs are JSON without personal data, and metrics have a port of their own', async () => {
  const metricsPort = await freePort();
  const server = await startServer({
    ...(await newDeployment('PostgreSQL')),
    METRICS_PORT: String(metricsPort),
  });
  const { ada, kit, conversationId } = await joinAsCouple(server);
  await ada.call(server, placesApi.search, { query: { q: 'Portland' } });
  await ada.fetch(server, `/members/${kit.id}`);
  await (await connect(server, ada)).say(conversationId, 'between us');

  const metrics = await (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text();
  expect(metrics).toContain('_count{method="GET",route="/members/:id",status="200"} 1');
  expect(metrics).toContain('open_sockets 1');
  expect((await fetch(`${server.url}/metrics`)).status).toBe(404);

  const { output } = await server.stop();
  const lines = output.trim().split('\n');
  expect(lines.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ method: 'GET', route: '/cities', status: 200 }),
  );
  for (const secret of [ada.email, ada.accessToken(), kit.id, 'Portland', 'between us', '52.52']) {
    expect(output + metrics).not.toContain(secret);
  }
});

test.each([
  [['serve'], { PORT: 'eighty' }, 1, 'PORT'],
  [['serve'], { DATA_DIR: '/dev/null/data' }, 1, 'DATA_DIR'],
  [['restore', 'no-such-file'], {}, 1, 'no-such-file cannot be read'],
  [['backup'], {}, 2, 'Usage'],
  [['constructor'], {}, 2, 'Usage'],
])('%j with %j stops and says why', async (args, env, status, cause) => {
  expect(await runCommand(args, env)).toEqual({ status, output: expect.stringContaining(cause) });
});

test('a database that is not there stops the server with the name of its setting', async () => {
  const DATABASE_URL = `postgres://someone:hunter2@127.0.0.1:${await freePort()}/td`;
  const { status, output } = await runCommand([], { DATA_DIR: ':memory:', DATABASE_URL });
  expect([status, output]).toEqual([1, expect.stringContaining('DATABASE_URL cannot be used')]);
  expect(output).not.toContain('hunter2');
});

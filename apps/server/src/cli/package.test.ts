import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { accountsApi } from '@td/core/api/accounts';
import { discoveryApi } from '@td/core/api/discovery';
import { placesApi } from '@td/core/api/places';
import { expect, test } from 'vitest';
import { callOverHttp } from '../../test/http';
import { newDeployment, scratchFolder, startServer } from '../../test/deployment';
import { remoteMember } from '../../test/remote';

const WEB_BUNDLE_LIMIT_BYTES = 1_000_000;

async function installTarball() {
  const folder = await scratchFolder();
  const npm = (...args: string[]) => execFileSync('npm', args, { encoding: 'utf8', stdio: 'pipe' });
  const tarball = npm('pack', '--ignore-scripts', '--pack-destination', folder).trim();
  npm('install', '--global', '--prefer-offline', '--prefix', folder, join(folder, tarball));
  return join(folder, 'bin', 'transgender-dating');
}

test('the tarball, installed elsewhere, serves the demo and the app', async () => {
  const server = await startServer(await newDeployment('embedded'), 'demo', await installTarball());

  await expect.poll(server.output).toContain(server.url);
  const [, email = '', password = ''] = /(\S+@\S+) +(\S.*)/.exec(server.output()) ?? [];
  const session = await callOverHttp(server.url, '', accountsApi.login, {
    body: { email, password },
  });
  const member = remoteMember(session.userId, session.accessToken);
  const { items } = await member.call(server, discoveryApi.members);
  expect(items.length).toBeGreaterThan(10);
  expect((await member.fetch(server, items[0]?.photo?.thumbUrl ?? '')).status).toBe(200);
  const towns = await member.call(server, placesApi.search, { query: { q: 'bogota' } });
  expect(towns.items[0]?.name).toBe('Bogotá');

  const page = await fetch(server.url);
  expect(page.url).toBe(`${server.url}/app/`);
  const script = /<script src="([^"]+)"/.exec(await page.text())?.[1];
  const { headers } = await fetch(server.url + script, { headers: { 'accept-encoding': 'gzip' } });
  expect(headers.get('content-encoding')).toBe('gzip');
  expect(headers.get('cache-control')).toContain('immutable');
  expect(Number(headers.get('content-length'))).toBeLessThanOrEqual(WEB_BUNDLE_LIMIT_BYTES);
}, 300_000);

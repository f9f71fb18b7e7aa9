import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { photosApi } from '@td/core/api/photos';
import { profilesApi } from '@td/core/api/profiles';
import { AwsClient } from 'aws4fetch';
import { expect, onTestFinished, test } from 'vitest';
import { freePort } from '../../../../tooling/free-port';
import { findSeaweed } from '../../../../tooling/programs';
import { newDeployment, scratchFolder, startServer } from '../../test/deployment';
import { launch } from '../../test/process';
import { addPortrait, joinAs } from '../../test/remote';

const weed = findSeaweed() ?? '';
const KEYS = { accessKeyId: 'photos', secretAccessKey: 'a-secret-for-tests' };

async function startSeaweed() {
  const folder = await scratchFolder();
  const config = join(folder, 's3.json');
  const credentials = [{ accessKey: KEYS.accessKeyId, secretKey: KEYS.secretAccessKey }];
  writeFileSync(
    config,
    JSON.stringify({ identities: [{ name: 'td', credentials, actions: ['Admin'] }] }),
  );

  const [port, masterPort] = [await freePort(), await freePort()];
  const flags = [
    `-dir=${folder}`,
    '-ip=127.0.0.1',
    '-s3',
    `-s3.config=${config}`,
    `-s3.port=${port}`,
  ];
  for (const name of ['volume.port', 'filer.port']) {
    flags.push(`-${name}=${await freePort()}`, `-${name}.grpc=${await freePort()}`);
  }
  flags.push(
    `-master.port=${masterPort}`,
    `-master.port.grpc=${await freePort()}`,
    `-s3.port.grpc=${await freePort()}`,
    '-s3.port.iceberg=0',
    '-master.electionTimeout=1s',
  );
  const store = launch(weed, ['server', ...flags]);
  onTestFinished(async () => void (await store.kill()));
  await store.listensOn(port);

  const endpoint = `http://127.0.0.1:${port}`;
  const bucket = new AwsClient({ ...KEYS, service: 's3', region: 'us-east-1' });
  expect((await bucket.fetch(`${endpoint}/photos`, { method: 'PUT' })).ok).toBe(true);
  // Left to make its volumes on demand, a new store holds writes up for some ten seconds.
  const grow = `http://127.0.0.1:${masterPort}/vol/grow?collection=photos&count=7`;
  await expect.poll(async () => (await fetch(grow)).ok, { timeout: 60_000 }).toBe(true);
  const fileCount = async () =>
    (await (await bucket.fetch(`${endpoint}/photos`)).text()).split('<Key>').length - 1;
  return { pid: store.pid, endpoint, fileCount };
}

test.runIf(weed)('photos live in an S3 store, and outlast its outage', async () => {
  const store = await startSeaweed();
  const env = {
    ...(await newDeployment('PostgreSQL')),
    S3_ENDPOINT: store.endpoint,
    S3_BUCKET: 'photos',
    S3_ACCESS_KEY_ID: KEYS.accessKeyId,
    S3_SECRET_ACCESS_KEY: KEYS.secretAccessKey,
  };
  const server = await startServer(env);
  const member = await joinAs(server, 'Robin');
  await addPortrait(server, member.accessToken());
  expect(await store.fileCount()).toBe(4);
  expect(readdirSync(env.DATA_DIR)).not.toContain('photos');

  process.kill(store.pid, 'SIGSTOP');
  const refused = await member.fetch(server, member.photo.url);
  expect(await refused.json()).toMatchObject({ error: { code: 'try_later' } });
  expect((await member.call(server, profilesApi.me)).profile?.photos).toHaveLength(2);
  process.kill(store.pid, 'SIGCONT');

  expect((await member.fetch(server, member.photo.url)).status).toBe(200);
  await member.call(server, photosApi.remove, { params: { key: member.photo.key } });
  expect(await store.fileCount()).toBe(2);
});

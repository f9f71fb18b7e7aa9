import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { expect, onTestFinished, test } from 'vitest';
import { createS3Store } from './s3-store';

async function storeThat(answers: RequestListener) {
  const server = createServer(answers).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  return createS3Store({
    endpoint: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    name: 'photos',
    region: 'us-east-1',
    accessKeyId: 'none',
    secretAccessKey: 'none',
  });
}

test('a store that stumbles is asked again, twice', async () => {
  const statuses = [500, 503, 200, 500, 500, 500];
  const store = await storeThat((_, response) =>
    response.writeHead(statuses.shift() ?? 200).end('photo'),
  );
  expect(await store.read('one')).toEqual(Buffer.from('photo'));
  await expect(store.read('two')).rejects.toMatchObject({ code: 500 });
});

test('a store that never answers is given up on, whatever is collected meanwhile', async () => {
  const store = await storeThat((request) => request.resume());
  setFlagsFromString('--expose-gc');
  const collecting = setInterval(runInNewContext('gc'), 1000);
  onTestFinished(() => clearInterval(collecting));

  const attempts = [
    store.read('one'),
    store.write('two', Buffer.from('photo')),
    store.remove('three'),
  ];
  const timedOut = { status: 'rejected', reason: { name: 'TimeoutError' } };
  expect(await Promise.allSettled(attempts)).toMatchObject([timedOut, timedOut, timedOut]);
}, 20_000);

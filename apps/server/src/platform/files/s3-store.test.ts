import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { expect, onTestFinished, test } from 'vitest';
import { createS3Store } from './s3-store';

test('a store that never answers is given up on, whatever is collected meanwhile', async () => {
  const silence = createServer((socket) => socket.resume()).listen(0, '127.0.0.1');
  await once(silence, 'listening');
  setFlagsFromString('--expose-gc');
  const collecting = setInterval(runInNewContext('gc'), 1000);
  onTestFinished(() => {
    clearInterval(collecting);
    silence.close();
  });

  const store = createS3Store({
    endpoint: `http://127.0.0.1:${(silence.address() as AddressInfo).port}`,
    name: 'photos',
    region: 'us-east-1',
    accessKeyId: 'none',
    secretAccessKey: 'none',
  });
  const attempts = [
    store.read('one'),
    store.write('two', Buffer.from('photo')),
    store.remove('three'),
  ];
  const timedOut = { status: 'rejected', reason: { name: 'TimeoutError' } };
  expect(await Promise.allSettled(attempts)).toMatchObject([timedOut, timedOut, timedOut]);
}, 20_000);

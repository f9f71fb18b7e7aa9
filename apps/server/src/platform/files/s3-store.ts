import { setTimeout as sleep } from 'node:timers/promises';
import { AwsClient } from 'aws4fetch';
import type { FileStore } from './file-store';

const TIMEOUT_MS = 5000;
/** A healthy store still answers 500 or 503 now and then, and expects to be asked again. */
const ATTEMPTS = 3;
const RETRY_DELAY_MS = 100;

interface Bucket {
  endpoint: string;
  name: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

class StoreError extends Error {
  /** The HTTP status, under the name that the log keeps. */
  constructor(readonly code: number) {
    super(`The photo store answered ${code}.`);
  }
}

/** A private bucket in any S3-compatible store, addressed by path. */
export function createS3Store({ endpoint, name: bucket, ...credentials }: Bucket): FileStore {
  const client = new AwsClient({ ...credentials, service: 's3' });
  const base = `${endpoint.replace(/\/$/, '')}/${bucket}`;

  async function request(method: string, name: string, body?: Buffer): Promise<Buffer | undefined> {
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    for (let attempt = 1; ; attempt++) {
      // Not the client's own fetch: it puts the signal on a Request, and Node forgets a Request's
      // signal once that is garbage-collected.
      const response = await fetch(await client.sign(`${base}/${name}`, { method, body }), {
        signal,
      });
      const bytes = Buffer.from(await response.arrayBuffer());
      if (response.ok) return bytes;
      // A missing bucket is a 404 too, and must not pass for a missing photo.
      if (response.status === 404 && bytes.includes('NoSuchKey')) return undefined;
      if (response.status < 500 || attempt === ATTEMPTS) throw new StoreError(response.status);
      await sleep(attempt * RETRY_DELAY_MS);
    }
  }

  return {
    async write(name, bytes) {
      await request('PUT', name, bytes);
    },
    read: (name) => request('GET', name),
    async remove(name) {
      await request('DELETE', name);
    },
  };
}

import { AwsClient } from 'aws4fetch';
import type { FileStore } from './file-store';

const TIMEOUT_MS = 5000;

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
    const signed = await client.sign(`${base}/${name}`, { method, body });
    // Not on the request: Node forgets a Request's signal once that is garbage-collected.
    const response = await fetch(signed, { signal: AbortSignal.timeout(TIMEOUT_MS) });
    const bytes = Buffer.from(await response.arrayBuffer());
    if (response.ok) return bytes;
    // A missing bucket is a 404 too, and must not pass for a missing photo.
    if (response.status === 404 && bytes.includes('NoSuchKey')) return undefined;
    throw new StoreError(response.status);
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

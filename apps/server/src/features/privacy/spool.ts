/**
 * A download is written in full before its first byte is sent, so that a failure on the way is an
 * ordinary refusal. It waits on disk, since a long history may not fit in memory.
 */
import { randomUUID } from 'node:crypto';
import { open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { millisecondsInMinute } from 'date-fns/constants';
import { Refusal } from '../../platform/refusal';

/** Together these bound the disk space that one member can hold by never reading. */
const DOWNLOADS_AT_ONCE = 3;
const LONGEST_DOWNLOAD_MS = 15 * millisecondsInMinute;

export type Write = (text: string) => Promise<void>;
type Fill = (write: Write) => Promise<void>;

interface Download {
  stream: Readable;
  size: number;
}

async function spoolToDisk(fill: Fill): Promise<Download> {
  const path = join(tmpdir(), randomUUID());
  const file = await open(path, 'wx+', 0o600);
  try {
    // Without a name the file is gone once it is closed, even by a crash.
    await unlink(path);
    await fill((text) => file.appendFile(text));
    const { size } = await file.stat();
    return { stream: file.createReadStream({ start: 0 }), size };
  } catch (error) {
    await file.close();
    throw error;
  }
}

export function createSpooler(): (userId: string, fill: Fill) => Promise<Download> {
  const underWay = new Set<{ userId: string }>();

  return async (userId, fill) => {
    if ([...underWay].filter((turn) => turn.userId === userId).length >= DOWNLOADS_AT_ONCE) {
      const limit = `${DOWNLOADS_AT_ONCE} downloads at once`;
      throw new Refusal('try_later', `The limit is ${limit}. Try again shortly.`);
    }
    const turn = { userId };
    underWay.add(turn);
    const download = await spoolToDisk(fill).catch((error: unknown) => {
      underWay.delete(turn);
      throw error;
    });
    const deadline = setTimeout(
      () => download.stream.destroy(new Error('The download took too long.')),
      LONGEST_DOWNLOAD_MS,
    ).unref();
    download.stream.once('close', () => {
      clearTimeout(deadline);
      underWay.delete(turn);
    });
    return download;
  };
}

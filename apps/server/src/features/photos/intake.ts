import { photosApi } from '@td/core/api/photos';
import { PHOTO_LIMITS } from '@td/core/rules/photos';
import { Mutex } from 'async-mutex';
import type { FastifyRequest } from 'fastify';
import { createQueue } from '../../platform/queue';
import { invalidField, Refusal } from '../../platform/refusal';
import type { PhotoFiles } from './files';
import { processPhoto } from './processing';

const FIELD = photosApi.upload.upload;
/** A photo, and room for the form around it. */
const MAX_REQUEST_BYTES = PHOTO_LIMITS.bytes + 64 * 1024;
const MEBIBYTE = 2 ** 20;
const MAX_MEBIBYTES_IN_MEMORY = 24;

// Not in bytes: each release of the queue's semaphore loops once for every place that is free.
const inMemory = createQueue(MAX_MEBIBYTES_IN_MEMORY, {
  longestWaitMs: 30_000,
  apology: 'Many photos are arriving right now. Try again shortly.',
});
const turns = new Map<string, Mutex>();

function tooLarge(): Refusal {
  return new Refusal('too_large', `A photo may be at most ${PHOTO_LIMITS.bytes / MEBIBYTE} MiB.`);
}

function noPhoto(): Refusal {
  return invalidField(FIELD, `Send one JPEG or PNG in the multipart field "${FIELD}".`);
}

async function readFile(request: FastifyRequest, declaredBytes: number): Promise<Buffer> {
  // The sender may have left while it waited, and the parser would then wait for ever.
  if (request.raw.destroyed) throw noPhoto();
  const limits = { fileSize: PHOTO_LIMITS.bytes + 1, files: 1, fields: 8, fieldSize: 1024 };
  const part = await request.file({ limits, throwFileSizeLimit: false });
  if (part?.fieldname !== FIELD) throw noPhoto();

  // Filled as it arrives: joining megabytes at the end would hold up every other request.
  const file = Buffer.allocUnsafeSlow(declaredBytes);
  let size = 0;
  // The parser's own toBuffer() would read to the end of an oversized file before it refused.
  for await (const chunk of part.file as AsyncIterable<Buffer>) {
    size += chunk.copy(file, size);
    if (size > PHOTO_LIMITS.bytes) throw tooLarge();
  }
  return file.subarray(0, size);
}

/** One upload per member at a time, so that nobody can hold all the memory with slow ones. */
async function inTurn<Result>(userId: string, work: () => Promise<Result>): Promise<Result> {
  const turn = turns.get(userId) ?? new Mutex();
  turns.set(userId, turn);
  try {
    return await turn.runExclusive(work);
  } finally {
    if (!turn.isLocked()) turns.delete(userId);
  }
}

/** Reads and processes an upload. Until there is room for it in memory, it waits on the wire. */
export async function receivePhoto(userId: string, request: FastifyRequest): Promise<PhotoFiles> {
  const declaredBytes = Number(request.headers['content-length']) || MAX_REQUEST_BYTES;
  const receive = async (): Promise<PhotoFiles> => {
    const bytes = await readFile(request, declaredBytes).catch((error: unknown) => {
      throw error instanceof Refusal ? error : noPhoto();
    });
    return processPhoto(bytes);
  };

  try {
    if (declaredBytes > MAX_REQUEST_BYTES) throw tooLarge();
    const mebibytes = Math.ceil(declaredBytes / MEBIBYTE);
    return await inTurn(userId, () => inMemory(receive, mebibytes));
  } finally {
    // Discards what is still on its way. Closing instead could cost the sender our answer.
    request.raw.unpipe().resume();
  }
}

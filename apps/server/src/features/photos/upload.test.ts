import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { photosApi } from '@td/core/api/photos';
import { profilesApi } from '@td/core/api/profiles';
import { PHOTO_LIMITS } from '@td/core/rules/photos';
import { afterEach, expect, it, vi } from 'vitest';
import { plainImage, uploadPhoto } from '../../../test/images';
import type { TestMember } from '../../../test/members';
import { setUpServer } from '../../../test/setup';
import { addPhoto } from './album';
import { LOOSE_FILE_GRACE_MS } from './loose-files';

const server = setUpServer();
const jpeg = await plainImage(60, 80).jpeg().toBuffer();
const MEGABYTE = Buffer.alloc(2 ** 20);
const PART_START = '--b\r\nContent-Disposition: form-data; name="photo"; filename="p.jpg"\r\n\r\n';

afterEach(() => vi.restoreAllMocks());

const photosOf = async (member: TestMember) => (await member.call(profilesApi.me)).profile?.photos;

/** An upload over a real connection, of which only the start has been sent. */
function startUpload(member: TestMember, headers = {}) {
  const upload = request(`${server.url}/photos`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${member.accessToken()}`,
      'content-type': 'multipart/form-data; boundary=b',
      ...headers,
    },
  });
  upload.on('error', () => undefined).write(PART_START);
  return upload;
}

async function sweep() {
  server.clock.advance(LOOSE_FILE_GRACE_MS);
  await server.jobs.runDue();
}

it('completes onboarding, and stores the two sizes but not the original', async () => {
  const member = await server.addMember({ photos: 0 });
  const response = await uploadPhoto(member, jpeg);
  expect(response.json()).toMatchObject({ order: 0, status: 'approved' });
  expect(await member.call(profilesApi.me)).toMatchObject({
    onboarded: true,
    profile: { photos: [response.json()] },
  });
  await sweep();
  expect(server.storedFiles.size).toBe(2);
  expect([...server.storedFiles.values()]).not.toContainEqual(jpeg);
});

it('takes a file of exactly 10 MiB, and not one byte more', async () => {
  const member = await server.addMember();
  const padded = (size: number) => Buffer.concat([jpeg], size);
  expect((await uploadPhoto(member, padded(PHOTO_LIMITS.bytes))).statusCode).toBe(200);
  expect((await uploadPhoto(member, padded(PHOTO_LIMITS.bytes + 1))).json().error).toEqual({
    code: 'too_large',
    message: 'A photo may be at most 10 MiB.',
  });
});

it.each([
  ['declared', { 'content-length': 100 * MEGABYTE.length }, 0],
  ['undeclared', {}, 11],
])('refuses 100 MB, %s, without waiting for the rest', async (_, headers, megabytesSent) => {
  const upload = startUpload(await server.addMember(), headers);
  for (let sent = 0; sent < megabytesSent; sent++) upload.write(MEGABYTE);
  const [response] = await once(upload, 'response');
  expect(await json(response)).toMatchObject({ error: { code: 'too_large' } });
  upload.destroy();
});

it('goes on after uploads that were broken off', async () => {
  const member = await server.addMember();
  for (let tries = 0; tries < 5; tries++) {
    const upload = startUpload(member);
    await new Promise((resolve) => upload.write(MEGABYTE, resolve));
    upload.destroy();
  }
  expect((await uploadPhoto(member, jpeg)).json()).toMatchObject({ order: 1 });
});

it('refuses bad requests with a 4xx and keeps nothing of them', async () => {
  const member = await server.addMember({ photos: 0 });
  const multipart = (type: string, body: string) =>
    member.send(photosApi.upload, { body, headers: { 'content-type': type } });
  const responses = [
    await uploadPhoto(member, Buffer.from('\0\0\0\x18ftypheic')),
    await uploadPhoto(member, jpeg.subarray(0, 100)),
    await uploadPhoto(member, jpeg, 'picture'),
    await member.send(photosApi.upload, { body: {} }),
    await member.send(photosApi.upload),
    await multipart('multipart/form-data', 'no boundary'),
    await multipart('multipart/form-data; boundary=b', `${PART_START}no end`),
    await multipart('multipart/form-data; boundary=b', '--b--'),
    await uploadPhoto(await server.addMember({ onboarded: false }), jpeg),
  ];
  expect(responses.map(({ statusCode }) => statusCode)).toEqual([
    415, 400, 400, 400, 400, 400, 400, 400, 403,
  ]);
  expect(await photosOf(member)).toEqual([]);
  expect(server.storedFiles.size).toBe(0);
});

it('refuses a seventh photo, also when several race for the last place', async () => {
  const member = await server.addMember({ photos: 5 });
  // Below the route, as if each had come to a different server.
  const racers = Array.from({ length: 6 }, () =>
    addPhoto(member.id, server, { full: jpeg, thumb: jpeg }),
  );
  const results = await Promise.allSettled(racers);
  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  expect((await uploadPhoto(member, jpeg)).json().error.code).toBe('conflict');
  expect(await photosOf(member)).toHaveLength(6);
  expect(server.storedFiles.size).toBe(12);
});

it('answers try_later when the store fails, and sweeps up what was written', async () => {
  const member = await server.addMember({ photos: 0 });
  vi.spyOn(server.log, 'error').mockImplementation(() => undefined);
  vi.spyOn(server.files, 'write').mockRejectedValueOnce(new Error('The disk is full.'));
  expect((await uploadPhoto(member, jpeg)).json().error.code).toBe('try_later');
  expect(await photosOf(member)).toEqual([]);
  await sweep();
  expect(server.storedFiles.size).toBe(0);
});

it('removes a photo while the store is down, and its files once it is back', async () => {
  const member = await server.addMember({ photos: 2 });
  const params = { key: member.photoKeys[0] };
  vi.spyOn(server.files, 'remove').mockRejectedValue(new Error('The store is down.'));
  await member.call(photosApi.remove, { params });
  expect(await member.refusal(photosApi.full, { params })).toMatchObject({ code: 'unavailable' });
  vi.restoreAllMocks();
  await sweep();
  expect(server.storedFiles.size).toBe(2);
});

import { randomUUID } from 'node:crypto';
import { photosApi } from '@td/core/api/photos';
import { profilesApi, type Me } from '@td/core/api/profiles';
import { describe, expect, it } from 'vitest';
import { plainImage, uploadPhoto } from '../../../test/images';
import { block, like } from '../../../test/likes';
import type { MemberTraits, TestMember } from '../../../test/members';
import { report } from '../../../test/safety';
import { setUpServer } from '../../../test/setup';
import { reviewPhoto } from './review';

const server = setUpServer({ env: { PHOTO_REVIEW: 'manual' } });
const jpeg = await plainImage(60, 80).jpeg().toBuffer();

const keysIn = ({ profile }: Me) => profile?.photos.map(({ key }) => key);
const addPending = async (member: TestMember) => (await uploadPhoto(member, jpeg)).json().key;

/** Both sizes must agree, and a refusal must look like that for a key that never existed. */
async function sees(viewer: TestMember, key: string) {
  const [full, thumb, unknown] = await Promise.all([
    viewer.send(photosApi.full, { params: { key } }),
    viewer.send(photosApi.thumb, { params: { key } }),
    viewer.send(photosApi.full, { params: { key: randomUUID() } }),
  ]);
  expect(thumb.statusCode).toBe(full.statusCode);
  if (full.statusCode === 200) {
    expect(full.headers).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': 'no-store',
    });
  } else expect([full.statusCode, full.body]).toEqual([404, unknown.body]);
  return full.statusCode === 200;
}

async function cardPhotoOf(member: TestMember) {
  const profile = server.db
    .selectFrom('profiles')
    .select('cardPhotoKey')
    .where('userId', '=', member.id);
  return (await profile.executeTakeFirstOrThrow()).cardPhotoKey;
}

describe('fetching', () => {
  it.each<MemberTraits>([
    { interestedIn: ['man'] },
    { plan: 'week', isPrivate: true },
    { status: 'suspended' },
  ])('hides the photo of a member who is %j', async (traits) => {
    const owner = await server.addMember(traits);
    expect(await sees(await server.addMember(), owner.photoKeys[0])).toBe(false);
  });

  it('checks who sees whom afresh on every fetch', async () => {
    const owner = await server.addMember({ plan: 'week', isPrivate: true });
    const viewer = await server.addMember();
    await like(owner, viewer);
    expect(await sees(viewer, owner.photoKeys[0])).toBe(true);
    await block(owner, viewer);
    expect(await sees(viewer, owner.photoKeys[0])).toBe(false);
  });

  it('shows a newcomer their own photo and no other', async () => {
    const newcomer = await server.addMember({ displayName: null });
    expect(await sees(newcomer, newcomer.photoKeys[0])).toBe(true);
    expect(await sees(newcomer, (await server.addMember()).photoKeys[0])).toBe(false);
  });

  it('shows a moderator a hidden member only once they are reported', async () => {
    const moderator = await server.addMember({ role: 'moderator' });
    const owner = await server.addMember({ interestedIn: ['man'] });
    expect(await sees(moderator, owner.photoKeys[0])).toBe(false);
    await report(await server.addMember({ genderIdentity: 'man' }), owner);
    expect(await sees(moderator, owner.photoKeys[0])).toBe(true);
  });
});

describe('review', () => {
  it('keeps a photo to its owner and the moderators until it is approved', async () => {
    const owner = await server.addMember({ photos: 0 });
    const viewers = [
      owner,
      await server.addMember({ role: 'moderator' }),
      await server.addMember(),
    ];
    const key = await addPending(owner);
    expect((await owner.call(profilesApi.me)).onboarded).toBe(true);
    expect(await Promise.all(viewers.map((viewer) => sees(viewer, key)))).toEqual([
      true,
      true,
      false,
    ]);
    expect(await cardPhotoOf(owner)).toBeNull();

    await reviewPhoto(server, key, 'approved');
    expect(await sees(viewers[2], key)).toBe(true);
    expect(await cardPhotoOf(owner)).toBe(key);
  });

  it('deletes a rejected photo for good, and leaves its owner onboarded', async () => {
    const owner = await server.addMember({ photos: 0 });
    const key = await addPending(owner);
    await reviewPhoto(server, key, 'rejected');
    expect(server.storedFiles.size).toBe(0);
    expect(await owner.call(profilesApi.me)).toMatchObject({
      onboarded: true,
      profile: { completeness: 30, photos: [{ key, status: 'rejected' }] },
    });
    await expect(reviewPhoto(server, key, 'approved')).rejects.toMatchObject({ code: 'conflict' });

    const next = await addPending(owner);
    expect(keysIn(await owner.call(profilesApi.me))).toEqual([next]);
  });
});

describe('arranging', () => {
  it('puts the first photo on the card', async () => {
    const member = await server.addMember({ photos: 3 });
    const keys = member.photoKeys.toReversed();
    expect(keysIn(await member.call(photosApi.reorder, { body: { keys } }))).toEqual(keys);
    expect(await cardPhotoOf(member)).toBe(keys[0]);
  });

  it('refuses an order that leaves out, repeats or adds a photo', async () => {
    const member = await server.addMember({ photos: 2 });
    const [one, other] = member.photoKeys;
    for (const keys of [[one], [one, one], [one, randomUUID()], [one, other, randomUUID()]]) {
      expect(await member.refusal(photosApi.reorder, { body: { keys } })).toMatchObject({
        code: 'invalid',
      });
    }
  });

  it('never removes the last photo, even when removals race', async () => {
    const member = await server.addMember({ photos: 3 });
    const removals = member.photoKeys.map((key) =>
      member.send(photosApi.remove, { params: { key } }),
    );
    expect((await Promise.all(removals)).map(({ statusCode }) => statusCode).sort()).toEqual([
      200, 200, 409,
    ]);
    expect(server.storedFiles.size).toBe(2);
  });

  it("cannot remove another member's photo", async () => {
    const params = { key: (await server.addMember({ photos: 2 })).photoKeys[0] };
    const stranger = await server.addMember({ photos: 2 });
    expect(await stranger.refusal(photosApi.remove, { params })).toMatchObject({
      code: 'unavailable',
    });
  });
});

import { createCipheriv } from 'node:crypto';
import { crc32 } from 'node:zlib';
import { photosApi } from '@td/core/api/photos';
import sharp, { type Color } from 'sharp';
import type { TestMember } from './members';

export const plainImage = (width: number, height: number, background: Color = 'teal') =>
  sharp({ create: { width, height, channels: 3, background } });

/** Repeatable noise in grains of `grain` pixels: harder to compress than any photograph. */
export function noisyImage(width: number, height: number, grain = 1) {
  const raw = { width: width / grain, height: height / grain, channels: 3 } as const;
  const stream = createCipheriv('aes-128-ctr', Buffer.alloc(16), Buffer.alloc(16));
  return sharp(stream.update(Buffer.alloc(raw.width * raw.height * 3)), { raw }).resize(width);
}

/** A tiny PNG whose header claims another size. */
export async function pngClaiming(width: number, height: number) {
  const png = await plainImage(8, 8).png().toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

export async function colourAt(image: Buffer, left: number, top: number) {
  return [...(await sharp(image).extract({ left, top, width: 1, height: 1 }).raw().toBuffer())];
}

/** The raw response to an upload. The file always calls itself a JPEG. */
export async function uploadPhoto(member: TestMember, bytes: Buffer, field = 'photo') {
  const form = new FormData();
  form.append(field, new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' }), 'photo.jpg');
  const encoded = new Response(form);
  return member.send(photosApi.upload, {
    body: Buffer.from(await encoded.arrayBuffer()),
    headers: { 'content-type': encoded.headers.get('content-type') ?? '' },
  });
}

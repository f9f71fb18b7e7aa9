import { PHOTO_LIMITS } from '@td/core/rules/photos';
import { Mutex } from 'async-mutex';
import sharp, { type Sharp } from 'sharp';
import { invalidField, Refusal } from '../../platform/refusal';
import type { PhotoFiles } from './files';

// One image at a time on one thread, with nothing cached: the other cores, and most of Node's
// thread pool, stay free for browsing, and memory is that of a single decode.
sharp.cache(false);
sharp.concurrency(1);
const oneAtATime = new Mutex();

/** sharp would also decode SVG, GIF and more, so it never sees a file that starts otherwise. */
const SIGNATURES = [Buffer.from('ffd8ff', 'hex'), Buffer.from('89504e470d0a1a0a', 'hex')];

/** Longer than any panorama. Memory grows with a row's length, however few rows there are. */
const MAX_SIDE = 30_000;

const FULL_QUALITY = 84;
/** The area is that of 432×576: two and a half pixels for each point of a tile. */
const THUMB = { bytes: 40_000, pixels: 432 * 576, qualities: [76, 62, 48], shrinkBy: 0.85 };

interface Bitmap {
  pixels: Buffer;
  width: number;
  height: number;
}

const open = ({ pixels, width, height }: Bitmap): Sharp =>
  sharp(pixels, { raw: { width, height, channels: 3 } });

function refuseAsBroken(): never {
  throw invalidField('photo', 'This image is damaged or incomplete. Choose another.');
}

/** Reads only the header, so a refusal costs neither a decode nor a turn in the queue. */
async function checkHeader(bytes: Buffer): Promise<void> {
  if (!SIGNATURES.some((signature) => bytes.subarray(0, signature.length).equals(signature))) {
    throw new Refusal('unsupported_type', 'A photo must be a JPEG or a PNG.');
  }
  const { width, height } = await sharp(bytes, { limitInputPixels: false, failOn: 'error' })
    .metadata()
    .catch(refuseAsBroken);
  if (width * height > PHOTO_LIMITS.pixels) {
    throw new Refusal(
      'too_large',
      `A photo may be at most ${PHOTO_LIMITS.pixels / 1e6} megapixels.`,
    );
  }
  if (Math.max(width, height) > MAX_SIDE) {
    throw new Refusal('too_large', `A photo may be at most ${MAX_SIDE} pixels wide or high.`);
  }
}

/** Bare pixels, so that no metadata can reach what is encoded from them. */
async function decode(bytes: Buffer): Promise<Bitmap> {
  const { longEdge } = PHOTO_LIMITS;
  // Some cameras write JPEGs that draw harmless warnings, so only errors refuse.
  const { data, info } = await sharp(bytes, { autoOrient: true, failOn: 'error' })
    // Left alone, sharp works on 16-bit images in Display P3 and never converts them back.
    .pipelineColourspace('srgb')
    .resize(longEdge, longEdge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuseAsBroken);
  return { pixels: data, width: info.width, height: info.height };
}

/** Gives up quality first and size after, until the thumbnail fits its budget. */
async function encodeThumb(bitmap: Bitmap): Promise<Buffer> {
  let scale = Math.min(1, Math.sqrt(THUMB.pixels / (bitmap.width * bitmap.height)));
  for (; ; scale *= THUMB.shrinkBy) {
    for (const quality of THUMB.qualities) {
      const thumb = await open(bitmap)
        .resize(Math.ceil(bitmap.width * scale))
        .jpeg({ quality, mozjpeg: true })
        .toBuffer();
      if (thumb.length <= THUMB.bytes) return thumb;
    }
  }
}

/** Turns an upload into the stored sizes: upright, in sRGB, never enlarged, without metadata. */
export async function processPhoto(bytes: Buffer): Promise<PhotoFiles> {
  await checkHeader(bytes);
  return oneAtATime.runExclusive(async () => {
    const bitmap = await decode(bytes);
    const full = await open(bitmap).jpeg({ quality: FULL_QUALITY }).toBuffer();
    return { full, thumb: await encodeThumb(bitmap) };
  });
}

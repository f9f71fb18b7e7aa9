import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { colourAt, noisyImage, plainImage, pngClaiming } from '../../../test/images';
import { processPhoto } from './processing';

const near = (colour: number[], tolerance = 6) =>
  colour.map((level) => expect.toSatisfy((found) => Math.abs(found - level) <= tolerance));

describe('a stored photo', () => {
  it('is upright and 810×1080 from a 4000×3000 JPEG with orientation 6', async () => {
    const redLeftHalf = {
      input: await plainImage(2000, 3000, 'red').jpeg().toBuffer(),
      left: 0,
      top: 0,
    };
    const sideways = plainImage(4000, 3000, 'blue').composite([redLeftHalf]);
    const { full } = await processPhoto(
      await sideways.withMetadata({ orientation: 6 }).jpeg().toBuffer(),
    );
    expect(await sharp(full).metadata()).toMatchObject({
      format: 'jpeg',
      width: 810,
      height: 1080,
    });
    expect(await colourAt(full, 800, 10)).toEqual(near([255, 0, 0]));
    expect(await colourAt(full, 10, 1070)).toEqual(near([0, 0, 255]));
  });

  it.each([
    [300, 200],
    [1, 1],
    [1080, 1],
    [1, 1080],
  ])('is never enlarged from %i×%i', async (width, height) => {
    for (const file of Object.values(
      await processPhoto(await plainImage(width, height).png().toBuffer()),
    )) {
      expect(await sharp(file).metadata()).toMatchObject({ width, height });
    }
  });

  it.each(['srgb', 'rgb16', 'b-w', 'grey16'])(
    'has white corners where a %s PNG is clear',
    async (space) => {
      const disc = '<svg width="64" height="64"><circle cx="32" cy="32" r="16"/></svg>';
      const { full } = await processPhoto(
        await sharp(Buffer.from(disc)).toColourspace(space).png().toBuffer(),
      );
      expect(await colourAt(full, 0, 0)).toEqual(near([255, 255, 255]));
      expect(await colourAt(full, 32, 32)).toEqual(near([0, 0, 0]));
    },
  );

  it('has no metadata, in either size, from a JPEG with a GPS position', async () => {
    const exif = {
      IFD0: { Artist: 'A former name' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 0/1' },
    };
    const original = await plainImage(600, 800)
      .withExif(exif)
      .withIccProfile('p3')
      .jpeg()
      .toBuffer();
    expect(original.includes('A former name')).toBe(true);
    for (const file of Object.values(await processPhoto(original))) {
      const { exif, icc, xmp, iptc } = await sharp(file).metadata();
      expect([exif, icc, xmp, iptc].filter(Boolean)).toEqual([]);
      expect(file.includes('A former name')).toBe(false);
    }
  });

  const brick = () => plainImage(64, 64, { r: 200, g: 80, b: 60 });
  it.each([
    ['CMYK', () => brick().withIccProfile('cmyk').jpeg()],
    ['Display P3', () => brick().withIccProfile('p3').jpeg()],
    ['16-bit', () => brick().toColourspace('rgb16').png()],
    ['16-bit sRGB', () => brick().toColourspace('rgb16').withIccProfile('srgb').png()],
    ['16-bit Display P3', () => brick().toColourspace('rgb16').withIccProfile('p3').png()],
    ['palette', () => brick().png({ palette: true })],
  ])('keeps the colours of a %s image, in sRGB', async (_, draw) => {
    const { full } = await processPhoto(await draw().toBuffer());
    expect(await sharp(full).metadata()).toMatchObject({ space: 'srgb', depth: 'uchar' });
    expect(await colourAt(full, 32, 32)).toEqual(near([200, 80, 60]));
  });

  it.each([
    [12, 432],
    [2, 200],
  ])('has a thumbnail within 40 KB for noise in grains of %i pixels', async (grain, minWidth) => {
    const { thumb } = await processPhoto(await noisyImage(816, 1080, grain).jpeg().toBuffer());
    expect(thumb.length).toBeLessThanOrEqual(40_000);
    expect((await sharp(thumb).metadata()).width).toBeGreaterThanOrEqual(minWidth);
  });
});

describe('an image is refused', () => {
  it.each([
    ['HEIC', async () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')],
    ['SVG', async () => Buffer.from('<svg width="8" height="8"/>')],
    ['GIF', () => plainImage(8, 8).gif().toBuffer()],
    ['WebP', () => plainImage(8, 8).webp().toBuffer()],
    ['nothing', async () => Buffer.alloc(0)],
  ])('as %s, naming JPEG and PNG', async (_, bytes) => {
    await expect(processPhoto(await bytes())).rejects.toMatchObject({
      code: 'unsupported_type',
      message: expect.stringMatching(/JPEG.*PNG/),
    });
  });

  it.each(['jpeg', 'png'] as const)('when a %s is cut short', async (format) => {
    const whole = await noisyImage(200, 200).toFormat(format).toBuffer();
    for (const length of [12, whole.length / 2, whole.length - 200]) {
      await expect(processPhoto(whole.subarray(0, length))).rejects.toMatchObject({
        code: 'invalid',
      });
    }
  });

  it.each([30_000, 8001])('from its header alone when it claims %i pixels a side', async (side) => {
    await expect(processPhoto(await pngClaiming(side, side))).rejects.toMatchObject({
      code: 'too_large',
      message: expect.stringContaining('64 megapixels'),
    });
  });

  it('when it is a million pixels wide, however few it has in all', async () => {
    await expect(processPhoto(await pngClaiming(1_000_000, 60))).rejects.toMatchObject({
      code: 'too_large',
    });
  });
});

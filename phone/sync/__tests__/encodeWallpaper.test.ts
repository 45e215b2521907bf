import { randomBytes } from 'node:crypto';
import sharp, { type Sharp } from 'sharp';
import { encodeWallpaper, getCropRectangle, type DecodedImage } from '../encodeWallpaper';

/** Like the device's decoder: upright pixels in, a JPEG without metadata out. */
async function decodeWithSharp(pipeline: Sharp): Promise<DecodedImage> {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  const openPixels = () => sharp(data, { raw: info });
  return {
    width: info.width,
    height: info.height,
    cropAndResize: ({ originX, originY, ...size }, width) =>
      decodeWithSharp(
        openPixels()
          .extract({ left: originX, top: originY, ...size })
          .resize({ width, kernel: 'nearest' }),
      ),
    encodeJpeg: async (quality) =>
      (
        await openPixels()
          .jpeg({ quality: quality * 100 })
          .toBuffer()
      ).toString('base64'),
    releaseMemory: () => undefined,
  };
}

async function encodePhoto(
  photo: Sharp,
  onProgress: (fraction: number) => void = () => undefined,
): Promise<Buffer> {
  return Buffer.from(
    await encodeWallpaper(() => decodeWithSharp(photo.autoOrient()), 'photo', onProgress),
    'base64',
  );
}

function createNoise(width: number, height: number): Sharp {
  return sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } });
}

function createFill(width: number, height: number, background: string): Sharp {
  return sharp({ create: { width, height, channels: 4, background } });
}

it.each<[string, () => Sharp | Promise<Sharp>]>([
  ['a noisy 48-megapixel photo', () => createNoise(8000, 6000)],
  ['a panorama', () => createNoise(12_000, 1500)],
  ['a portrait', () => createNoise(3024, 4032)],
  [
    'a transparent PNG',
    async () => sharp(await createFill(2000, 2000, '#00000000').png().toBuffer()),
  ],
  ['a 200 px image', () => createNoise(200, 200)],
])('encodes %s as a 16:9 JPEG of at most 700 KB', async (_name, createPhoto) => {
  const jpeg = await encodePhoto(await createPhoto());
  const { format, width, height } = await sharp(jpeg).metadata();

  expect(format).toBe('jpeg');
  expect(width / height).toBeCloseTo(16 / 9, 1);
  expect(jpeg.length).toBeLessThanOrEqual(700_000);
});

it.each([
  [4032, 1920],
  [200, 200],
])('encodes a plain photo of width %d at width %d', async (width, expected) => {
  const jpeg = await encodePhoto(createFill(width, width, '#336699'));

  expect((await sharp(jpeg).metadata()).width).toBe(expected);
});

it('re-encodes a rotated JPEG with a GPS tag upright and without metadata', async () => {
  const darkTopPhoto = await createFill(4032, 1512, '#FFFFFF')
    .extend({ top: 1512, background: '#000000' })
    .withMetadata({ orientation: 3 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();

  const jpeg = await encodePhoto(sharp(darkTopPhoto));
  const [topLeftBrightness] = await sharp(jpeg).raw().toBuffer();

  expect(topLeftBrightness).toBe(255);
  expect((await sharp(jpeg).metadata()).exif).toBeUndefined();
});

it('reports progress for each attempt', async () => {
  const onProgress = jest.fn();

  await encodePhoto(createNoise(1920, 1080), onProgress);

  expect(onProgress.mock.calls.slice(0, 3)).toEqual([[1 / 2], [2 / 3], [3 / 4]]);
});

it('crops a portrait around its centre', () => {
  expect(getCropRectangle({ width: 1600, height: 2900 })).toEqual({
    originX: 0,
    originY: 1000,
    width: 1600,
    height: 900,
  });
});

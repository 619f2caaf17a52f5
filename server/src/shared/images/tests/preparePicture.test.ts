import { readFile } from 'node:fs/promises';
import type { FileKind } from '@aplomb/core';
import { fileTypeFromBuffer } from 'file-type';
import sharp, { type Sharp } from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';
import { WorkerPool } from '../../workers/WorkerPool';
import { preparePicture } from '../preparePicture';

const workers = new WorkerPool();
afterAll(() => workers.close());

function plain(width: number, height: number, background = 'red') {
  return sharp({ create: { width, height, channels: 4, background } });
}

/** Red on the left, blue on the right. */
function halves() {
  return plain(32, 32).extend({ right: 32, background: 'blue' });
}

/** Encoded by libheif, because sharp cannot write HEIC. */
function halvesInHeic() {
  return readFile(new URL('./halves.heic', import.meta.url));
}

async function prepare(source: Sharp | Buffer, kind: FileKind = 'photo') {
  const bytes = Buffer.isBuffer(source) ? source : await source.toBuffer();
  const mimeType = (await fileTypeFromBuffer(bytes))?.mime ?? '';
  const picture = await preparePicture(workers, { bytes, mimeType }, kind);
  return sharp(picture.bytes);
}

/** Red, green and blue, each on or off. */
async function colourAt(image: Sharp, left: number, top: number) {
  const pixel = image.clone().extract({ left, top, width: 1, height: 1 });
  return [...(await pixel.raw().toBuffer())].map(level =>
    Math.round(level / 255),
  );
}

describe('a photo', () => {
  it.each(['jpeg', 'png', 'webp'] as const)(
    'in %s becomes a JPEG',
    async format => {
      const photo = await prepare(halves().toFormat(format));

      expect(await photo.metadata()).toMatchObject({
        format: 'jpeg',
        width: 64,
      });
    },
  );

  it('in HEIC becomes a JPEG of the same picture', async () => {
    const photo = await prepare(await halvesInHeic());

    expect((await photo.metadata()).format).toBe('jpeg');
    expect(await colourAt(photo, 56, 8)).toEqual([0, 0, 1]);
  });

  it.each([
    { orientation: 3, width: 64, corner: [0, 0, 1] },
    { orientation: 6, width: 32, corner: [1, 0, 0] },
    { orientation: 8, width: 32, corner: [0, 0, 1] },
  ])(
    'with orientation $orientation is turned upright',
    async ({ orientation, width, corner }) => {
      const photo = await prepare(
        halves().withMetadata({ orientation }).jpeg(),
      );

      expect((await photo.metadata()).width).toBe(width);
      expect(await colourAt(photo, 4, 4)).toEqual(corner);
    },
  );

  it('is brought down to 2048 px', async () => {
    const photo = await prepare(plain(3_000, 4_000).jpeg());

    expect(await photo.metadata()).toMatchObject({
      width: 1_536,
      height: 2_048,
    });
  });

  it('gets white behind what was transparent', async () => {
    const photo = await prepare(plain(8, 8, 'transparent').png());

    expect(await colourAt(photo, 4, 4)).toEqual([1, 1, 1]);
  });

  it('in CMYK keeps its colours', async () => {
    const photo = await prepare(
      halves().removeAlpha().toColourspace('cmyk').jpeg(),
    );

    expect(await colourAt(photo, 4, 4)).toEqual([1, 0, 0]);
  });
});

describe('a picture of a document', () => {
  it('keeps every pixel of an A3 scan at 300 dpi', async () => {
    const scan = await prepare(plain(4_961, 3_508).jpeg(), 'document');

    expect((await scan.metadata()).width).toBe(4_961);
  });

  it('stays lossless if it was', async () => {
    const drawing = await prepare(halves().png(), 'document');

    expect((await drawing.metadata()).format).toBe('png');
  });
});

it.each(['photo', 'document'] as const)(
  'strips the location from a %s',
  async kind => {
    const place = { GPSLatitudeRef: 'N', GPSLatitude: '45/1 46/1 0/1' };

    const picture = await prepare(
      halves().withExif({ IFD3: place }).jpeg(),
      kind,
    );

    expect((await picture.metadata()).exif).toBeUndefined();
  },
);

it('refuses more than 50 megapixels', async () => {
  await expect(prepare(plain(10_000, 5_001).png())).rejects.toMatchObject({
    code: 'too_many_pixels',
  });
});

it.each([
  ['JPEG', () => plain(800, 800).jpeg().toBuffer()],
  ['HEIC', halvesInHeic],
])('refuses a %s whose end is missing', async (_, whole) => {
  const cut = (await whole()).subarray(0, -20);

  await expect(prepare(cut)).rejects.toMatchObject({ code: 'damaged_file' });
});

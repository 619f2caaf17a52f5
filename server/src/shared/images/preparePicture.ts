import { HEIC_MIME_TYPES, LIMITS, type FileKind } from '@aplomb/core';
import sharp from 'sharp';
import { ApiError } from '../http/ApiError';
import type { WorkerPool } from '../workers/WorkerPool';
import type { HeicConversion } from './convertHeicTask';
import { toJpeg, toPng, type Picture } from './encodePicture';

const CONVERT_HEIC = new URL('./convertHeicTask.ts', import.meta.url);
const HEIC_TIMEOUT_MS = 60_000;

/** Reads only the header, so that a huge picture is refused before it is decoded. */
async function checkPixelCount(bytes: Uint8Array): Promise<void> {
  const header = sharp(bytes, { limitInputPixels: false, failOn: 'none' });
  const { width, height } = await header.metadata();
  if (width * height > LIMITS.imagePixels) {
    throw new ApiError(
      'too_many_pixels',
      `An image may have at most ${LIMITS.imagePixels / 1e6} megapixels.`,
    );
  }
}

async function convert(
  workers: WorkerPool,
  { bytes, mimeType }: Picture,
  kind: FileKind,
): Promise<Picture> {
  if (HEIC_MIME_TYPES.includes(mimeType)) {
    return workers.run<HeicConversion, Picture>(
      CONVERT_HEIC,
      { bytes, kind },
      AbortSignal.timeout(HEIC_TIMEOUT_MS),
    );
  }
  // By default sharp also fails on warnings, which sound photos from some phones raise.
  const image = sharp(bytes, { failOn: 'truncated' });
  if (kind === 'document' && mimeType === 'image/png') {
    const lossless = await toPng(image, kind);
    if (lossless.bytes.length <= LIMITS.imageBytes) {
      return lossless;
    }
  }
  return toJpeg(image, kind);
}

/** Any accepted picture as an upright JPEG or PNG with no metadata. */
export async function preparePicture(
  workers: WorkerPool,
  picture: Picture,
  kind: FileKind,
): Promise<Picture> {
  try {
    await checkPixelCount(picture.bytes);
    return await convert(workers, picture, kind);
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : new ApiError('damaged_file', 'This image could not be decoded.');
  }
}

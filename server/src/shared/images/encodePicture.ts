import { LIMITS, type FileKind } from '@aplomb/core';
import type { Sharp } from 'sharp';

const LONGEST_SIDES: Record<FileKind, number> = {
  photo: LIMITS.photoSidePixels,
  // An A3 sheet at 300 dpi. At a photo's size, a plan's small print is too coarse for OCR.
  document: 5_000,
};
const JPEG_QUALITY = 85;

export interface Picture {
  bytes: Uint8Array;
  mimeType: string;
}

/** Upright, opaque and no larger than its kind needs. sharp drops all metadata, the location included. */
function fitted(image: Sharp, kind: FileKind): Sharp {
  const side = LONGEST_SIDES[kind];
  return image
    .clone()
    .autoOrient()
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' });
}

export async function toJpeg(image: Sharp, kind: FileKind): Promise<Picture> {
  const jpeg = fitted(image, kind).jpeg({ quality: JPEG_QUALITY });
  return { bytes: await jpeg.toBuffer(), mimeType: 'image/jpeg' };
}

export async function toPng(image: Sharp, kind: FileKind): Promise<Picture> {
  const png = fitted(image, kind).png();
  return { bytes: await png.toBuffer(), mimeType: 'image/png' };
}

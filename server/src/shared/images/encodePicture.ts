import { LIMITS, type FileKind } from '@aplomb/core';
import type { Sharp } from 'sharp';

const FINENESS: Record<FileKind, { side: number; quality: number }> = {
  photo: { side: LIMITS.photoSidePixels, quality: 85 },
  // An A3 sheet at 300 dpi. At a photo's size, a plan's small print is too coarse for OCR.
  document: { side: 5_000, quality: 92 },
};

export interface Picture {
  bytes: Uint8Array;
  mimeType: string;
}

/** Upright, opaque and no larger than its kind needs. sharp drops all metadata, the location included. */
function fitted(image: Sharp, kind: FileKind): Sharp {
  const { side } = FINENESS[kind];
  return image
    .clone()
    .autoOrient()
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' });
}

export async function toJpeg(image: Sharp, kind: FileKind): Promise<Picture> {
  const jpeg = fitted(image, kind).jpeg({ quality: FINENESS[kind].quality });
  return { bytes: await jpeg.toBuffer(), mimeType: 'image/jpeg' };
}

export async function toPng(image: Sharp, kind: FileKind): Promise<Picture> {
  const png = fitted(image, kind).png();
  return { bytes: await png.toBuffer(), mimeType: 'image/png' };
}

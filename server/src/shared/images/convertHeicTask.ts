import type { FileKind } from '@aplomb/core';
import decodeHeic from 'heic-decode';
import sharp from 'sharp';
import { toJpeg, type Picture } from './encodePicture';

export interface HeicConversion {
  bytes: Uint8Array;
  kind: FileKind;
}

/** sharp has no HEIC decoder, and this one blocks its thread. */
export default async function convertHeicTask({
  bytes,
  kind,
}: HeicConversion): Promise<Picture> {
  const { data, width, height } = await decodeHeic({ buffer: bytes });
  return toJpeg(sharp(data, { raw: { width, height, channels: 4 } }), kind);
}

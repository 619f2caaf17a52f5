import type { FileKind } from '@aplomb/core';
import decodeHeic from 'heic-decode';
import sharp from 'sharp';
import { ApiError } from '../http/ApiError';
import { toJpeg, type Picture } from './encodePicture';

const PIXELS_BOX = 'mdat';

export interface HeicConversion {
  bytes: Uint8Array;
  kind: FileKind;
}

/** A HEIC file is a row of boxes, each starting with its length. The decoder would paint a missing end green. */
function isCutShort(file: Buffer): boolean {
  let offset = 0;
  while (offset < file.length) {
    // A length of 1 means that a 64-bit one follows the name, and 0 that the box runs to the end.
    const stated = file.readUInt32BE(offset);
    const length =
      stated === 1 ? Number(file.readBigUInt64BE(offset + 8)) : stated;
    const name = file.toString('latin1', offset + 4, offset + 8);
    offset += length;
    if (name === PIXELS_BOX || length === 0) {
      return offset > file.length;
    }
  }
  return true;
}

/** sharp has no HEIC decoder, and this one blocks its thread. */
export default async function convertHeicTask({
  bytes,
  kind,
}: HeicConversion): Promise<Picture> {
  if (isCutShort(Buffer.from(bytes))) {
    throw new ApiError('damaged_file', 'The end of this image is missing.');
  }
  const { data, width, height } = await decodeHeic({ buffer: bytes });
  return toJpeg(sharp(data, { raw: { width, height, channels: 4 } }), kind);
}

import { readFileSync } from 'node:fs';

export const ROOM_PHOTO = readFileSync('dev/samples/room-living.jpg');

/** Enough of a PDF to be stored, but not to be read. */
export function pdfOfSize(byteCount: number) {
  return Buffer.from('%PDF-1.7'.padEnd(byteCount));
}

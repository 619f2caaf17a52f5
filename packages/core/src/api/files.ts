import { z } from 'zod';
import { LIMITS } from '../limits';
import { fileKeySchema, idSchema } from '../records';

export const PDF_MIME_TYPE = 'application/pdf';
export const HEIC_MIME_TYPES = ['image/heic', 'image/heif'];
export const PICTURE_MIME_TYPES = [
  'image/jpeg',
  'image/png',
  'image/webp',
  ...HEIC_MIME_TYPES,
];

/** At up to four bytes each, they stay within the 255 bytes of a file name. */
const MAX_NAME_CHARACTERS = 60;

/** A photo is brought down to 2048 px. A picture of a document keeps its small print. */
const fileKindSchema = z.enum(['photo', 'document']);
export type FileKind = z.infer<typeof fileKindSchema>;

export const fileParamsSchema = z.object({ key: fileKeySchema });

export const uploadQuerySchema = z.object({
  projectId: idSchema,
  /** The phone names the file, so that a record can refer to it before it is sent and a Retry makes no second one. */
  key: idSchema.optional(),
  kind: fileKindSchema.default('photo'),
});
export type UploadQuery = z.infer<typeof uploadQuerySchema>;

/** The most that a file of this type may weigh, or nothing if the type is not accepted. */
export function maxBytesFor(mimeType: string): number | undefined {
  if (mimeType === PDF_MIME_TYPE) {
    return LIMITS.pdfBytes;
  }
  return PICTURE_MIME_TYPES.includes(mimeType) ? LIMITS.imageBytes : undefined;
}

/** A name that every file system takes, and that reads the same inside a `file://` address. */
export function toShareableName(fileName: string): string {
  const extension = /\.\w{1,5}$/.exec(fileName)?.[0] ?? '';
  const words = fileName
    .slice(0, fileName.length - extension.length)
    .replace(/[\p{Cc}\s/\\:*?"<>|#%]+/gu, ' ')
    .replace(/^[. ]+/, '');
  const stem = [...words].slice(0, MAX_NAME_CHARACTERS).join('').trim();
  return (stem || 'Aplomb') + extension;
}

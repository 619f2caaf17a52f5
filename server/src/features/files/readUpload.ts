import { Readable } from 'node:stream';
import { BYTES_PER_MB, LIMITS, maxBytesFor } from '@aplomb/core';
import type { FastifyRequest } from 'fastify';
import { fileTypeFromBuffer } from 'file-type';
import { ApiError } from '../../shared/http/ApiError';

/** What file-type asks for, to tell every type that it knows. */
const HEAD_BYTES = 4_100;
/** Room for the multipart form around the file. */
const FORM_BYTES = 64 * 1_024;

export interface Upload {
  mimeType: string;
  /** Fails as soon as it passes its type's limit. */
  content: Readable;
}

function tooLarge(): ApiError {
  const pdfMb = LIMITS.pdfBytes / BYTES_PER_MB;
  const imageMb = LIMITS.imageBytes / BYTES_PER_MB;
  return new ApiError(
    'too_large',
    `The limit is ${pdfMb} MB for a PDF and ${imageMb} MB for an image.`,
  );
}

function refuseBrokenForm(error: unknown): never {
  throw error instanceof ApiError
    ? error
    : new ApiError(
        'invalid_request',
        'The body is not a whole multipart form.',
      );
}

async function readHead(file: Readable): Promise<Buffer> {
  let head = Buffer.alloc(0);
  for await (const chunk of file.iterator({ destroyOnReturn: false })) {
    head = Buffer.concat([head, chunk]);
    if (head.length >= HEAD_BYTES) {
      break;
    }
  }
  return head;
}

async function mimeTypeOf(head: Buffer): Promise<string> {
  // Some websites send blank lines before a PDF, and every reader skips them.
  const start = head.toString('latin1').search(/\S/);
  return (await fileTypeFromBuffer(head.subarray(start)))?.mime ?? '';
}

async function* upTo(
  maxBytes: number,
  head: Buffer,
  rest: Readable,
): AsyncGenerator<Buffer> {
  let byteCount = head.length;
  yield head;
  try {
    for await (const chunk of rest) {
      byteCount += chunk.length;
      if (byteCount > maxBytes) {
        throw tooLarge();
      }
      yield chunk;
    }
  } catch (error) {
    refuseBrokenForm(error);
  }
}

/** The form's file, typed by its first bytes whatever its name or declared type. */
export async function readUpload(request: FastifyRequest): Promise<Upload> {
  const maxFormBytes = LIMITS.pdfBytes + FORM_BYTES;
  if (Number(request.headers['content-length']) > maxFormBytes) {
    throw tooLarge();
  }
  const part = await request
    .file({ limits: { files: 1, fields: 10, fileSize: maxFormBytes } })
    .catch(refuseBrokenForm);
  if (!part) {
    throw new ApiError('invalid_request', 'The form holds no file.');
  }
  const head = await readHead(part.file).catch(refuseBrokenForm);
  const mimeType = await mimeTypeOf(head);
  const maxBytes = maxBytesFor(mimeType);
  if (maxBytes === undefined) {
    throw new ApiError(
      'unsupported_file',
      'Only PDF, JPEG, PNG, WebP and HEIC files are accepted.',
    );
  }
  return { mimeType, content: Readable.from(upTo(maxBytes, head, part.file)) };
}

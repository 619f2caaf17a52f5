import { execFileSync } from 'node:child_process';
import { PDF_MIME_TYPE } from '@aplomb/core';
import { Workbook } from './Workbook';

export function textOfSharedFile({
  mimeType,
  bytes,
}: {
  mimeType: string;
  bytes: Uint8Array;
}) {
  if (mimeType !== PDF_MIME_TYPE) {
    return new Workbook(bytes).text;
  }
  // Jest cannot load PDF.js, so another process reads the file.
  return execFileSync(
    process.execPath,
    ['--import', 'tsx', 'test/support/exports/printPdfText.ts'],
    { input: bytes, encoding: 'utf8' },
  );
}

import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { LIMITS } from '@aplomb/core';
import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { ApiError } from '../http/ApiError';
import { PdfPage, type CanvasFactory } from './PdfPage';
import { refusePdf } from './refusePdf';

const PDFJS_FOLDER = dirname(
  createRequire(import.meta.url).resolve('pdfjs-dist/package.json'),
);

/**
 * Opens a PDF for as long as `read` runs. Call it in the worker pool only.
 * It refuses with `damaged_file`, `password_protected` or `too_many_pages`.
 */
export async function withPdf<Result>(
  bytes: Uint8Array,
  read: (pages: PdfPage[]) => Promise<Result>,
): Promise<Result> {
  const loading = getDocument({
    // PDF.js takes the buffer over, so it gets a copy.
    data: new Uint8Array(bytes),
    standardFontDataUrl: `${PDFJS_FOLDER}/standard_fonts/`,
    cMapUrl: `${PDFJS_FOLDER}/cmaps/`,
    wasmUrl: `${PDFJS_FOLDER}/wasm/`,
    maxImageSize: LIMITS.imagePixels,
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    const pdf = await loading.promise.catch(refusePdf);
    if (pdf.numPages > LIMITS.pdfPages) {
      throw new ApiError(
        'too_many_pages',
        `A PDF can have ${LIMITS.pdfPages} pages at most.`,
      );
    }
    const pages = await Promise.all(
      Array.from({ length: pdf.numPages }, (_, index) =>
        pdf.getPage(index + 1),
      ),
    ).catch(refusePdf);
    const canvases = pdf.canvasFactory as CanvasFactory;
    return await read(pages.map(page => new PdfPage(page, canvases)));
  } finally {
    await loading.destroy();
  }
}

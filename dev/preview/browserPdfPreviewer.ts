import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.mjs?url';
import type { PdfPreviewer } from '../../src/shared/application/ports/PdfPreviewer';

export const browserPdfPreviewer: PdfPreviewer = {
  async drawFirstPage(pdfUri) {
    const pdfjs = await import('pdfjs-dist/legacy/build/pdf.mjs');
    pdfjs.GlobalWorkerOptions.workerSrc = workerUrl;
    const loading = pdfjs.getDocument({ url: pdfUri });
    try {
      const page = await (await loading.promise).getPage(1);
      const viewport = page.getViewport({ scale: 1 });
      const canvas = document.createElement('canvas');
      canvas.width = viewport.width;
      canvas.height = viewport.height;
      await page.render({ canvas, viewport }).promise;
      return canvas.toDataURL('image/jpeg');
    } finally {
      await loading.destroy();
    }
  },
};

import { fileURLToPath } from 'node:url';
import pdfmake from 'pdfmake';
import type { Content, Style, TDocumentDefinitions } from 'pdfmake/interfaces';

const FONTS = fileURLToPath(new URL('../../../assets/fonts/', import.meta.url));

/** Text whose top left corner is at x, y, in points from the top left of the page. */
export function textAt(
  x: number,
  y: number,
  text: string,
  style: Style = {},
): Content {
  return { text, absolutePosition: { x, y }, ...style };
}

/** A PDF with one page for each list of contents. */
export function drawPdf(
  pages: Content[][],
  options: Partial<TDocumentDefinitions> = {},
): Promise<Buffer> {
  pdfmake.addFonts({
    Sample: {
      normal: `${FONTS}Inter-Regular.ttf`,
      bold: `${FONTS}Inter-Bold.ttf`,
    },
  });
  pdfmake.setUrlAccessPolicy(() => false);
  pdfmake.setLocalAccessPolicy(path => path.startsWith(FONTS));
  const content = pages.map((page, index): Content[] => [
    { text: ' ', pageBreak: index > 0 ? 'before' : undefined },
    // pdfmake writes its layout into what it is given, and a page may be used twice.
    ...structuredClone(page),
  ]);
  return pdfmake
    .createPdf({
      content,
      pageMargins: 0,
      defaultStyle: { font: 'Sample', fontSize: 9 },
      ...options,
    })
    .getBuffer();
}

import {
  Util,
  type PageViewport,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { isCentredIn } from './Box';
import type { TextLine } from './TextLine';

type TextContent = Awaited<ReturnType<PDFPageProxy['getTextContent']>>;

/** The share of a font's size that stands above the baseline. */
const ASCENT = 0.8;

/** The runs of a text layer that read from left to right in this view of their page. */
export function levelRuns(
  { items }: TextContent,
  view: PageViewport,
): TextLine[] {
  const page = { left: 0, top: 0, right: view.width, bottom: view.height };
  return items.flatMap(item => {
    if (!('str' in item) || item.str.trim() === '') {
      return [];
    }
    const [advanceX, advanceY, , rise, left, baseline] = Util.transform(
      view.transform,
      item.transform,
    );
    const size = Math.abs(rise);
    const run = {
      text: item.str.normalize('NFKC').replace(/\p{Cc}/gu, ''),
      left,
      top: baseline - size * ASCENT,
      right: left + item.width * view.userUnit,
      bottom: baseline + size * (1 - ASCENT),
    };
    const isLevel = advanceX > Math.abs(advanceY) * 4;
    return isLevel && isCentredIn(run, page) ? [run] : [];
  });
}

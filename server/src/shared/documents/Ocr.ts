import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import Tesseract from 'tesseract.js';
import { heightOf, overlapOf, widthOf, type Box } from './Box';
import { retouch, type Retouching } from './retouch';
import type { Sheet } from './Sheet';
import { joinIntoLines, type TextLine } from './TextLine';

export interface OcrRequest extends Retouching {
  /** The whole sheet by default. */
  region?: Box;
  /** The region's longer side is drawn with this many pixels. Text reads best at 25 to 40 pixels high. */
  sidePixels: number;
  /** Text `scattered` over a diagram or a plan, `rows` of prose or of a table, or one `line`. */
  layout: keyof typeof SEGMENTATIONS;
  /** Spares the second reading, in negative, that each doubtful word otherwise gets. */
  isDarkOnLight?: boolean;
}

const SEGMENTATIONS = {
  scattered: Tesseract.PSM.SPARSE_TEXT,
  rows: Tesseract.PSM.SINGLE_BLOCK,
  line: Tesseract.PSM.SINGLE_LINE,
};

/** Cropped tight, 48 is read as 418. */
const LINE_MARGIN_PIXELS = 20;

const LANGUAGE_FOLDER = join(
  dirname(createRequire(import.meta.url).resolve('@tesseract.js-data/fra')),
  '4.0.0_best_int',
);

/** Out of 100. Nearly every misread digit scores less, and most right ones more. */
const SURE_DIGIT_CONFIDENCE = 98.5;

/** The 2 of `m2` is no digit of a figure. */
function isDoubtfulDigit(
  { text, confidence }: Tesseract.Symbol,
  index: number,
  word: Tesseract.Symbol[],
): boolean {
  return (
    /\d/.test(text) &&
    confidence < SURE_DIGIT_CONFIDENCE &&
    !/[mt]/i.test(word[index - 1]?.text ?? '')
  );
}

/** Tesseract's row runs across columns, so it is cut at each wide gap. The parts take the row's height, as in a text layer. */
function phrasesOf({
  words,
  baseline,
  rowAttributes: { rowHeight, descenders },
}: Tesseract.Line): TextLine[] {
  const slope = (baseline.y1 - baseline.y0) / (baseline.x1 - baseline.x0 || 1);
  const phrases: TextLine[] = [];
  for (const { text, bbox, symbols } of words) {
    const hasDoubtfulDigit = symbols.some(isDoubtfulDigit);
    const phrase = phrases.at(-1);
    if (phrase && bbox.x0 - phrase.right < rowHeight * 0.8) {
      phrase.text += ` ${text}`;
      phrase.right = bbox.x1;
      phrase.hasDoubtfulDigit ||= hasDoubtfulDigit;
    } else {
      const bottom =
        baseline.y0 + slope * (bbox.x0 - baseline.x0) + Math.abs(descenders);
      const top = bottom - rowHeight;
      phrases.push({
        text,
        left: bbox.x0,
        top,
        right: bbox.x1,
        bottom,
        hasDoubtfulDigit,
      });
    }
  }
  return phrases;
}

/** Reads French, and other text in the same alphabet, with no network. The ² of `m²` comes out as `?`, `*`, `"` or nothing. */
export class Ocr {
  private engine?: Promise<Tesseract.Worker>;

  /** The lines of a region, with boxes in the sheet's own measure. One reading runs at a time: await each. */
  async read(sheet: Sheet, request: OcrRequest): Promise<TextLine[]> {
    const region = overlapOf(request.region ?? sheet.box, sheet.box);
    if (widthOf(region) <= 0 || heightOf(region) <= 0) {
      return [];
    }
    const [engine, pixels] = await Promise.all([
      this.start(),
      sheet.draw(region, request.sidePixels),
    ]);
    await engine.setParameters({
      tessedit_pageseg_mode: SEGMENTATIONS[request.layout],
      tessedit_do_invert: request.isDarkOnLight ? '0' : '1',
      user_defined_dpi: '300',
      debug_file: '/dev/null',
    });
    const margin = request.layout === 'line' ? LINE_MARGIN_PIXELS : 0;
    const picture = await retouch(pixels, request, margin);
    const { data } = await engine.recognize(picture, {}, { blocks: true });
    const phrases = (data.blocks ?? [])
      .flatMap(block => block.paragraphs)
      .flatMap(paragraph => paragraph.lines)
      .flatMap(phrasesOf);
    const scale = widthOf(region) / pixels.width;
    const toX = (x: number): number =>
      region.left + ((x - margin) * scale) / (request.stretch ?? 1);
    const toY = (y: number): number => region.top + (y - margin) * scale;
    return joinIntoLines(phrases).map(line => ({
      ...line,
      left: toX(line.left),
      top: toY(line.top),
      right: toX(line.right),
      bottom: toY(line.bottom),
    }));
  }

  async stop(): Promise<void> {
    await (await this.engine)?.terminate();
  }

  private start(): Promise<Tesseract.Worker> {
    this.engine ??= Tesseract.createWorker('fra', Tesseract.OEM.LSTM_ONLY, {
      langPath: LANGUAGE_FOLDER,
      cacheMethod: 'none',
      // The failed call rejects too. Without a handler, the failure is also thrown where nothing can catch it.
      errorHandler: () => {},
    });
    return this.engine;
  }
}

/**
 * Lends OCR to `read`. Its thread starts at the first reading. Call it in the worker pool only:
 * Node stops that thread with the pool's own when a task is stopped.
 */
export async function withOcr<Result>(
  read: (ocr: Ocr) => Promise<Result>,
): Promise<Result> {
  const ocr = new Ocr();
  try {
    return await read(ocr);
  } finally {
    await ocr.stop();
  }
}

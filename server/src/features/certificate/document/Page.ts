import type { Box } from '../../../shared/documents/Box';
import type { Ocr, OcrRequest } from '../../../shared/documents/Ocr';
import type { PdfPage } from '../../../shared/documents/PdfPage';
import { longerSideOf } from '../../../shared/documents/Sheet';
import { toLine, type Line } from './lines';

/** A scan may sit under a header and a footer in text. */
const MOST_CHARACTERS_AROUND_A_SCAN = 1_000;
const PAGE_SIDE_PIXELS = 2_800;
/** OCR repeats its mistake at any size, but seldom once the print is widened or sharpened. */
const CLOSE_LOOKS = [
  { textPixels: 26 },
  { textPixels: 30, stretch: 1.3 },
  { textPixels: 36, stretch: 1.6 },
  { textPixels: 42, stretch: 1.4 },
  { textPixels: 36, isSharpened: true },
  { textPixels: 40, stretch: 1.25, isSharpened: true },
];

/** One page, as its text layer has it and as OCR sees it. */
export class Page {
  /** Each distinct line that OCR has read here so far. */
  readonly textsSeen = new Set<string>();
  private recognised?: Promise<Line[]>;

  constructor(
    readonly sheet: PdfPage,
    readonly layer: Line[],
    private readonly ocr: Pick<Ocr, 'read'>,
  ) {}

  get hasLittleText(): boolean {
    const characters = this.layer.reduce(
      (sum, { text }) => sum + text.length,
      0,
    );
    return characters <= MOST_CHARACTERS_AROUND_A_SCAN;
  }

  async recognise(request: OcrRequest): Promise<Line[]> {
    const lines = await this.ocr.read(this.sheet, request);
    lines.forEach(line => this.textsSeen.add(line.text));
    return lines.map(toLine);
  }

  recogniseAll(): Promise<Line[]> {
    this.recognised ??= this.recognise({
      sidePixels: PAGE_SIDE_PIXELS,
      layout: 'rows',
    });
    return this.recognised;
  }

  /** Reads a small region several times over, each in another way. */
  async lookClosely(
    region: Box,
    textHeight: number,
    layout: OcrRequest['layout'] = 'rows',
  ): Promise<Line[][]> {
    const looks: Line[][] = [];
    for (const { textPixels, ...retouching } of CLOSE_LOOKS) {
      const sidePixels = (longerSideOf(region) / textHeight) * textPixels;
      looks.push(
        await this.recognise({ region, sidePixels, layout, ...retouching }),
      );
    }
    return looks;
  }
}

/** A page with the lines that it is read from. */
export interface ReadPage {
  page: Page;
  lines: Line[];
  /** The lines come from OCR, so a figure in them counts only once it is confirmed. */
  isScanned: boolean;
}

export function fromLayer(page: Page): ReadPage {
  return { page, lines: page.layer, isScanned: false };
}

export async function fromScan(page: Page): Promise<ReadPage> {
  return { page, lines: await page.recogniseAll(), isScanned: true };
}

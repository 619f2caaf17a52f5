import type {
  PageViewport,
  PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { Box } from './Box';
import { refusePdf } from './refusePdf';
import {
  drawingSize,
  QUARTER_TURNS,
  type Pixels,
  type QuarterTurn,
  type Sheet,
} from './Sheet';
import { levelRuns } from './textLayer';
import { joinIntoLines, type TextLine } from './TextLine';

/** The part that we use of PDF.js's canvas factory, which it leaves untyped. */
export interface CanvasFactory {
  create(width: number, height: number): Surface;
  destroy(surface: Surface): void;
}

interface Surface {
  canvas: Parameters<PDFPageProxy['render']>[0]['canvas'];
  context: {
    imageSmoothingQuality: string;
    getImageData(x: number, y: number, width: number, height: number): Pixels;
  };
}

/** PDF.js turns smoothing off to enlarge a scan, and OCR then takes a blocky 3 for an 8. */
function keepSmoothing({ context }: Surface): void {
  context.imageSmoothingQuality = 'high';
  Object.defineProperty(context, 'imageSmoothingEnabled', { set: () => {} });
}

export class PdfPage implements Sheet {
  readonly box: Box;
  private readonly view: PageViewport;

  constructor(
    private readonly page: PDFPageProxy,
    private readonly canvases: CanvasFactory,
    rotation = page.rotate,
  ) {
    this.view = page.getViewport({ scale: 1, rotation });
    const { width, height } = this.view;
    this.box = { left: 0, top: 0, right: width, bottom: height };
  }

  /** The text layer's lines that run from left to right, with `m²` as `m2`. Text that lies sideways is read from the `turned` page. */
  async readText(): Promise<TextLine[]> {
    const content = await this.page.getTextContent().catch(refusePdf);
    return joinIntoLines(levelRuns(content, this.view));
  }

  /** This page turned so that most of its text layer is level, and that text. */
  async readUpright(): Promise<{ page: PdfPage; lines: TextLine[] }> {
    const content = await this.page.getTextContent().catch(refusePdf);
    const { page, runs } = QUARTER_TURNS.map(turn => this.turned(turn))
      .map(turned => ({ page: turned, runs: levelRuns(content, turned.view) }))
      .reduce((best, next) =>
        next.runs.length > best.runs.length ? next : best,
      );
    return { page, lines: joinIntoLines(runs) };
  }

  async draw(region: Box, sidePixels: number): Promise<Pixels> {
    const { width, height, scale } = drawingSize(region, sidePixels);
    const viewport = this.view.clone({
      scale,
      offsetX: -region.left * scale,
      offsetY: -region.top * scale,
    });
    const surface = this.canvases.create(width, height);
    keepSmoothing(surface);
    try {
      await this.page
        .render({ canvas: surface.canvas, viewport })
        .promise.catch(refusePdf);
      const { data } = surface.context.getImageData(0, 0, width, height);
      return { data, width, height };
    } finally {
      this.canvases.destroy(surface);
    }
  }

  turned(degrees: QuarterTurn): PdfPage {
    return new PdfPage(this.page, this.canvases, this.view.rotation + degrees);
  }

  /** Frees the pictures that drawing decoded, which would otherwise pile up over a long scan. */
  release(): void {
    this.page.cleanup();
  }
}

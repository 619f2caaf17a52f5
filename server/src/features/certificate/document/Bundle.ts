import type { Ocr } from '../../../shared/documents/Ocr';
import type { PdfPage } from '../../../shared/documents/PdfPage';
import type { QuarterTurn } from '../../../shared/documents/Sheet';
import { toLine } from './lines';
import { Page } from './Page';

/** A PDF in which a certificate may be one report among others. A page is read only once it is reached. */
export class Bundle {
  private readonly opened = new Map<PdfPage, Page>();

  /** Past the deadline OCR sees nothing, so that what is already read can still be returned. */
  private readonly timedOcr: Pick<Ocr, 'read'> = {
    read: async (sheet, request) =>
      this.isOutOfTime ? [] : this.ocr.read(sheet, request),
  };

  constructor(
    private readonly sheets: PdfPage[],
    private readonly ocr: Ocr,
    private readonly deadline: number,
    private readonly turn: QuarterTurn = 0,
  ) {}

  get isOutOfTime(): boolean {
    return Date.now() > this.deadline;
  }

  /** The first `count` pages, each with its index. */
  async *pages(count = Infinity): AsyncGenerator<[number, Page]> {
    for (const [index, sheet] of this.sheets.slice(0, count).entries()) {
      const page = this.opened.get(sheet) ?? (await this.open(sheet));
      this.opened.set(sheet, page);
      yield [index, page];
    }
  }

  /** The pages from `index` on, turned further if they were scanned sideways. */
  from(index: number, turn = this.turn): Bundle {
    return new Bundle(this.sheets.slice(index), this.ocr, this.deadline, turn);
  }

  private async open(sheet: PdfPage): Promise<Page> {
    const { page, lines } = await sheet.readUpright();
    const layer = this.turn === 0 ? lines.map(toLine) : [];
    return new Page(page.turned(this.turn), layer, this.timedOcr);
  }
}

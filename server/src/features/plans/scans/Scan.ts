import { chunk } from '@aplomb/core';
import { heightOf, widthOf, type Box } from '../../../shared/documents/Box';
import type { Ocr, OcrRequest } from '../../../shared/documents/Ocr';
import type { Sheet } from '../../../shared/documents/Sheet';
import {
  joinIntoLines,
  type TextLine,
} from '../../../shared/documents/TextLine';
import { findRows } from './findRows';
import { transposed, type Mark } from './Mark';
import { mendText } from './mendText';
import { readRows } from './readRows';

export interface Views {
  original: Sheet;
  /** Dark on white, whatever the colours. */
  ink: Sheet;
  /** The ink without the walls, and so without a part of each letter that a wall crosses. */
  lettering: Sheet;
}

/** In heights of the text. Plans are often lettered with wider spaces than prose. */
const WORD_MARGIN = 0.3;
const ROWS_PER_READING = 60;

function scaled({ left, top, right, bottom }: Box, scale: number): Box {
  return {
    left: left * scale,
    top: top * scale,
    right: right * scale,
    bottom: bottom * scale,
  };
}

function withWordMargins(line: TextLine): TextLine {
  const margin = heightOf(line) * WORD_MARGIN;
  return { ...line, left: line.left - margin, right: line.right + margin };
}

/** A picture of a plan, lying one way up. Every box is in the measure of its lettering. */
export class Scan {
  readonly box: Box;

  constructor(
    private readonly ocr: Ocr,
    private readonly views: Views,
    private readonly marks: Mark[],
  ) {
    this.box = views.lettering.box;
  }

  /** The same scan, a quarter turn clockwise. */
  turned(): Scan {
    const { original, ink, lettering } = this.views;
    const height = heightOf(this.box);
    return new Scan(
      this.ocr,
      {
        original: original.turned(90),
        ink: ink.turned(90),
        lettering: lettering.turned(90),
      },
      this.marks.map(mark => ({
        ...transposed(mark),
        left: height - mark.bottom,
        right: height - mark.top,
      })),
    );
  }

  /** All the level text that there is time for, from the top. */
  async readAll(deadline: number): Promise<TextLine[]> {
    const lines: TextLine[] = [];
    for (const rows of chunk(findRows(this.marks), ROWS_PER_READING)) {
      if (Date.now() < deadline) {
        lines.push(...(await readRows(this.views.lettering, rows, this.ocr)));
      }
    }
    return lines.sort((a, b) => a.top - b.top);
  }

  async readRegion(
    view: keyof Views,
    region: Box,
    request: Omit<OcrRequest, 'region'>,
  ): Promise<TextLine[]> {
    const sheet = this.views[view];
    const scale = widthOf(sheet.box) / widthOf(this.box);
    const lines = await this.ocr.read(sheet, {
      ...request,
      region: scaled(region, scale),
      isLevelled: true,
      isDarkOnLight: true,
    });
    return joinIntoLines(lines.map(withWordMargins)).map(line => ({
      ...line,
      ...scaled(line, 1 / scale),
      text: mendText(line.text),
    }));
  }
}

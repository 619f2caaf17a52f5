import assert from 'node:assert';
import type { Content } from 'pdfmake/interfaces';
import type { Sharp } from 'sharp';
import { drawPdf } from '../../../dev/samples/certificate/drawPdf';
import { toSharp } from '../../../server/src/shared/documents/Sheet';
import { withPdf } from '../../../server/src/shared/documents/withPdf';

const A4_HEIGHT_POINTS = 842;
const A4_HEIGHT_INCHES = 11.69;

/** A JPEG of what the contents draw on an A4 page. */
export async function photograph(
  page: Content[],
  { dpi = 130, edit = (picture: Sharp) => picture } = {},
) {
  const pixels = await withPdf(await drawPdf([page]), ([sheet]) => {
    assert(sheet);
    return sheet.draw(sheet.box, A4_HEIGHT_INCHES * dpi);
  });
  return edit(toSharp(pixels)).jpeg().toBuffer();
}

/** The same page with no text layer: one picture, as a scanner makes it. */
export async function scan(
  ...args: Parameters<typeof photograph>
): Promise<Content[]> {
  const jpeg = await photograph(...args);
  return [
    {
      image: `data:image/jpeg;base64,${jpeg.toString('base64')}`,
      fit: [A4_HEIGHT_POINTS, A4_HEIGHT_POINTS],
      absolutePosition: { x: 0, y: 0 },
    },
  ];
}

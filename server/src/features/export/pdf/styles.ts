import type { CustomTableLayout, Style } from 'pdfmake';
import { COLOURS } from '../colours';

const A4_WIDTH = 595.28;
export const MARGIN = 44;
export const CONTENT_WIDTH = A4_WIDTH - 2 * MARGIN;

export const HEADING = { fontSize: 13, bold: true } satisfies Style;
export const SMALL = { fontSize: 8, color: COLOURS.muted } satisfies Style;
export const FIGURE = { alignment: 'right' } satisfies Style;

/** A hairline under each row, and no other border. */
export const RULED: CustomTableLayout = {
  hLineWidth: index => (index === 0 ? 0 : 0.5),
  hLineColor: () => COLOURS.border,
  vLineWidth: () => 0,
  paddingTop: () => 5,
  paddingBottom: () => 4,
};

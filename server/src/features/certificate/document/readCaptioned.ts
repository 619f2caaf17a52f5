import { heightOf, type Box } from '../../../shared/documents/Box';
import { agreedValue, CLEAR_LEAD } from './agreement';
import { around, findLine, type Line } from './lines';
import type { ReadPage } from './Page';

/** A value that is printed beside a caption. */
export interface Captioned<Value> {
  caption: RegExp;
  /** How far around the caption the value may lie, in heights of the caption. */
  reach: Box;
  parse(caption: Line, lines: Line[]): Value | undefined;
}

export const ALONG_THE_ROW = { left: 1, top: 0.5, right: 12, bottom: 0.5 };

function parseFrom<Value>(
  lines: Line[],
  field: Captioned<Value>,
): Value | undefined {
  return lines
    .filter(line => field.caption.test(line.folded))
    .map(caption => field.parse(caption, lines))
    .find(value => value !== undefined);
}

/** Takes a value from the text layer as it is, and from a scan only if several readings agree. */
export async function readCaptioned<Value>(
  { page, lines, isScanned }: ReadPage,
  field: Captioned<Value>,
): Promise<Value | undefined> {
  const caption = findLine(lines, field.caption);
  if (!caption || !isScanned) {
    return parseFrom(lines, field);
  }
  const looks = await page.lookClosely(
    around(caption, field.reach),
    heightOf(caption),
  );
  const readings = [lines, ...looks].map(look => parseFrom(look, field));
  return agreedValue(readings, CLEAR_LEAD);
}

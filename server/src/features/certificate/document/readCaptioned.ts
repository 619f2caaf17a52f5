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

export interface Readings<Value> {
  all: Value[];
  /** The text layer's value, or the one that clearly leads among a scan's readings. */
  agreed?: Value;
}

export async function readCaptioned<Value>(
  { page, lines, isScanned }: ReadPage,
  field: Captioned<Value>,
): Promise<Readings<Value>> {
  const caption = findLine(lines, field.caption);
  const looks =
    caption && isScanned
      ? await page.lookClosely(around(caption, field.reach), heightOf(caption))
      : [];
  const all = [lines, ...looks]
    .map(look => parseFrom(look, field))
    .filter(value => value !== undefined);
  return { all, agreed: agreedValue(all, isScanned ? CLEAR_LEAD : 1) };
}

import { foldText } from '@aplomb/core';
import { heightOf, isOnSameRow, type Box } from '../../../shared/documents/Box';
import type { TextLine } from '../../../shared/documents/TextLine';

export interface Line extends TextLine {
  /** What patterns are matched against: no case, accents or ligatures. */
  folded: string;
}

export function toLine(line: TextLine): Line {
  return { ...line, folded: foldText(line.text) };
}

export function findLine(lines: Line[], pattern: RegExp): Line | undefined {
  return lines.find(line => pattern.test(line.folded));
}

export function leftToRight(lines: Line[]): string {
  return lines
    .toSorted((a, b) => a.left - b.left)
    .map(line => line.folded)
    .join(' | ');
}

/** A caption and all that stands to its right, with a bar between columns. */
export function rowFrom(caption: Line, lines: Line[]): string {
  return leftToRight(
    lines.filter(
      line => line.left >= caption.left && isOnSameRow(line, caption),
    ),
  );
}

/** The box around a line. Its reach is counted in heights of that line, so it follows the scale of the print. */
export function around(line: Box, reach: Partial<Box>): Box {
  const height = heightOf(line);
  return {
    left: line.left - height * (reach.left ?? 0),
    top: line.top - height * (reach.top ?? 0),
    right: line.right + height * (reach.right ?? 0),
    bottom: line.bottom + height * (reach.bottom ?? 0),
  };
}

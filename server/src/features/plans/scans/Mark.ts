import type { Box } from '../../../shared/documents/Box';

/** A letter, or a piece of the drawing that is as small as one. */
export interface Mark extends Box {
  /** How many of its pixels have bare paper to their left. */
  leftEdge: number;
  /** How many have bare paper above them. */
  topEdge: number;
}

/** The mark with its rows as columns. */
export function transposed(mark: Mark): Mark {
  return {
    left: mark.top,
    top: mark.left,
    right: mark.bottom,
    bottom: mark.right,
    leftEdge: mark.topEdge,
    topEdge: mark.leftEdge,
  };
}

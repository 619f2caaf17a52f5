/** A rectangle on a sheet, measured from its top left corner. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function widthOf(box: Box): number {
  return box.right - box.left;
}

export function heightOf(box: Box): number {
  return box.bottom - box.top;
}

export function centreOf(box: Box): { x: number; y: number } {
  return { x: (box.left + box.right) / 2, y: (box.top + box.bottom) / 2 };
}

export function isCentredIn(box: Box, region: Box): boolean {
  const { x, y } = centreOf(box);
  return (
    x >= region.left &&
    x <= region.right &&
    y >= region.top &&
    y <= region.bottom
  );
}

export function boxAround(first: Box, second: Box): Box {
  return {
    left: Math.min(first.left, second.left),
    top: Math.min(first.top, second.top),
    right: Math.max(first.right, second.right),
    bottom: Math.max(first.bottom, second.bottom),
  };
}

/** What two boxes share. Its width or height is negative by the gap between them when they do not meet. */
export function overlapOf(first: Box, second: Box): Box {
  return {
    left: Math.max(first.left, second.left),
    top: Math.max(first.top, second.top),
    right: Math.min(first.right, second.right),
    bottom: Math.min(first.bottom, second.bottom),
  };
}

export function isOnSameRow(first: Box, second: Box): boolean {
  const shorter = Math.min(heightOf(first), heightOf(second));
  return heightOf(overlapOf(first, second)) > shorter / 2;
}

export function withMargin(box: Box, margin: number): Box {
  return {
    left: box.left - margin,
    top: box.top - margin,
    right: box.right + margin,
    bottom: box.bottom + margin,
  };
}

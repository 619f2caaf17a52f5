import type { Position, TreeRow } from './tree';

export interface Drop {
  position: Position;
  /** The row under which the dragged one would land. Absent at the very top. */
  afterId?: string;
}

/** Stands in for the height of a row that the list has not drawn yet. */
const USUAL_ROW_HEIGHT = 49;
const SCROLLING_EDGE = 48;
const SCROLL_STEP = 16;

/** Where a finger has taken a row, from what the list reports of itself. */
export class DragGeometry {
  readonly heights = new Map<string, number>();
  /** The list's edges on the screen. */
  frame = { top: 0, bottom: Infinity };
  scrollY = 0;
  fingerY = 0;
  private start = { fingerY: 0, scrollY: 0 };

  startAt(fingerY: number): void {
    this.fingerY = fingerY;
    this.start = { fingerY, scrollY: this.scrollY };
  }

  /** How far to scroll, once the finger has moved into an edge of the list. */
  get edgeScroll(): number {
    const { fingerY, frame, start } = this;
    if (fingerY < Math.min(start.fingerY, frame.top + SCROLLING_EDGE)) {
      return -SCROLL_STEP;
    }
    return fingerY > Math.max(start.fingerY, frame.bottom - SCROLLING_EDGE)
      ? SCROLL_STEP
      : 0;
  }

  dropOf(dragged: TreeRow, rows: TreeRow[]): Drop {
    const above = this.rowsAbove(dragged, rows);
    if (dragged.node.type === 'zone') {
      const zonesAbove = above.filter(({ node }) => node.type === 'zone');
      const last = rows.find(
        row => row.isLastOfZone && row.zone.id === zonesAbove.at(-1)?.id,
      );
      return { position: { index: zonesAbove.length }, afterId: last?.id };
    }
    const { id, zone } = above.at(-1) ?? rows[0] ?? dragged;
    const packagesAbove = above.filter(
      row => row.zone.id === zone.id && row.node.type === 'workPackage',
    );
    return {
      position: { zoneId: zone.id, index: packagesAbove.length },
      afterId: id,
    };
  }

  private rowsAbove(dragged: TreeRow, rows: TreeRow[]): TreeRow[] {
    const middles = new Map<string, number>();
    let top = 0;
    for (const { id } of rows) {
      const height = this.heights.get(id) ?? USUAL_ROW_HEIGHT;
      middles.set(id, top + height / 2);
      top += height;
    }
    const middleOf = ({ id }: TreeRow): number => middles.get(id) ?? 0;
    const distance =
      this.fingerY - this.start.fingerY + this.scrollY - this.start.scrollY;
    return rows.filter(
      row =>
        row.id !== dragged.id && middleOf(row) < middleOf(dragged) + distance,
    );
  }
}

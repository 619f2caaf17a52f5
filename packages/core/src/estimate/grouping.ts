import { groupBy } from '../collections';
import { sumAmounts } from '../money';
import {
  liveRecords,
  type AnyRecord,
  type LineItem,
  type WorkPackage,
  type Zone,
} from '../records';
import { TRADES, type Trade } from '../vocabulary';
import { isPriced, type Priced } from './lines';
import { sumLines } from './totals';

/** A project's zones, packages and lines, without the deleted ones. */
export interface EstimateParts {
  zones: Zone[];
  packages: WorkPackage[];
  lines: LineItem[];
}

export function estimatePartsOf(records: readonly AnyRecord[]): EstimateParts {
  return {
    zones: liveRecords(records, 'zone'),
    packages: liveRecords(records, 'workPackage'),
    lines: liveRecords(records, 'lineItem'),
  };
}

export interface PackageGroup {
  /** Absent for the lines that have no package, or have lost it. */
  workPackage?: WorkPackage;
  lines: Priced<LineItem>[];
  subtotal: number;
}

export interface ZoneGroup {
  /** Absent for "General". */
  zone?: Zone;
  packages: PackageGroup[];
  subtotal: number;
}

export interface TradeGroup {
  trade: Trade;
  lines: Priced<LineItem>[];
  subtotal: number;
}

/** The id settles ties, so that every device shows the same order. */
export function inOrder<Item extends { id: string; order?: number }>(
  items: readonly Item[],
): Item[] {
  return [...items].sort(
    (a, b) => (a.order ?? 0) - (b.order ?? 0) || (a.id < b.id ? -1 : 1),
  );
}

export function nextOrder(items: readonly { order?: number }[]): number {
  return items.reduce((next, item) => Math.max(next, (item.order ?? 0) + 1), 0);
}

/** Each parent that has children, in order, then the children whose parent is missing. */
export function underParents<Parent extends Zone | WorkPackage, Child>(
  parents: Parent[],
  children: Child[],
  parentIdOf: (child: Child) => string | undefined,
): { parent?: Parent; children: Child[] }[] {
  const parentsById = new Map<string | undefined, Parent>(
    parents.map(parent => [parent.id, parent]),
  );
  const byParent = groupBy(children, child =>
    parentsById.get(parentIdOf(child)),
  );
  return [...inOrder(parents), undefined]
    .map(parent => ({ parent, children: byParent.get(parent) ?? [] }))
    .filter(group => group.children.length > 0);
}

/** Every priced line, exactly once, under its zone and package. */
export function groupByZone({
  zones,
  packages,
  lines,
}: EstimateParts): ZoneGroup[] {
  const pricedLines = inOrder(lines.filter(isPriced));
  const packageGroups = underParents(
    packages,
    pricedLines,
    line => line.packageId,
  ).map(({ parent, children }): PackageGroup => ({
    workPackage: parent,
    lines: children,
    subtotal: sumLines(children),
  }));
  return underParents(
    zones,
    packageGroups,
    group => group.workPackage?.zoneId,
  ).map(({ parent, children }) => ({
    zone: parent,
    packages: children,
    subtotal: sumAmounts(children.map(group => group.subtotal)),
  }));
}

/** A line's trade is its own, or else its package's. */
export function tradeFinder(
  packages: readonly WorkPackage[],
): (line: LineItem) => Trade {
  const trades = new Map<string | undefined, Trade | undefined>(
    packages.map(({ id, trade }) => [id, trade]),
  );
  return line => line.trade ?? trades.get(line.packageId) ?? 'other';
}

/** Every priced line, exactly once, under its trade. */
export function groupByTrade({ packages, lines }: EstimateParts): TradeGroup[] {
  const byTrade = groupBy(
    inOrder(lines.filter(isPriced)),
    tradeFinder(packages),
  );
  return TRADES.flatMap(trade => {
    const tradeLines = byTrade.get(trade);
    return tradeLines
      ? [{ trade, lines: tradeLines, subtotal: sumLines(tradeLines) }]
      : [];
  });
}

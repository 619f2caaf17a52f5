import {
  GENERAL_NAME,
  groupByTrade,
  groupByZone,
  TRADE_NAMES,
  type EstimateParts,
  type Language,
  type LineItem,
  type Priced,
} from '@aplomb/core';

export const GROUPINGS = ['zone', 'trade'] as const;
export type Grouping = (typeof GROUPINGS)[number];

interface Group {
  key: string;
  /** Absent for lines that need no heading of their own. */
  name?: string;
  subtotal: number;
  lines: Priced<LineItem>[];
}

interface Section {
  key: string;
  /** Absent for a trade, and for "General". */
  zoneId?: string;
  name: string;
  subtotal: number;
  groups: Group[];
}

/** The estimate as one flat list, so that it can be virtualized. A section's rows draw one card between them. */
export type EstimateRow =
  | {
      kind: 'section';
      key: string;
      zoneId?: string;
      name: string;
      subtotal: number;
    }
  | {
      kind: 'group';
      key: string;
      name: string;
      subtotal: number;
      isFirst: boolean;
    }
  | {
      kind: 'line';
      key: string;
      line: Priced<LineItem>;
      isFirst: boolean;
      isLast: boolean;
    };

function sectionsByZone(parts: EstimateParts, language: Language): Section[] {
  return groupByZone(parts).map(({ zone, packages, subtotal }) => ({
    key: zone?.id ?? 'general',
    zoneId: zone?.id,
    name: zone?.name ?? GENERAL_NAME[language],
    subtotal,
    groups: packages.map(({ workPackage, ...group }) => ({
      ...group,
      key: workPackage?.id ?? 'none',
      name:
        workPackage?.name ??
        (packages.length > 1 ? TRADE_NAMES.other[language] : undefined),
    })),
  }));
}

function sectionsByTrade(parts: EstimateParts, language: Language): Section[] {
  return groupByTrade(parts).map(({ trade, lines, subtotal }) => ({
    key: trade,
    name: TRADE_NAMES[trade][language],
    subtotal,
    groups: sectionsByZone({ ...parts, lines }, language).map(
      ({ groups, ...zone }) => ({
        ...zone,
        lines: groups.flatMap(group => group.lines),
      }),
    ),
  }));
}

function rowsOf({ groups, ...heading }: Section): EstimateRow[] {
  const lastLine = groups.at(-1)?.lines.at(-1);
  const card: EstimateRow[] = [];
  for (const group of groups) {
    if (group.name) {
      card.push({
        kind: 'group',
        key: `${heading.key}/${group.key}`,
        name: group.name,
        subtotal: group.subtotal,
        isFirst: card.length === 0,
      });
    }
    for (const line of group.lines) {
      card.push({
        kind: 'line',
        key: line.id,
        line,
        isFirst: card.length === 0,
        isLast: line === lastLine,
      });
    }
  }
  return [{ kind: 'section', ...heading }, ...card];
}

export function estimateRows(
  parts: EstimateParts,
  grouping: Grouping,
  language: Language,
): EstimateRow[] {
  const sections =
    grouping === 'zone'
      ? sectionsByZone(parts, language)
      : sectionsByTrade(parts, language);
  return sections.flatMap(rowsOf);
}

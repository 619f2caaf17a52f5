import {
  inOrder,
  isPriced,
  reviewEstimate,
  type Dismissal,
  type EstimateParts,
  type LineItem,
  type PricingContext,
  type Suggestion,
  type Translated,
} from '@aplomb/core';

export interface PlacedLine {
  line: LineItem;
  /** Absent under "General". */
  zoneName?: string;
}

/** Something in the estimate that the user should look at. */
export type Finding = { key: string } & (
  | { kind: 'suggested'; suggestion: Suggestion }
  | { kind: 'doubled'; reason: Translated; lines: PlacedLine[] }
  | ({ kind: 'unpriced' } & PlacedLine)
);

function placedLines({ zones, packages, lines }: EstimateParts): PlacedLine[] {
  const zoneNames = new Map(zones.map(({ id, name }) => [id, name]));
  const byPackage = new Map<string | undefined, string | undefined>(
    packages.map(({ id, zoneId }) => [id, zoneNames.get(zoneId)]),
  );
  return inOrder(lines).map(line => ({
    line,
    zoneName: byPackage.get(line.packageId),
  }));
}

/** Until the book is on the phone there is no `context`, and only unpriced lines are found. */
export function findingsIn(
  parts: EstimateParts,
  dismissals: Dismissal[],
  context: PricingContext | undefined,
): Finding[] {
  const dismissedKeys = dismissals.map(dismissal => dismissal.suggestionKey);
  const { suggestions = [], doubles = [] } = context
    ? reviewEstimate(parts, dismissedKeys, context)
    : {};
  const placed = placedLines(parts);
  const placedById = new Map(placed.map(entry => [entry.line.id, entry]));
  const unpriced = placed.filter(({ line }) => !isPriced(line));

  return [
    ...suggestions.map((suggestion): Finding => ({
      kind: 'suggested',
      key: suggestion.key,
      suggestion,
    })),
    ...doubles.map(({ key, reason, lineIds }): Finding => ({
      kind: 'doubled',
      key,
      reason,
      lines: lineIds.flatMap(id => placedById.get(id) ?? []),
    })),
    ...unpriced.map((entry): Finding => ({
      kind: 'unpriced',
      key: `unpriced:${entry.line.id}`,
      ...entry,
    })),
  ];
}

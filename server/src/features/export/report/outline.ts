import {
  GENERAL_NAME,
  inOrder,
  isOutdated,
  underParents,
  type EstimateParts,
  type Language,
  type LineItem,
} from '@aplomb/core';

export interface SectionOutline {
  name: string;
  description: string;
  isOutdated: boolean;
  lines: LineItem[];
}

export interface ChapterOutline {
  name: string;
  sections: SectionOutline[];
}

/** The Estimate screen's groups, and with them the work that is described but not priced yet. */
export function outlineByZone(
  { zones, packages, lines }: EstimateParts,
  language: Language,
): ChapterOutline[] {
  const linesByPackage = new Map(
    underParents(packages, inOrder(lines), line => line.packageId).map(
      ({ parent, children }) => [parent, children],
    ),
  );
  const shownPackages = [...inOrder(packages), undefined].filter(
    workPackage => linesByPackage.has(workPackage) || workPackage?.description,
  );
  return underParents(
    zones,
    shownPackages,
    workPackage => workPackage?.zoneId,
  ).map(({ parent: zone, children }) => ({
    name: zone?.name ?? GENERAL_NAME[language],
    sections: children.map(workPackage => ({
      name: workPackage?.name ?? GENERAL_NAME[language],
      description: workPackage?.description ?? '',
      isOutdated: workPackage !== undefined && isOutdated(workPackage),
      lines: linesByPackage.get(workPackage) ?? [],
    })),
  }));
}

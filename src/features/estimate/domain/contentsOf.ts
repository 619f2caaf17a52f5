import type { EstimateParts } from '@aplomb/core';

type Contents = Omit<EstimateParts, 'zones'>;

/** The packages and lines that are under a zone or a package. */
export function contentsOf(groupId: string, all: Contents): Contents {
  const packages = all.packages.filter(({ zoneId }) => zoneId === groupId);
  const parentIds = [groupId, ...packages.map(({ id }) => id)];
  const lines = all.lines.filter(line =>
    parentIds.some(id => id === line.packageId),
  );
  return { packages, lines };
}

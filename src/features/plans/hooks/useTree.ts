import type { WorkPackage } from '@aplomb/core';
import { useMemo } from 'react';
import { useProjectRecords } from '../../../shared/ui';
import { packagesOf, treeRows, type TreeRow } from '../domain/tree';

/** The open project's tree, and its packages in that order. */
export function useTree(): { rows: TreeRow[]; packages: WorkPackage[] } {
  const zones = useProjectRecords('zone');
  const packages = useProjectRecords('workPackage');
  return useMemo(() => {
    const rows = treeRows(zones, packages);
    return { rows, packages: packagesOf(rows) };
  }, [zones, packages]);
}

import {
  givenArea,
  groupBy,
  inOrder,
  type Project,
  type WorkPackage,
  type Zone,
} from '@aplomb/core';

export type TreeNode = Zone | WorkPackage;

export interface TreeRow {
  id: string;
  node: TreeNode;
  zone: Zone;
  isLastOfZone: boolean;
}

/** A place among the zones, or with `zoneId` among that zone's packages. */
export interface Position {
  zoneId?: string;
  index: number;
}

/** Each zone followed by its packages, as one flat list. */
export function treeRows(zones: Zone[], packages: WorkPackage[]): TreeRow[] {
  const byZone = groupBy(inOrder(packages), workPackage => workPackage.zoneId);
  return inOrder(zones).flatMap(zone =>
    [zone, ...(byZone.get(zone.id) ?? [])].map((node, index, nodes) => ({
      id: node.id,
      node,
      zone,
      isLastOfZone: index === nodes.length - 1,
    })),
  );
}

export function packagesOf(rows: TreeRow[]): WorkPackage[] {
  return rows.flatMap(({ node }) => (node.type === 'workPackage' ? node : []));
}

/** The whole home is measured by the project's surface. */
export function isUnmeasured(zone: Zone, { surfaceM2 }: Project): boolean {
  return !givenArea(zone) && !(zone.roomType === 'home' && surfaceM2);
}

/** The positions one step up and down, where the node is not at that end already. */
export function stepsFrom(
  rows: TreeRow[],
  node: TreeNode,
): { up?: Position; down?: Position } {
  const zoneId = node.type === 'workPackage' ? node.zoneId : undefined;
  const siblings = rows.filter(
    row => row.node.type === node.type && (!zoneId || row.zone.id === zoneId),
  );
  const index = siblings.findIndex(({ id }) => id === node.id);
  return {
    up: index > 0 ? { zoneId, index: index - 1 } : undefined,
    down:
      index < siblings.length - 1 ? { zoneId, index: index + 1 } : undefined,
  };
}

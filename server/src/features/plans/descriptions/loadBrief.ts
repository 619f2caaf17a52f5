import {
  inOrder,
  itemKey,
  sortPackageItems,
  type DescribeRequest,
  type LineItem,
  type PricingContext,
  type WorkPackage,
  type Zone,
} from '@aplomb/core';
import { ApiError } from '../../../shared/http/ApiError';
import type { ServerContext } from '../../../shared/ServerContext';
import { loadPricingContext } from '../../prices';
import { findRecord, loadEstimateParts, requireProject } from '../../records';
import { roomTypeOf } from '../labels/roomWords';

/** All that one package's description depends on. */
export interface Brief {
  workPackage: WorkPackage;
  zone?: Zone;
  /** The zone's other packages. */
  neighbours: WorkPackage[];
  /** The package's lines that stay as they are. */
  kept: LineItem[];
  /** The work that must not be proposed: the zone has it already, or the user took it out. */
  settledKeys: Set<string>;
  pricing: PricingContext;
}

/** Whoever adds a zone called "Bathroom" may well leave its type unset. */
function withRoomType(zone: Zone): Zone {
  const hasType = zone.roomType && zone.roomType !== 'other';
  return hasType ? zone : { ...zone, roomType: roomTypeOf(zone.name) };
}

export async function loadBrief(
  context: ServerContext,
  ownerId: string,
  { packageId, language }: DescribeRequest,
): Promise<Brief> {
  const workPackage = await findRecord(
    context.db,
    ownerId,
    'workPackage',
    packageId,
  );
  if (!workPackage) {
    throw new ApiError('not_found', 'There is no such package.');
  }
  if (workPackage.state === 'proposed') {
    throw new ApiError(
      'not_approved',
      'Approve the structure before asking for a description.',
    );
  }
  const project = await requireProject(
    context.db,
    ownerId,
    workPackage.projectId,
  );
  const { zones, packages, lines } = await loadEstimateParts(
    context.db,
    ownerId,
    project.id,
  );
  const neighbours = inOrder(packages).filter(
    ({ id, zoneId }) => zoneId === workPackage.zoneId && id !== packageId,
  );
  const neighbouringLines = lines.filter(line =>
    neighbours.some(({ id }) => id === line.packageId),
  );
  const { kept, settledKeys } = sortPackageItems(workPackage, lines);
  return {
    workPackage,
    zone: zones.map(withRoomType).find(({ id }) => id === workPackage.zoneId),
    neighbours,
    kept: inOrder(kept),
    settledKeys: new Set([...settledKeys, ...neighbouringLines.map(itemKey)]),
    pricing: await loadPricingContext(context, ownerId, project, language),
  };
}

import {
  foldText,
  roomSchema,
  type Decision,
  type EstimateParts,
  type Proposal,
  type Room,
} from '@aplomb/core';
import type { Queryable } from '../../../shared/database/openDatabase';
import { listRecords, loadEstimateParts } from '../../records';

export interface WorkSoFar {
  parts: EstimateParts;
  /** The lines of the estimate, and the accepted proposals that have since left it. */
  accepted: Proposal[];
  rejected: Proposal[];
  waiting: Proposal[];
  /** The project's zones and the rooms of its proposals. The one last discussed comes last. */
  rooms: Room[];
  dismissedKeys: string[];
}

function linesWithRooms({ zones, packages, lines }: EstimateParts): Proposal[] {
  const zonesById = new Map(zones.map(zone => [zone.id, zone]));
  const zonesByPackage = new Map(
    packages.map(({ id, zoneId }) => [id, zonesById.get(zoneId)]),
  );
  return lines.map(line => ({
    ...line,
    room: zonesByPackage.get(line.packageId ?? ''),
  }));
}

/** A zone outranks the proposal that it came from, since the user may have corrected it. */
function listRooms(zones: Room[], proposals: Proposal[]): Room[] {
  const zonesByName = new Map(
    zones.map(zone => [foldText(zone.name), roomSchema.parse(zone)]),
  );
  const rooms = new Map(zonesByName);
  for (const room of proposals.flatMap(proposal => proposal.room ?? [])) {
    const name = foldText(room.name);
    rooms.delete(name);
    rooms.set(name, { ...room, ...zonesByName.get(name) });
  }
  return [...rooms.values()];
}

export async function loadWorkSoFar(
  db: Queryable,
  ownerId: string,
  projectId: string,
): Promise<WorkSoFar> {
  const [parts, messages, dismissals] = await Promise.all([
    loadEstimateParts(db, ownerId, projectId),
    listRecords(db, ownerId, 'chatMessage', projectId),
    listRecords(db, ownerId, 'dismissal', projectId),
  ]);
  const proposals = messages
    .toSorted((a, b) => a.createdAt.localeCompare(b.createdAt))
    .flatMap(message => message.proposedItems ?? []);
  const decisions = new Map(
    messages.flatMap(message => Object.entries(message.decisions ?? {})),
  );
  const lineIds = new Set(parts.lines.map(line => line.id));
  const decided = (decision?: Decision): Proposal[] =>
    proposals.filter(
      ({ id }) => !lineIds.has(id) && decisions.get(id) === decision,
    );

  return {
    parts,
    accepted: [...decided('accepted'), ...linesWithRooms(parts)],
    rejected: decided('rejected'),
    waiting: decided(undefined),
    rooms: listRooms(parts.zones, proposals),
    dismissedKeys: dismissals.map(dismissal => dismissal.suggestionKey),
  };
}

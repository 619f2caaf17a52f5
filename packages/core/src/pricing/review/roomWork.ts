import type { EstimateParts } from '../../estimate';
import { foldText } from '../../format';
import type { LineDraft, Proposal } from '../../records';
import { roomSchema, type Room } from '../../vocabulary';

export interface ReviewedParts extends EstimateParts {
  /** Lines that are not stored yet. Each joins the zone that has its room's name. */
  drafts?: Proposal[];
}

export type ReviewedLine = LineDraft & { id: string };

export interface RoomWork {
  /** A zone's id, so that a dismissal outlives a change of name. */
  key: string;
  /** Absent for the lines that have no zone. */
  room?: Room;
  zoneId?: string;
  lines: ReviewedLine[];
}

export function isWholeHome({ room }: RoomWork): boolean {
  return room === undefined || room.roomType === 'home';
}

export function linesWithCode(
  lines: ReviewedLine[],
  codes: string[],
): ReviewedLine[] {
  return lines.filter(line => codes.includes(line.serviceCode ?? ''));
}

/** Every line and draft, exactly once, with the others of its room. */
export function groupByRoom({
  zones,
  packages,
  lines,
  drafts = [],
}: ReviewedParts): RoomWork[] {
  const zonesById = new Map(zones.map(zone => [zone.id, zone]));
  const zonesByName = new Map(zones.map(zone => [foldText(zone.name), zone]));
  const packagesById = new Map(packages.map(item => [item.id, item]));
  const rooms = new Map<string, RoomWork>();

  function add(line: ReviewedLine, key = 'general', room?: Room): void {
    const work = rooms.get(key) ?? {
      key,
      room: room && roomSchema.parse(room),
      zoneId: zonesById.get(key)?.id,
      lines: [],
    };
    work.lines.push(line);
    rooms.set(key, work);
  }

  for (const line of lines) {
    const workPackage = packagesById.get(line.packageId ?? '');
    const zone = zonesById.get(workPackage?.zoneId ?? '');
    add({ ...line, trade: line.trade ?? workPackage?.trade }, zone?.id, zone);
  }
  for (const draft of drafts) {
    const name = draft.room && foldText(draft.room.name);
    const zone = zonesByName.get(name ?? '');
    add(draft, zone?.id ?? name, zone ?? draft.room);
  }
  return [...rooms.values()];
}

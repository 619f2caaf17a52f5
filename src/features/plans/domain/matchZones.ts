import { foldText, type ProposedZone, type Zone } from '@aplomb/core';

type Likeness = (proposed: ProposedZone, zone: Zone) => boolean;

const hasSameName: Likeness = ({ name }, zone) =>
  [zone.name, zone.nameOnPlan ?? ''].map(foldText).includes(foldText(name));

const hasSameSize: Likeness = ({ roomType, areaM2 }, zone) =>
  areaM2 !== undefined && areaM2 === zone.areaM2 && roomType === zone.roomType;

/** The chat's "Bathroom" is the plan's "Salle de bain", but its "Bedroom 3" is not "Chambre 1". */
const isSameKindOfRoom: Likeness = ({ name, roomType = 'other' }, zone) =>
  zone.nameOnPlan === undefined &&
  roomType !== 'other' &&
  roomType === zone.roomType &&
  name.endsWith(/\d+$/.exec(zone.name)?.[0] ?? '');

const SUREST_FIRST: Likeness[] = [
  (proposed, zone) =>
    hasSameName(proposed, zone) && hasSameSize(proposed, zone),
  hasSameSize,
  hasSameName,
  isSameKindOfRoom,
];

/** The project's zone that each room of the plans stands for, if it has one. */
export function matchZones(
  proposals: ProposedZone[],
  zones: Zone[],
): Map<ProposedZone, Zone> {
  const matches = new Map<ProposedZone, Zone>();
  const free = new Set(zones);
  for (const isLike of SUREST_FIRST) {
    for (const proposed of proposals.filter(each => !matches.has(each))) {
      const match = [...free].find(zone => isLike(proposed, zone));
      if (match) {
        matches.set(proposed, match);
        free.delete(match);
      }
    }
  }
  return matches;
}

import {
  givenArea,
  foldText,
  inOrder,
  nextOrder,
  TRADE_NAMES,
  type ProposedZone,
  type WorkPackage,
  type Zone,
} from '@aplomb/core';
import type { RecordEditor } from '../../../shared/application/ports/RecordRepository';
import { matchZones } from '../domain/matchZones';
import { markOutdated, packagesIn } from './treeEdits';

type ProposedPackage = ProposedZone['packages'][number];

function isSamePackage(
  proposed: ProposedPackage,
  { name, trade }: WorkPackage,
): boolean {
  return (
    foldText(proposed.name) === foldText(name) ||
    (trade !== undefined && proposed.trade === trade)
  );
}

/** An earlier reading proposed it, and the user has neither approved, renamed nor filled it. */
function isMereProposal(
  editor: RecordEditor,
  { id, name, state, trade }: WorkPackage,
): boolean {
  return (
    state === 'proposed' &&
    trade !== undefined &&
    Object.values(TRADE_NAMES[trade]).includes(name) &&
    !editor.list('lineItem').some(line => line.packageId === id)
  );
}

function mergePackages(
  editor: RecordEditor,
  zoneId: string,
  proposals: ProposedPackage[],
): void {
  const existing = packagesIn(editor, zoneId);
  existing
    .filter(
      each =>
        !proposals.some(proposed => isSamePackage(proposed, each)) &&
        isMereProposal(editor, each),
    )
    .forEach(({ id }) => editor.remove(id));
  proposals
    .filter(proposed => !existing.some(each => isSamePackage(proposed, each)))
    .forEach((proposed, index) =>
      editor.add('workPackage', {
        ...proposed,
        zoneId,
        description: '',
        state: 'proposed',
        order: nextOrder(existing) + index,
      }),
    );
}

/** A zone keeps the name and the size that the user gave it. */
function completeZone(
  editor: RecordEditor,
  zone: Zone,
  proposed: ProposedZone,
  note?: string,
): void {
  editor.change('zone', zone.id, {
    nameOnPlan: proposed.name,
    roomType: zone.roomType ?? proposed.roomType,
    workScope: proposed.workScope,
    note: note ?? zone.note,
  });
  if (!givenArea(zone) && proposed.areaM2) {
    editor.change('zone', zone.id, { areaM2: proposed.areaM2 });
    markOutdated(editor, packagesIn(editor, zone.id));
  }
}

/** Adds what the plans propose to the zones and packages that the project has. */
export function mergeStructure(
  editor: RecordEditor,
  proposals: ProposedZone[],
  note?: string,
): void {
  const zones = inOrder(editor.list('zone'));
  const matches = matchZones(proposals, zones);
  proposals.forEach((proposed, index) => {
    const { packages, ...room } = proposed;
    const match = matches.get(proposed);
    // Plans on which no room is found propose to renovate the whole home, which would count its zones again.
    const isDoubling =
      room.roomType === 'home' &&
      room.workScope !== undefined &&
      zones.length > 0;
    if (match) {
      completeZone(editor, match, proposed, note);
      mergePackages(editor, match.id, packages);
    } else if (!isDoubling) {
      const order = nextOrder(zones) + index;
      const zone = editor.add('zone', {
        ...room,
        nameOnPlan: room.name,
        note,
        order,
      });
      mergePackages(editor, zone.id, packages);
    }
  });
}

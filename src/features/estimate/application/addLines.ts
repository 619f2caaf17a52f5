import {
  foldText,
  LIMITS,
  nextOrder,
  TRADE_NAMES,
  type Language,
  type LineDraft,
  type Room,
  type Trade,
  type WorkPackage,
  type Zone,
} from '@aplomb/core';
import { AppError } from '../../../shared/application/AppError';
import type { RecordEditor } from '../../../shared/application/ports/RecordRepository';

/** Where a line goes: the first of these that is given. With none, it goes under "General". */
export interface Destination {
  packageId?: string;
  zoneId?: string;
  /** The zone of this name, which is made if it is missing. */
  room?: Room;
}

export interface NewLine extends Destination {
  line: LineDraft;
  /** A line with an id is added only once. */
  id?: string;
}

function hasName(record: { name: string }, name: string): boolean {
  return foldText(record.name) === foldText(name);
}

function zoneOfRoom(editor: RecordEditor, room: Room): Zone {
  const zones = editor.list('zone');
  return (
    zones.find(zone => hasName(zone, room.name)) ??
    editor.add('zone', { ...room, order: nextOrder(zones) })
  );
}

function packageOfTrade(
  editor: RecordEditor,
  zoneId: string,
  trade: Trade,
  language: Language,
): WorkPackage {
  const name = TRADE_NAMES[trade][language];
  const packages = editor
    .list('workPackage')
    .filter(workPackage => workPackage.zoneId === zoneId);
  return (
    packages.find(
      workPackage => workPackage.trade === trade || hasName(workPackage, name),
    ) ??
    editor.add('workPackage', {
      zoneId,
      trade,
      name,
      description: '',
      state: 'approved',
      order: nextOrder(packages),
    })
  );
}

/** The id of the destination's package. Within a zone that is the trade's, which is made if it is missing. */
export function packageIdAt(
  editor: RecordEditor,
  destination: Destination,
  trade: Trade | undefined,
  language: Language,
): string | undefined {
  if (destination.packageId) {
    return destination.packageId;
  }
  const zoneId =
    destination.zoneId ??
    (destination.room && zoneOfRoom(editor, destination.room).id);
  return (
    zoneId && packageOfTrade(editor, zoneId, trade ?? 'other', language).id
  );
}

export function checkLineCount(count: number): void {
  if (count > LIMITS.linesPerProject) {
    throw new AppError('too_many_lines');
  }
}

/** The one way in which lines join a project, whichever mode they come from. */
export function addLines(
  editor: RecordEditor,
  newLines: NewLine[],
  language: Language,
): void {
  const lines = editor.list('lineItem');
  const missing = newLines.filter(
    ({ id }) => !id || !editor.find('lineItem', id),
  );
  checkLineCount(lines.length + missing.length);
  const firstOrder = nextOrder(lines);
  missing.forEach(({ line, id, ...destination }, index) => {
    const packageId = packageIdAt(editor, destination, line.trade, language);
    editor.add(
      'lineItem',
      { ...line, packageId, order: firstOrder + index },
      id,
    );
  });
}

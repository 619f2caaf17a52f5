import { isCentredIn } from '../../../shared/documents/Box';
import type { Ocr } from '../../../shared/documents/Ocr';
import type { Sheet } from '../../../shared/documents/Sheet';
import { findLabels, type Label } from '../labels/findLabels';
import { mergeSheets, roomsOfSheet, type PlanRoom } from '../labels/rooms';
import { roomTypeOf } from '../labels/roomWords';
import { checkLabel } from './checkLabel';
import { letteringOf } from './lettering';
import { isRoomWithDecimals, withoutLostComma } from './lostCommas';
import { Scan } from './Scan';
import { straighten } from './straighten';

const SIDE_PIXELS = 3_000;
/** One room may be a chance reading of text that is upside down. */
const FEWEST_UPRIGHT_ROOMS = 2;

/** A line through a label cuts it in pieces, and the close-up of each piece finds the whole. */
function withoutRepeats(labels: Label[]): Label[] {
  const named = labels.filter(label => label.name);
  return named.filter(label => {
    const alike = named.filter(
      ({ box }) => isCentredIn(box, label.box) || isCentredIn(label.box, box),
    );
    return label === (alike.find(({ area }) => area) ?? alike[0]);
  });
}

/** A table's names are read only once, and a misread one would repeat a room of the drawing. */
function isCheckable({ isInTable, name = '' }: Label): boolean {
  return !isInTable || roomTypeOf(name) !== undefined;
}

async function readLevelRooms(
  scan: Scan,
  deadline: number,
): Promise<PlanRoom[]> {
  const found = findLabels(await scan.readAll(deadline)).filter(isCheckable);
  const labels: Label[] = [];
  for (const label of found) {
    if (Date.now() < deadline) {
      labels.push(await checkLabel(scan, label));
    }
  }
  const hasDecimals = [...found, ...labels].some(isRoomWithDecimals);
  return roomsOfSheet(
    withoutRepeats(hasDecimals ? labels.map(withoutLostComma) : labels),
  );
}

async function readEitherWayUp(
  scan: Scan,
  deadline: number,
): Promise<PlanRoom[]> {
  const rooms = await readLevelRooms(scan, deadline);
  if (rooms.length >= FEWEST_UPRIGHT_ROOMS) {
    return rooms;
  }
  const flipped = await readLevelRooms(scan.turned().turned(), deadline);
  return flipped.length > rooms.length ? flipped : rooms;
}

/** The rooms on a picture of a plan, whichever way the sheet lies and its labels run. */
export async function readScan(
  sheet: Sheet,
  ocr: Ocr,
  deadline: number,
): Promise<PlanRoom[]> {
  const { greys, original } = await straighten(sheet, SIDE_PIXELS);
  const { marks, ...views } = await letteringOf(greys);
  const scan = new Scan(ocr, { ...views, original }, marks);
  return mergeSheets([
    await readEitherWayUp(scan, deadline),
    await readEitherWayUp(scan.turned(), deadline),
  ]);
}

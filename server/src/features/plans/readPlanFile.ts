import { withOcr, type Ocr } from '../../shared/documents/Ocr';
import type { PdfPage } from '../../shared/documents/PdfPage';
import {
  drawAsJpeg,
  openPicture,
  QUARTER_TURNS,
  type Sheet,
} from '../../shared/documents/Sheet';
import { withPdf } from '../../shared/documents/withPdf';
import { ApiError } from '../../shared/http/ApiError';
import { findLabels } from './labels/findLabels';
import { mergeSheets, roomsOfSheet, type PlanRoom } from './labels/rooms';
import { readScan } from './scans/readScan';

export interface PlanTask {
  bytes: Uint8Array;
  isPdf: boolean;
  /** How many sheets to draw for the model. */
  pictureCount: number;
  /** When to start no more OCR, in milliseconds since 1970. */
  deadline: number;
}

export interface PlanContents {
  rooms: PlanRoom[];
  pictures: Uint8Array[];
  pages: number;
  unreadPages: number;
}

interface Page {
  sheet: Sheet;
  rooms: PlanRoom[];
  hasText: boolean;
  release?: () => void;
}

const PICTURE_SIDE_PIXELS = 1_280;
/** A scan may carry a heading or a stamp as text. */
const MOST_LINES_OF_A_SCAN = 8;

function areaCount(rooms: PlanRoom[]): number {
  return rooms.filter(room => room.areaM2).length;
}

function isFuller(rooms: PlanRoom[], others: PlanRoom[]): boolean {
  return (
    (areaCount(rooms) - areaCount(others) || rooms.length - others.length) > 0
  );
}

/** A narrow room's label is often written upwards, so each direction is read. */
async function readTextLayer(page: PdfPage): Promise<Page> {
  const directions = await Promise.all(
    QUARTER_TURNS.map(turn => page.turned(turn).readText()),
  );
  return {
    sheet: page,
    rooms: roomsOfSheet(directions.flatMap(findLabels)),
    hasText: directions.flat().length > MOST_LINES_OF_A_SCAN,
    release: () => page.release(),
  };
}

async function readPages(
  pages: Page[],
  { pictureCount, deadline }: PlanTask,
  ocr: Ocr,
): Promise<PlanContents> {
  // A scanner's own text layer can be garbage, so text is trusted only once it has given an area.
  const isTextSound = pages.some(page => areaCount(page.rooms) > 0);
  const scans = pages.filter(
    page => areaCount(page.rooms) === 0 && !(isTextSound && page.hasText),
  );
  let unreadPages = 0;
  for (const page of scans) {
    if (Date.now() < deadline) {
      const rooms = await readScan(page.sheet, ocr, deadline);
      page.rooms = isFuller(rooms, page.rooms) ? rooms : page.rooms;
      page.release?.();
    }
    if (Date.now() >= deadline) {
      unreadPages++;
    }
  }
  const fullestFirst = pages.toSorted(
    (a, b) => b.rooms.length - a.rooms.length,
  );
  return {
    rooms: mergeSheets(pages.map(page => page.rooms)),
    pictures: await Promise.all(
      fullestFirst
        .slice(0, pictureCount)
        .map(page => drawAsJpeg(page.sheet, PICTURE_SIDE_PIXELS)),
    ),
    pages: pages.length,
    unreadPages,
  };
}

function refusePicture(): never {
  throw new ApiError('damaged_file', 'This picture is damaged.');
}

/** The worker pool's task: the rooms and areas that one file prints. */
export default function readPlanFile(task: PlanTask): Promise<PlanContents> {
  return withOcr(async ocr => {
    if (task.isPdf) {
      return withPdf(task.bytes, async pages =>
        readPages(await Promise.all(pages.map(readTextLayer)), task, ocr),
      );
    }
    const sheet = await openPicture(task.bytes).catch(refusePicture);
    return readPages([{ sheet, rooms: [], hasText: false }], task, ocr);
  });
}

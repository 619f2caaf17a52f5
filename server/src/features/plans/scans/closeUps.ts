import {
  heightOf,
  overlapOf,
  widthOf,
  withMargin,
  type Box,
} from '../../../shared/documents/Box';
import type { Retouching } from '../../../shared/documents/retouch';
import { longerSideOf } from '../../../shared/documents/Sheet';
import type { TextLine } from '../../../shared/documents/TextLine';
import { findArea } from '../labels/areas';
import { findLabels, type Label } from '../labels/findLabels';
import { roomTypeOf, strangeWords } from '../labels/roomWords';
import { asOneLine } from './readRows';
import type { Scan, Views } from './Scan';

interface CloseUp extends Retouching {
  view: keyof Views;
  textPixels: number;
  /** Leaves out the furniture around a label, and so whatever part of the label is still missing. */
  isTight?: boolean;
}

/** OCR makes other mistakes at each size, so readings that agree are seldom wrong. Stretched any wider, digits are misread. */
export const CLOSE_UPS: CloseUp[] = [
  { view: 'ink', textPixels: 40, stretch: 1.2, isSharpened: true },
  { view: 'original', textPixels: 60, isSharpened: true, isTight: true },
  { view: 'lettering', textPixels: 48, stretch: 1.1 },
  { view: 'original', textPixels: 28, stretch: 1.25, isSharpened: true },
  { view: 'ink', textPixels: 30, isSharpened: true, isTight: true },
  { view: 'original', textPixels: 42, stretch: 1.1, isTight: true },
  { view: 'lettering', textPixels: 34, isSharpened: true },
  { view: 'ink', textPixels: 54, stretch: 1.1, isSharpened: true },
  { view: 'original', textPixels: 46, stretch: 1.15, isSharpened: true },
];

function sharedSurface(first: Box, second: Box): number {
  const shared = overlapOf(first, second);
  return Math.max(0, widthOf(shared)) * Math.max(0, heightOf(shared));
}

function regionAround(
  { box, textHeight, name, area, isInTable }: Label,
  isTight: boolean,
): Box {
  const tight = withMargin(box, textHeight / 5);
  if (isTight || isInTable || (name && area?.isSurelyArea)) {
    return tight;
  }
  const wide = withMargin(box, textHeight * 1.4);
  return name ? { ...wide, top: tight.top } : { ...wide, bottom: tight.bottom };
}

/** The first reading may have missed a digit at either end. */
function widened(areaLine: Box): Box {
  const margin = heightOf(areaLine) * 0.8;
  return {
    ...areaLine,
    left: areaLine.left - margin,
    right: areaLine.right + margin,
  };
}

/** A name on the line of the area is read with it, since a digit may belong to either. */
function isNameSettled({ name, area }: Label): boolean {
  return (
    name !== undefined &&
    strangeWords(name).length === 0 &&
    !roomTypeOf(area?.before ?? '')
  );
}

export async function readCloseUp(
  scan: Scan,
  label: Label,
  { view, textPixels, isTight = false, ...retouching }: CloseUp,
): Promise<Label | undefined> {
  const { box, area, areaLine, columnUnit = '', textHeight, isInTable } = label;

  function read(around: Box, layout: 'line' | 'rows'): Promise<TextLine[]> {
    const region = overlapOf(scan.box, around);
    const sidePixels = (longerSideOf(region) * textPixels) / textHeight;
    return scan.readRegion(view, region, {
      ...retouching,
      layout,
      sidePixels,
    });
  }

  // A figure without its ² may be a length, with the true area on another line.
  const isAreaLocated = area?.isSurelyArea || isTight;
  if (areaLine && (isInTable || (isNameSettled(label) && isAreaLocated))) {
    const region = isTight ? areaLine : widened(areaLine);
    const line = asOneLine(await read(region, 'line'), areaLine);
    return {
      ...label,
      area: findArea(`${line.text} ${columnUnit}`),
      areaLine: line,
    };
  }
  const [found] = findLabels(await read(regionAround(label, isTight), 'rows'))
    .filter(other => sharedSurface(other.box, box) > 0)
    .sort((a, b) => sharedSurface(b.box, box) - sharedSurface(a.box, box));
  return found && { ...found, isInTable, textHeight };
}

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
import { strangeWords } from '../labels/roomWords';
import { asOneLine } from './readRows';
import type { Scan, Views } from './Scan';

interface CloseUp extends Retouching {
  view: keyof Views;
  /** In place of `view` for a whole label, which furniture may crowd. */
  labelView?: keyof Views;
  textPixels: number;
  /** Leaves room for whichever of the name and the area is still missing. */
  isWide?: boolean;
}

/** OCR makes other mistakes at each size, so readings that agree are seldom wrong. */
export const CLOSE_UPS: CloseUp[] = [
  { view: 'ink', textPixels: 36, stretch: 1.25, isWide: true },
  { view: 'original', textPixels: 56 },
  { view: 'ink', labelView: 'lettering', textPixels: 48, isSharpened: true },
  { view: 'original', textPixels: 42, stretch: 1.1, isWide: true },
  {
    view: 'ink',
    labelView: 'lettering',
    isWide: true,
    textPixels: 28,
    stretch: 1.5,
  },
  { view: 'original', textPixels: 44, stretch: 1.4, isSharpened: true },
];

function sharedSurface(first: Box, second: Box): number {
  const shared = overlapOf(first, second);
  return Math.max(0, widthOf(shared)) * Math.max(0, heightOf(shared));
}

function regionAround(
  { box, textHeight, name, area, isInTable }: Label,
  isWide: boolean,
): Box {
  const tight = withMargin(box, textHeight / 5);
  if (!isWide || isInTable || (name && area)) {
    return tight;
  }
  const wide = withMargin(box, textHeight * 1.4);
  return name ? { ...wide, top: tight.top } : { ...wide, bottom: tight.bottom };
}

export async function readCloseUp(
  scan: Scan,
  label: Label,
  {
    view,
    labelView = view,
    textPixels,
    isWide = false,
    ...retouching
  }: CloseUp,
): Promise<Label | undefined> {
  const { name, box, areaLine, textHeight, isInTable } = label;

  function read(around: Box, layout: 'line' | 'rows'): Promise<TextLine[]> {
    const region = overlapOf(scan.box, around);
    const sidePixels = (longerSideOf(region) * textPixels) / textHeight;
    return scan.readRegion(layout === 'line' ? view : labelView, region, {
      ...retouching,
      layout,
      sidePixels,
    });
  }

  const isNameSettled = isInTable || (name && strangeWords(name).length === 0);
  if (areaLine && isNameSettled) {
    const line = asOneLine(await read(areaLine, 'line'), areaLine);
    return { ...label, area: findArea(line.text), areaLine: line };
  }
  const [found] = findLabels(await read(regionAround(label, isWide), 'rows'))
    .filter(other => sharedSurface(other.box, box) > 0)
    .sort((a, b) => sharedSurface(b.box, box) - sharedSurface(a.box, box));
  return found && { ...found, isInTable, textHeight };
}

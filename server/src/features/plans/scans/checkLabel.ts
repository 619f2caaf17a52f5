import { groupBy } from '@aplomb/core';
import type { Label } from '../labels/findLabels';
import { roomTypeOf, strangeWords } from '../labels/roomWords';
import { agreedArea } from './agreedArea';
import { CLOSE_UPS, readCloseUp } from './closeUps';
import type { Scan } from './Scan';

/** A label that still lacks its name or its area after this many close-ups prints none. */
const CLOSE_UPS_TO_FIND_BOTH = 4;

function isWhole({ name, area }: Label): boolean {
  return name !== undefined && area?.isSurelyArea === true;
}

/** A speck can pass for a short word, so a name needs an area or a second reading to vouch for it. */
function agreedName(readings: Label[]): string | undefined {
  const whole = readings.filter(
    ({ name = '', area }) => area && roomTypeOf(name),
  );
  const names = (whole.length > 0 ? whole : readings)
    .flatMap(({ name }) => name ?? [])
    .sort((a, b) => b.length - a.length);
  const isKnownRoom =
    whole.length > 0 ||
    names.filter(name => strangeWords(name).length === 0).length > 1;
  return [...groupBy(names, name => name).values()]
    .filter(alike => isKnownRoom || alike.length > 1)
    .sort((a, b) => b.length - a.length)
    .flat()
    .sort((a, b) => strangeWords(a).length - strangeWords(b).length)[0];
}

/** What the readings so far know of a label, and where its area stands. */
function combined(first: Label, readings: Label[]): Label {
  const fullest = readings.find(isWhole) ?? first;
  return { ...fullest, name: agreedName(readings) ?? fullest.name };
}

/** Reads a label again from close up. It keeps an area only when the readings agree on it. */
export async function checkLabel(scan: Scan, label: Label): Promise<Label> {
  const readings = [label];
  let checked = label;
  for (const [place, closeUp] of CLOSE_UPS.entries()) {
    const reading = await readCloseUp(scan, combined(label, readings), closeUp);
    if (reading) {
      readings.push(reading);
    }
    const name = agreedName(readings);
    const area = agreedArea(readings, name ?? '');
    checked = { ...combined(label, readings), name, area };
    const isHopeless =
      place + 1 >= CLOSE_UPS_TO_FIND_BOTH && !readings.some(isWhole);
    if ((name && area) || isHopeless) {
      break;
    }
  }
  return checked;
}

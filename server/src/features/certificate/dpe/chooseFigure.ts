import { agreedValue, CLEAR_LEAD } from '../document/agreement';
import { isCloseTo } from '../rules/checks';

/** All that speaks for one figure per m². */
export interface Witnesses {
  /** From the page's lines. */
  printed?: number;
  /** From OCR of the figure alone, several times over. */
  seen: number[];
  /** The yearly total over the surface. */
  fromTotal?: number;
  /** `printed` and `fromTotal` come from OCR, so neither stands alone. */
  isScanned: boolean;
}

export function chooseFigure({
  printed,
  seen,
  fromTotal,
  isScanned,
}: Witnesses): number | undefined {
  const readings = printed === undefined ? seen : [printed, ...seen];
  const confirmed = readings.filter(
    reading => fromTotal !== undefined && isCloseTo(reading, fromTotal),
  );
  const agreed = agreedValue(confirmed, 1) ?? agreedValue(readings, CLEAR_LEAD);
  if (agreed !== undefined || isScanned) {
    return agreed;
  }
  const isDisputed = printed !== undefined && fromTotal !== undefined;
  return isDisputed ? undefined : (printed ?? fromTotal);
}

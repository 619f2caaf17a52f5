import { agreedValue, CLEAR_LEAD } from '../document/agreement';
import { isCloseTo, perSquareMetre } from '../rules/checks';
import type { Figures } from '../rules/classes';
import type { SeenFigures } from './labelBox';
import type { Totals } from './totals';

export interface ChosenFigures extends Figures {
  surfaceM2?: number;
}

function confirmedBy(
  fromTotal: number | undefined,
  readings: number[],
): number[] {
  return readings.filter(
    reading => fromTotal !== undefined && isCloseTo(reading, fromTotal),
  );
}

/** The surface is small print, so on a scan it is the first to be doubted. */
function chooseSurface(
  { surfaces, kwhPerYear, isScanned }: Totals,
  energies: number[],
): number | undefined {
  if (!isScanned || kwhPerYear === undefined || energies.length === 0) {
    return surfaces.agreed;
  }
  const confirmed = surfaces.all.filter(
    surface =>
      confirmedBy(perSquareMetre(kwhPerYear, surface), energies).length > 0,
  );
  return agreedValue(confirmed, 1);
}

/** Weighs three witnesses to each figure: the page's lines, OCR of the figure alone, and the yearly total over the surface. */
export function chooseFigures(
  printed: Figures,
  seen: SeenFigures,
  totals: Totals,
): ChosenFigures {
  const readingsOf = (measure: keyof Figures): number[] =>
    [printed[measure], ...seen[measure]].filter(one => one !== undefined);
  const surfaceM2 = chooseSurface(totals, readingsOf('kwh'));

  const choose = (
    measure: keyof Figures,
    total?: number,
  ): number | undefined => {
    const fromTotal = perSquareMetre(total, surfaceM2);
    const agreed =
      agreedValue(confirmedBy(fromTotal, readingsOf(measure)), 1) ??
      agreedValue(readingsOf(measure), CLEAR_LEAD);
    const isDisputed =
      printed[measure] !== undefined && fromTotal !== undefined;
    const loneWitness =
      totals.isScanned || isDisputed
        ? undefined
        : (printed[measure] ?? fromTotal);
    return agreed ?? loneWitness;
  };

  return {
    surfaceM2,
    kwh: choose('kwh', totals.kwhPerYear),
    co2: choose('co2', totals.co2PerYear),
  };
}

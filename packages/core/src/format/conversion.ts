import { roundHalfUp } from '../money';
import type { Unit, UnitSystem } from '../vocabulary';

const METRES_PER_FOOT = 0.3048;
const DIMENSIONS: Partial<Record<Unit, number>> = { m: 1, m2: 2, m3: 3 };

/** Enough for a line typed in feet to keep its total to the cent. */
const STORED_DECIMALS = 10;

/** Converts between what is stored, which is metric, and what the user sees and types. */
export class UnitConverter {
  constructor(private readonly unitSystem: UnitSystem) {}

  shownQuantity(stored: number, unit: Unit): number {
    return stored / this.metricSize(unit);
  }

  storedQuantity(shown: number, unit: Unit): number {
    return roundHalfUp(shown * this.metricSize(unit), STORED_DECIMALS);
  }

  shownPrice(stored: number, unit: Unit): number {
    return stored * this.metricSize(unit);
  }

  storedPrice(shown: number, unit: Unit): number {
    return roundHalfUp(shown / this.metricSize(unit), STORED_DECIMALS);
  }

  private metricSize(unit: Unit): number {
    return this.unitSystem === 'imperial'
      ? METRES_PER_FOOT ** (DIMENSIONS[unit] ?? 0)
      : 1;
  }
}

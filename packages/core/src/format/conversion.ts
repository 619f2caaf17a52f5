import Big from 'big.js';
import type { Unit, UnitSystem } from '../vocabulary';

const METRES_PER_FOOT = 0.3048;
const DIMENSIONS: Partial<Record<Unit, number>> = { m: 1, m2: 2, m3: 3 };
const STORED_PRICE_DECIMALS = 10;

/** Converts between what is stored, which is metric, and what the user sees and types. */
export class UnitConverter {
  constructor(private readonly unitSystem: UnitSystem) {}

  shownQuantity(stored: number, unit: Unit): number {
    return new Big(stored).div(this.metricSize(unit)).toNumber();
  }

  storedQuantity(shown: number, unit: Unit): number {
    return this.metricSize(unit).times(shown).toNumber();
  }

  shownPrice(stored: number, unit: Unit): number {
    return this.metricSize(unit).times(stored).toNumber();
  }

  storedPrice(shown: number, unit: Unit): number {
    // Cut upwards, so that a line typed in feet that falls on half a cent still rounds up.
    return new Big(shown)
      .div(this.metricSize(unit))
      .round(STORED_PRICE_DECIMALS, Big.roundUp)
      .toNumber();
  }

  private metricSize(unit: Unit): Big {
    const dimensions = this.unitSystem === 'imperial' ? DIMENSIONS[unit] : 0;
    return new Big(METRES_PER_FOOT).pow(dimensions ?? 0);
  }
}

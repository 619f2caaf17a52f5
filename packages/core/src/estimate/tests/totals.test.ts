import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  aLine,
  anUnpricedLine,
  aPackage,
  aZone,
} from '../../../../../test/support/builders';
import { Formatter } from '../../format';
import { QUALITIES, TRADES } from '../../vocabulary';
import { groupByTrade, groupByZone } from '../grouping';
import { lineTotal, unitPrice } from '../lines';
import { computeTotals, totalAtQuality } from '../totals';

describe('totals', () => {
  const lines = [
    aLine({ quantity: 2, unitPriceMid: 100, unitPriceHigh: 150 }),
    aLine({ quantity: 10, unitPriceMid: 20, unitPriceHigh: 30 }),
  ];

  it('adds 10% to the subtotal, and divides by the surface', () => {
    expect(computeTotals(lines, 50)).toEqual({
      subtotal: 400,
      contingency: 40,
      total: 440,
      pricePerM2: 8.8,
    });
  });

  it.each([undefined, 0])(
    'has no price per m² for a surface of %s',
    surface => {
      expect(computeTotals(lines, surface).pricePerM2).toBeUndefined();
    },
  );

  it('leaves out an item that is still to price', () => {
    expect(computeTotals([...lines, anUnpricedLine()]).subtotal).toBe(400);
  });

  it('gives the total with every line at another quality', () => {
    expect(totalAtQuality(lines, 'premium')).toBe(660);
  });
});

describe('for any estimate', () => {
  const zones = [aZone(), aZone({ order: 1 })];
  const packageOfDeletedZone = aPackage();
  const packages = [
    ...zones.map(zone => aPackage({ zoneId: zone.id })),
    packageOfDeletedZone,
  ];
  const anyPrice = fc.nat(5_000_000).map(cents => cents / 100);
  const anyLine = fc.record({
    quantity: fc
      .integer({ min: 1, max: 2_000_000 })
      .map(thousandths => thousandths / 1000),
    quality: fc.constantFrom(...QUALITIES),
    unitPriceLow: anyPrice,
    unitPriceMid: anyPrice,
    unitPriceHigh: anyPrice,
    trade: fc.constantFrom(undefined, ...TRADES),
    packageId: fc.constantFrom(
      undefined,
      'deleted',
      ...packages.map(({ id }) => id),
    ),
  });
  const format = new Formatter('en');

  function always(check) {
    fc.assert(
      fc.property(
        fc.array(anyLine.map(aLine), { maxLength: 60, size: 'max' }),
        check,
      ),
      { seed: 2027, numRuns: 300 },
    );
  }

  function printedCents(...amounts) {
    return amounts.reduce(
      (sum, amount) => sum + BigInt(format.money(amount).replace(/\D/g, '')),
      0n,
    );
  }

  it('prints each line as whole-number arithmetic gives it', () => {
    always(lines => {
      const exact = lines.map(
        line =>
          (BigInt(Math.round(line.quantity * 1000)) *
            printedCents(unitPrice(line)) +
            500n) /
          1000n,
      );

      expect(lines.map(line => printedCents(lineTotal(line)))).toEqual(exact);
    });
  });

  it('prints a subtotal that is the sum of the printed lines', () => {
    always(lines => {
      expect(printedCents(computeTotals(lines).subtotal)).toBe(
        printedCents(...lines.map(lineTotal)),
      );
    });
  });

  it('prints a total that is the printed subtotal plus a tenth, rounded half up', () => {
    always(lines => {
      const { subtotal, total } = computeTotals(lines);

      expect(printedCents(total)).toBe(
        printedCents(subtotal) + (printedCents(subtotal) + 5n) / 10n,
      );
    });
  });

  it.each([
    ['zone', groupByZone],
    ['trade', groupByTrade],
  ])('prints subtotals by %s that add up to the subtotal', (_name, group) => {
    always(lines => {
      const subtotals = group({ zones, packages, lines }).map(
        ({ subtotal }) => subtotal,
      );

      expect(printedCents(...subtotals)).toBe(
        printedCents(computeTotals(lines).subtotal),
      );
    });
  });
});

import { describe, expect, it } from 'vitest';
import { aLine, anUnpricedLine } from '../../../../../test/support/builders';
import { halfCentLines, inZone, setUpExports } from './setUpExports';

const { pdfOf, workbookOf } = setUpExports();

function bathroom(request = {}) {
  const prices = {
    unitPriceLow: 777.01,
    unitPriceMid: 777.02,
    unitPriceHigh: 777.03,
  };
  const lines = [
    aLine({ ...prices, brand: 'Marazzi', priceOrigin: { kind: 'ai' } }),
    anUnpricedLine({
      label: 'Shower mixer',
      trade: 'plumbing',
      quantity: 2,
      unit: 'unit',
    }),
    aLine({
      label: 'Top-up',
      trade: 'painting',
      serviceCode: 'minimum-charge-painting',
    }),
  ];
  return {
    project: { budget: 77_777, surfaceM2: 50 },
    records: inZone('Bathroom', lines, {
      trade: 'tiling',
      description: 'Tank the **shower** first.',
    }),
    request: { document: 'bid', ...request },
  };
}

describe.each([
  ['PDF', pdfOf],
  ['workbook', workbookOf],
])('a bid sheet’s %s', (_, fileOf) => {
  it('lists priced and unpriced work by trade, in site order', async () => {
    const { text } = await fileOf(bathroom());

    expect(text).toMatch(
      /Plumbing.*Bathroom.*Shower mixer.* 2 unit.*Tiling.*Bathroom.*Wall tiling.* 1 m²/,
    );
  });

  it('describes the packages and the lines', async () => {
    const { text } = await fileOf(bathroom());

    expect(text).toContain('Tank the shower first.');
    expect(text).toContain('Glazed ceramic, grouted Marazzi or equivalent');
  });

  it('holds none of our prices, nor where they came from, nor the budget', async () => {
    const { text } = await fileOf(bathroom());

    expect(text).not.toMatch(/777|€|AI suggestion|Contingency/);
  });

  it('leaves minimum charges out', async () => {
    const { text } = await fileOf(bathroom());

    expect(text).not.toMatch(/Top-up|Painting/);
  });

  it('keeps to the chosen trades', async () => {
    const { text } = await fileOf(bathroom({ trades: ['plumbing'] }));

    expect(text).toContain('Shower mixer');
    expect(text).not.toContain('Wall tiling');
  });

  it('says so when the chosen trades have no work', async () => {
    const { text } = await fileOf(bathroom({ trades: ['roof'] }));

    expect(text).toContain('No work is listed yet.');
  });
});

describe('a contractor’s workbook', () => {
  it('has a sheet for each trade', async () => {
    const book = await workbookOf(bathroom());

    expect(book.sheetNames).toEqual(['Summary', 'Plumbing', 'Tiling']);
  });

  it('adds up while it is only partly filled in', async () => {
    const book = await workbookOf(bathroom());

    book.cellBeside('Shower mixer', 'H').value = 150;

    expect(book.calculate(book.cellBeside('Total excl. VAT', 'C'))).toBe(300);
  });

  it('adds VAT at the rate that is typed', async () => {
    const book = await workbookOf({
      records: halfCentLines(),
      request: { document: 'bid' },
    });

    book.cellBeside('Primer', 'H').value = 19.99;
    book.cellBeside('VAT (enter the rate)', 'B').value = 0.1;

    expect(book.calculate(book.cellBeside('Total incl. VAT', 'C'))).toBe(54.98);
  });
});

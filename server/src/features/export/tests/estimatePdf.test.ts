import { DISCLAIMER } from '@aplomb/core';
import { describe, expect, it } from 'vitest';
import { aLine, anUnpricedLine } from '../../../../../test/support/builders';
import { halfCentLines, inZone, setUpExports } from './setUpExports';

const { pdfOf } = setUpExports();

describe('what an estimate’s PDF says', () => {
  it('opens with the project, its place, the author and the date', async () => {
    const { text } = await pdfOf({
      project: { name: 'Loft', city: 'Lyon', surfaceM2: 50 },
      request: { date: '2027-03-01' },
    });

    expect(text).toMatch(
      /Loft Lyon · 50 m² Prepared by Camille Martin Atelier Martin 1 March 2027/,
    );
  });

  it('sums each zone up, with the lines that have none under General', async () => {
    const { text } = await pdfOf({
      records: [...inZone('Bathroom', [aLine({ quantity: 3 })]), aLine()],
    });

    expect(text).toContain(
      'Summary by zone 1 Bathroom 75% €300.00 2 General 25% €100.00',
    );
  });

  it('gives a line’s description, brand, quality and figures', async () => {
    const line = aLine({ quantity: 2, quality: 'premium', brand: 'Marazzi' });

    const { text } = await pdfOf({ records: [line] });

    expect(text).toContain(
      'Wall tiling Glazed ceramic, grouted Marazzi or equivalent Premium 2 m² €150.00 €300.00',
    );
  });

  it('prints lines that add up to the subtotal, to the cent', async () => {
    const { text } = await pdfOf({ records: halfCentLines() });

    expect(text).toContain('€19.99 €49.98');
    expect(text).toContain('€10.01 €35.04');
    expect(text).toContain(
      'Subtotal €85.02 Contingency (10%) €8.50 Total excl. VAT €93.52',
    );
  });

  it('converts quantity and unit price to imperial, and moves no total', async () => {
    const { text } = await pdfOf({
      records: halfCentLines(),
      request: { unitSystem: 'imperial' },
    });

    expect(text).toContain('26.91 ft² €1.8571 €49.98');
    expect(text).toContain('Total excl. VAT €93.52');
  });

  it('gives no price per m² without a surface', async () => {
    const { text } = await pdfOf({
      project: { surfaceM2: 0 },
      records: [aLine({ unit: 'unit' })],
    });

    expect(text).not.toContain('m²');
  });

  it('says so when there are no lines', async () => {
    const { pages } = await pdfOf({});

    expect(pages).toEqual([expect.stringContaining('No work is listed yet.')]);
  });

  it('counts the items that are left to price, and shows none as 0.00', async () => {
    const { text } = await pdfOf({
      records: [
        aLine(),
        ...inZone('Hall', [anUnpricedLine(), anUnpricedLine()]),
      ],
    });

    expect(text).toContain(
      '2 items are left to price, and are not in the total.',
    );
    expect(text).not.toContain('€0.00');
  });

  it('sets a package’s description as rich text', async () => {
    const description = '## Scope\n- Tile to **2.2 m** high';

    const { text } = await pdfOf({
      records: inZone('Hall', [], { description }),
    });

    expect(text).toContain('Scope Tile to 2.2 m high');
  });

  it('marks only the descriptions that may be outdated', async () => {
    const { text } = await pdfOf({
      records: [
        ...inZone('Hall', [], { description: 'Old', state: 'approved' }),
        ...inZone('Loft', [], { description: 'New', state: 'described' }),
      ],
    });

    expect(text.match(/may be outdated\. \w+/g)).toEqual([
      'may be outdated. Old',
    ]);
  });

  it('marks a price that the AI suggested, on its line', async () => {
    const { text } = await pdfOf({
      records: [aLine({ priceOrigin: { kind: 'ai' } })],
    });

    expect(text).toContain('grouted AI suggestion, not from the price book');
  });

  it('marks a line whose prices are out of order', async () => {
    const { text } = await pdfOf({ records: [aLine({ unitPriceLow: 500 })] });

    expect(text).toContain('Price to review');
  });

  it('lists the site and the source of the prices among the assumptions', async () => {
    const priceOrigin = { kind: 'book', bookDate: '2027-01-01', place: 'Lyon' };

    const { text } = await pdfOf({
      project: { site: { floor: 3, hasLift: false } },
      records: [aLine({ priceOrigin })],
    });

    expect(text).toContain(
      'Site: floor 3, no lift. Source of prices, line 1.1.1: Price book, January 2027 · Lyon.',
    );
  });

  it('shows how a quantity was worked out, and what it assumes', async () => {
    const terms = [
      { value: 9, unit: 'm' },
      {
        operator: 'times',
        value: 2,
        unit: 'm',
        name: 'height',
        isAssumed: true,
      },
    ];

    const { text } = await pdfOf({
      records: [
        aLine({ quantity: 18, working: { basis: 'calculated', terms } }),
      ],
    });

    expect(text).toContain(
      '1.1.1 Wall tiling 18 m² = 9 m × 2 m (assumed: height)',
    );
  });

  it('carries the disclaimer in the user’s language', async () => {
    const { text } = await pdfOf({ request: { language: 'fr' } });

    expect(text).toContain(`Estimation, pas un devis ${DISCLAIMER.fr}`);
  });
});

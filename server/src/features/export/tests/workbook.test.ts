import { DISCLAIMER } from '@aplomb/core';
import { describe, expect, it } from 'vitest';
import { aLine, anUnpricedLine } from '../../../../../test/support/builders';
import { halfCentLines, inZone, setUpExports } from './setUpExports';

const { workbookOf } = setUpExports();

const [AMOUNT, QUANTITY, UNIT_PRICE, LINE_TOTAL] = 'CFHI';

const AWKWARD_ZONES = {
  'Séjour / cuisine [RDC]': 'Séjour - cuisine (RDC)',
  Summary: 'Summary (2)',
  History: 'History (2)',
  "'Chambre d'amis'": "Chambre d'amis",
  'Bedroom on the second floor, north side': 'Bedroom on the second floor, no',
  'Bedroom on the second floor, north end': 'Bedroom on the second floor (2)',
  Hall: 'Hall',
  HALL: 'HALL (2)',
  "'": '-',
};

function awkwardZones() {
  return Object.keys(AWKWARD_ZONES).flatMap((name, order) => {
    const [zone, ...children] = inZone(name, [aLine()]);
    return [{ ...zone, order }, ...children];
  });
}

function recalculatedTotal(book) {
  return book.calculate(book.cellBeside('Total excl. VAT', AMOUNT));
}

describe('sheets', () => {
  it('has a summary, a sheet for each zone, and General for lines without one', async () => {
    const book = await workbookOf({
      records: [...inZone('Bathroom', [aLine()]), aLine()],
    });

    expect(book.sheetNames).toEqual(['Summary', 'Bathroom', 'General']);
  });

  it('gives awkward zone names legal, distinct sheets', async () => {
    const book = await workbookOf({ records: awkwardZones() });

    expect(book.sheetNames).toEqual([
      'Summary',
      ...Object.values(AWKWARD_ZONES),
    ]);
  });

  it('refers to those sheets in a way that works', async () => {
    const book = await workbookOf({ records: awkwardZones() });

    expect(recalculatedTotal(book)).toBe(990);
  });

  it('makes a row tall enough for its text', async () => {
    const book = await workbookOf({
      records: [aLine({ description: 'One\nTwo\nThree' })],
    });

    expect(book.sheetXml('General')).toContain('<row r="4" ht="46"');
  });

  it('freezes a zone’s title and column headings', async () => {
    const book = await workbookOf({ records: [aLine()] });

    expect(book.sheetXml('General')).toMatch(
      /<pane ySplit="2"[^>]*state="frozen"/,
    );
  });
});

describe.each(['metric', 'imperial'])('figures in %s', unitSystem => {
  const halfCents = () => ({
    project: { surfaceM2: 7 },
    records: inZone('Hall', halfCentLines(), {
      description: 'Two\nparagraphs',
    }),
    request: { unitSystem },
  });

  it('stores the screen’s totals for previews', async () => {
    const book = await workbookOf(halfCents());

    expect(book.cellBeside('Primer', LINE_TOTAL).value).toBe(49.98);
    expect(book.cellBeside('Grout', LINE_TOTAL).value).toBe(35.04);
    expect(book.cellBeside('Total excl. VAT', AMOUNT).value).toBe(93.52);
  });

  it('recalculates every formula to its stored result', async () => {
    const book = await workbookOf(halfCents());
    const formulas = book.cells.filter(cell => cell.formula);

    expect(formulas.map(cell => book.calculate(cell))).toEqual(
      formulas.map(cell => expect.closeTo(cell.value, 9)),
    );
  });

  it('updates the summary when a quantity changes', async () => {
    const book = await workbookOf({
      records: [aLine()],
      request: { unitSystem },
    });

    book.cellBeside('Wall tiling', QUANTITY).value *= 3;

    expect(recalculatedTotal(book)).toBe(330);
  });
});

describe('content', () => {
  it.each(['=1+1', '+33 6 12', '-5 mm', '@home'])(
    'keeps the label %s as text',
    async label => {
      const book = await workbookOf({ records: [aLine({ label })] });

      expect(book.cellBeside(label, 'B')).toMatchObject({
        value: label,
        formula: undefined,
      });
    },
  );

  it('spreads a description that no cell could hold over rows, and loses none of it', async () => {
    const words = Array.from({ length: 7_000 }, (_, index) => `w${index}`);

    const book = await workbookOf({
      records: [aLine({ description: words.join(' ') })],
    });

    expect(book.text.match(/\bw\d+/g)).toEqual(words);
    expect(book.cells.filter(cell => cell.value?.length > 32_767)).toEqual([]);
  });

  it('includes a package’s description, without its marks', async () => {
    const description = '## Scope\n- Tile to **2.2 m** high';

    const book = await workbookOf({
      records: inZone('Hall', [aLine()], { description }),
    });

    expect(book.text).toContain('Scope • Tile to 2.2 m high');
  });

  it('leaves an unpriced item’s price empty, and counts it on the summary', async () => {
    const book = await workbookOf({ records: [anUnpricedLine()] });

    expect(book.cellBeside('Wall tiling', UNIT_PRICE).value).toBeUndefined();
    expect(book.text).toContain(
      '1 item is left to price, and is not in the total.',
    );
  });

  it('gives no price per m² without a surface', async () => {
    const book = await workbookOf({ records: [aLine()] });

    expect(book.text).not.toContain('Price per');
  });

  it('says so when there are no lines', async () => {
    const book = await workbookOf({});

    expect(book.text).toContain('No work is listed yet. Subtotal 0');
  });

  it('carries the disclaimer in the user’s language', async () => {
    const book = await workbookOf({ request: { language: 'fr' } });

    expect(book.text).toContain(`Estimation, pas un devis ${DISCLAIMER.fr}`);
  });
});

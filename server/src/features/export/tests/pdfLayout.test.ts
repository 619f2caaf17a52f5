import { describe, expect, it } from 'vitest';
import { aLine, aPackage, aZone } from '../../../../../test/support/builders';
import { inZone, setUpExports } from './setUpExports';

const { pdfOf } = setUpExports();

const FOOTER = /\s?Estimate, not a quote Flat in Lyon Page \d+ of \d+$/;
const MANY_WORDS = times(3_000, index => `w${index}`);

function times(length, make) {
  return Array.from({ length }, (_, index) => make(index));
}

describe('characters', () => {
  it('prints French letters, symbols and thousands separators', async () => {
    const line = aLine({
      label: 'Étanchéité de l’œil',
      description: '',
      quantity: 1234.5,
    });

    const { text } = await pdfOf({
      records: [line],
      request: { language: 'fr' },
    });

    expect(text).toContain(
      'Étanchéité de l’œil Standard 1 234,5 m² 100,00 € 123 450,00 €',
    );
  });

  it('prints pasted text as it prints typed text', async () => {
    const label = `\ufeff${'Faïence'.normalize('NFD')}\tblanche`;

    const { text } = await pdfOf({ records: [aLine({ label })] });

    expect(text).toContain('Faïence blanche');
  });

  it('goes on past a character that the font lacks', async () => {
    const { text } = await pdfOf({
      records: [aLine({ label: 'Tatami 畳 🏠 mats' })],
    });

    expect(text).toMatch(/Tatami .*mats/);
  });
});

describe('pages', () => {
  it.each([
    ['line', description => [aLine({ description })]],
    ['package', description => inZone('Hall', [aLine()], { description })],
  ])(
    'loses no text of a %s description that is taller than a page',
    async (_, describedBy) => {
      const { text } = await pdfOf({
        records: describedBy(MANY_WORDS.join(' ')),
      });

      expect(text.match(/\bw\d+/g)).toEqual(MANY_WORDS);
    },
  );

  it('leaves no page blank around such a description', async () => {
    const { pages } = await pdfOf({
      records: [aLine({ description: MANY_WORDS.join(' ') })],
    });

    expect(
      pages.filter(page => !/Summary|\bw\d+|Assumptions/.test(page)),
    ).toEqual([]);
  });

  it('numbers every page', async () => {
    const { pages } = await pdfOf({ records: times(40, () => aLine()) });

    expect(pages.map(page => page.slice(-'Page 1 of 3'.length))).toEqual([
      'Page 1 of 3',
      'Page 2 of 3',
      'Page 3 of 3',
    ]);
  });

  it('repeats the zone and the column headings where a table goes on', async () => {
    const { pages } = await pdfOf({
      records: inZone(
        'Hall',
        times(40, () => aLine()),
      ),
    });

    expect(pages[1]).toMatch(
      /^1 Hall €4,000.00 No. Work Quality Quantity Unit price Total/,
    );
  });

  it('never ends a page on a package’s heading', async () => {
    const zone = aZone();
    const packages = times(60, order =>
      aPackage({ zoneId: zone.id, name: 'Package', order }),
    );
    const lines = packages.map(({ id, order }) =>
      aLine({ packageId: id, description: 'Step\n'.repeat(order % 9) }),
    );

    const { pages } = await pdfOf({ records: [zone, ...packages, ...lines] });

    expect(
      pages.filter(page =>
        page.replace(FOOTER, '').endsWith('Package €100.00'),
      ),
    ).toEqual([]);
  });

  it.each([23, 24, 25, 26])(
    'keeps the totals on one page after a summary of %i zones',
    async count => {
      const { pages } = await pdfOf({
        project: { surfaceM2: 50 },
        records: times(count, () => inZone('Room', [aLine()])).flat(),
      });

      expect(pages.find(page => page.includes('Subtotal'))).toContain(
        'Price per m²',
      );
    },
  );

  it('keeps the footer beside the longest project name', async () => {
    const { text } = await pdfOf({
      project: { name: 'W'.repeat(80) },
      request: { document: 'bid', language: 'fr' },
    });

    expect(text).toContain('Page 1 sur 1');
  });
});

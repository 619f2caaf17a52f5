import { ENERGY_CLASSES } from '@aplomb/core';
import { describe, expect, it } from 'vitest';
import {
  labelBox,
  scales,
} from '../../../../../dev/samples/certificate/diagrams';
import {
  drawPdf,
  textAt,
} from '../../../../../dev/samples/certificate/drawPdf';
import {
  coverPage,
  lossPage,
} from '../../../../../dev/samples/certificate/pages';
import {
  aHome,
  findingsIn,
  pageOfProse,
} from '../../../../../test/support/documents/certificates';
import { photograph, scan } from '../../../../../test/support/documents/scans';
import { openPicture } from '../../../shared/documents/Sheet';
import { withPdf } from '../../../shared/documents/withPdf';
import { readScales } from '../dpe/scales';

const HOME = aHome();

describe('a cover in text', () => {
  it('gives the classes, the energy use and the surface', async () => {
    expect(await findingsIn([coverPage(HOME)])).toMatchObject({
      label: 'E',
      ghgClass: 'D',
      kwhPerM2Year: 287,
      surfaceM2: 92.5,
    });
  });

  it('does not take final energy for primary energy', async () => {
    const final = textAt(46, 455, '198 kWh/m²/an\nd’énergie finale');

    const findings = await findingsIn([[final, ...coverPage(HOME)]]);

    expect(findings.kwhPerM2Year).toBe(287);
  });

  it('ignores a letter that cannot be seen', async () => {
    const hidden = textAt(166, 380, 'C', { fontSize: 44, opacity: 0 });

    expect((await findingsIn([[hidden, ...coverPage(HOME)]])).label).toBe('E');
  });

  it("prefers the label that is shown to the rule's", async () => {
    const home = aHome({ label: 'F' });

    expect((await findingsIn([coverPage(home)])).label).toBe('F');
  });

  it('drops an energy figure that neither the total nor the label bears out', async () => {
    const home = aHome({ kwh: 87 });

    const findings = await findingsIn([coverPage(home), lossPage(home)]);

    expect(findings).toMatchObject({ label: 'E', kwhPerM2Year: undefined });
  });

  it.each([
    ['surface habitable : 57.24m2', 57.24],
    ['Surface habitable totale : 1 240 m²', 1_240],
  ])('reads "%s"', async (surface, expected) => {
    const findings = await findingsIn([coverPage(aHome({ surface }))]);

    expect(findings.surfaceM2).toBe(expected);
  });
});

describe('a label that is a picture', () => {
  it.each(ENERGY_CLASSES)(
    'shows class %s by its enlarged arrow',
    async letter => {
      const drawing = scales(aHome({ label: letter, ghgClass: letter }));
      const picture = await openPicture(
        await photograph(drawing, { dpi: 100 }),
      );

      expect(await readScales(picture)).toMatchObject({
        label: letter,
        ghgClass: letter,
      });
    },
  );

  it('shows no class when no arrow is enlarged', async () => {
    const leaflet = await drawPdf([scales(aHome({ label: undefined }))]);

    expect(await withPdf(leaflet, ([page]) => readScales(page))).toEqual({});
  });

  it('gives its energy figure to OCR', async () => {
    const picture = await scan([...scales(HOME), ...labelBox(HOME)]);

    const findings = await findingsIn([coverPage(HOME, picture)]);

    expect(findings.kwhPerM2Year).toBe(287);
  });
});

describe('a label that cannot be seen', () => {
  const withoutLabel = home => [coverPage(home, []), lossPage(home)];

  it('comes from the yearly totals and the thresholds', async () => {
    expect(await findingsIn(withoutLabel(HOME))).toMatchObject({
      label: 'E',
      ghgClass: 'D',
      kwhPerM2Year: 287,
    });
  });

  it.each([
    ['surface habitable : 15 m²', 'F'],
    ['surface de référence : 15 m²', 'E'],
  ])(
    'follows the thresholds of the edition that says "%s"',
    async (surface, label) => {
      const studio = aHome({ surface, kwhPerYear: '5 400', co2PerYear: '180' });

      expect((await findingsIn(withoutLabel(studio))).label).toBe(label);
    },
  );

  it('stays unread where the mountains may change it', async () => {
    const chalet = aHome({ kwhPerYear: '33 000' });
    const annex = pageOfProse(
      'Fiche technique du logement',
      'Altitude 1 150 m',
    );

    const findings = await findingsIn([...withoutLabel(chalet), annex]);

    expect(findings.label).toBeUndefined();
  });
});

describe('a certificate from before July 2021', () => {
  const olderForm = form =>
    pageOfProse(
      `Diagnostic de performance énergétique – ${form}`,
      'Consommation conventionnelle : 240 kWhEP/m².an',
      'Estimation des émissions : 60 kg éqCO2/m².an',
    );

  it('is classed by the thresholds of its time', async () => {
    expect(await findingsIn([olderForm('Logement (6.1)')])).toMatchObject({
      label: 'E',
      ghgClass: 'F',
      kwhPerM2Year: 240,
    });
  });

  it('is not classed as a home when it is for a shop', async () => {
    expect((await findingsIn([olderForm('(6.3.a)')])).label).toBeUndefined();
  });
});

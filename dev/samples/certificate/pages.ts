import type { Content } from 'pdfmake/interfaces';
import { labelBox, lossDiagram, scales } from './diagrams';
import { textAt } from './drawPdf';
import { GREY, pageHeader, panel, sectionTitle } from './furniture';
import type { Home, SamplePack } from './home';

const PROSE = { fontSize: 10, lineHeight: 1.35 };
const PANEL = '#f4f6f9';
const ROW_HEIGHT = 48;

export function coverPage(
  home: Home,
  label = [...scales(home), ...labelBox(home)],
): Content[] {
  const identity = [
    'adresse : 1 rue de l’Exemple, 69000 Lyon',
    'type de bien : maison individuelle',
    'année de construction : 1968',
    home.surface,
  ];
  return [
    ...label,
    ...pageHeader(),
    panel(36, 110, 523, 96, PANEL),
    textAt(50, 127, identity.join('\n'), PROSE),
    textAt(
      390,
      127,
      'établi le : 15/09/2026\nvalable jusqu’au : 14/09/2036',
      PROSE,
    ),
    ...sectionTitle(236, 'Performance énergétique et climatique'),
    textAt(
      46,
      536,
      `Ce logement émet ${home.co2PerYear} kg de CO₂ par an.`,
      PROSE,
    ),
    ...sectionTitle(586, 'Estimation des coûts annuels d’énergie du logement'),
    textAt(46, 630, 'entre 2 310 € et 3 170 € par an', {
      fontSize: 18,
      bold: true,
    }),
  ];
}

export function lossPage(home: Home, diagram = lossDiagram(home)): Content[] {
  return [
    ...diagram,
    ...pageHeader(),
    ...sectionTitle(110, 'Schéma des déperditions de chaleur'),
    textAt(
      350,
      215,
      'Chaque chiffre est la part de la chaleur\nqui quitte le logement par cet endroit.',
      { ...PROSE, color: GREY },
    ),
    ...sectionTitle(400, 'Montants et consommations annuels d’énergie'),
    textAt(46, 446, 'énergie totale pour les\nusages recensés :', PROSE),
    textAt(200, 446, `${home.kwhPerYear} kWh`, { fontSize: 12, bold: true }),
  ];
}

export function worksTable(y: number, rows: SamplePack['rows']): Content[] {
  return [
    textAt(46, y, 'lot', { color: GREY }),
    textAt(170, y, 'description', { color: GREY }),
    ...rows.flatMap(([name, ...description], index) => {
      const top = y + 18 + index * (ROW_HEIGHT + 4);
      const middle = top + ROW_HEIGHT / 2;
      return [
        panel(36, top, 523, ROW_HEIGHT, PANEL),
        textAt(46, middle - 5.5, name, { bold: true }),
        textAt(170, middle - 5.5 * description.length, description.join('\n')),
      ];
    }),
  ];
}

export function worksPage({ packs }: Home): Content[] {
  return [
    ...pageHeader(),
    ...sectionTitle(110, 'Recommandations d’amélioration de la performance'),
    ...packs.flatMap(({ heading, cost, rows }, index) => {
      const y = 160 + index * 250;
      return [
        textAt(46, y, heading, { fontSize: 13, bold: true }),
        textAt(220, y + 3, `montant estimé : ${cost}`, { fontSize: 10 }),
        ...worksTable(y + 32, rows),
      ];
    }),
  ];
}

export function certificatePages(home: Home): Content[][] {
  return [coverPage(home), lossPage(home), worksPage(home)];
}

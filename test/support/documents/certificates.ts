import type { Content } from 'pdfmake/interfaces';
import { drawPdf, textAt } from '../../../dev/samples/certificate/drawPdf';
import { SAMPLE_HOME, type Home } from '../../../dev/samples/certificate/home';
import readDocument from '../../../server/src/features/certificate/readDocument';

export function aHome(fields: Partial<Home> = {}): Home {
  return { ...SAMPLE_HOME, ...fields };
}

/** Enough text that the page is not taken for a scan. */
export function pageOfProse(...lines: string[]): Content[] {
  const prose = 'Ce paragraphe décrit la méthode suivie. '.repeat(40);
  return [
    ...lines.map((line, index) => textAt(40, 60 + index * 20, line)),
    textAt(40, 500, prose),
  ];
}

/** The pages of the other surveys that a certificate is bound with. */
export function otherReports(pageCount: number): Content[][] {
  return Array(pageCount).fill(
    pageOfProse(
      'Constat de risque d’exposition au plomb',
      'Surface habitable : 120 m²',
    ),
  );
}

/** What our own code finds in these pages, with no server and no model. */
export async function findingsIn(pages: Content[][], options = {}) {
  const bytes = await drawPdf(pages, options);
  return (await readDocument({ bytes, deadline: Infinity })).findings;
}

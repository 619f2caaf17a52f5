import { fileURLToPath } from 'node:url';
import pdfmake, { type Content } from 'pdfmake';
import { COLOURS } from '../colours';
import type { Report } from '../report/Report';
import { bidPages } from './bidPages';
import { estimatePages } from './estimatePages';
import { CONTENT_WIDTH, FIGURE, MARGIN, SMALL } from './styles';

const PAGE_NUMBER_WIDTH = 90;

function fontPath(weight: string): string {
  return fileURLToPath(
    new URL(`../../../../assets/fonts/Inter-${weight}.ttf`, import.meta.url),
  );
}

const INTER = { normal: fontPath('Regular'), bold: fontPath('SemiBold') };

pdfmake.setFonts({ Inter: INTER });
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy(path => Object.values(INTER).includes(path));

function footer(report: Report, page: number, pageCount: number): Content {
  return {
    ...SMALL,
    margin: [MARGIN, 20, MARGIN, 0],
    columns: [
      {
        width: CONTENT_WIDTH - PAGE_NUMBER_WIDTH,
        text: [{ text: report.caveat, bold: true }, ` · ${report.projectName}`],
      },
      { ...FIGURE, text: report.words.page(page, pageCount) },
    ],
  };
}

export function writePdf(report: Report): Promise<Uint8Array> {
  return pdfmake
    .createPdf({
      info: {
        title: `${report.title} - ${report.projectName}`,
        author: report.author,
        creator: 'Aplomb',
      },
      language: report.format.language,
      pageSize: 'A4',
      pageMargins: [MARGIN, MARGIN, MARGIN, 56],
      defaultStyle: {
        font: 'Inter',
        fontSize: 9,
        lineHeight: 1.1,
        color: COLOURS.text,
      },
      content:
        report.kind === 'estimate' ? estimatePages(report) : bidPages(report),
      footer: (page, pageCount) => footer(report, page, pageCount),
    })
    .getBuffer();
}

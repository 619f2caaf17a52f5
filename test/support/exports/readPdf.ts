import { getDocument, OPS } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** Each page's text in the order in which it was written, on one line, and how many pictures the file draws. */
export async function readPdf(bytes: Uint8Array) {
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  const pages: string[] = [];
  let pictureCount = 0;
  for (let number = 1; number <= pdf.numPages; number += 1) {
    const page = await pdf.getPage(number);
    const { items } = await page.getTextContent();
    const { fnArray } = await page.getOperatorList();
    const runs = items.map(item => ('str' in item ? item.str : ''));
    pages.push(runs.join(' ').replace(/\s+/g, ' ').trim());
    pictureCount += fnArray.filter(op => op === OPS.paintImageXObject).length;
  }
  await pdf.destroy();
  return { pages, text: pages.join(' '), pictureCount };
}

import { expect, it } from 'vitest';
import { drawPdf } from '../../../../../dev/samples/certificate/drawPdf';
import {
  certificatePages,
  coverPage,
} from '../../../../../dev/samples/certificate/pages';
import {
  aHome,
  findingsIn,
  otherReports,
} from '../../../../../test/support/documents/certificates';
import { scan } from '../../../../../test/support/documents/scans';
import readDocument from '../readDocument';

const PAGES = certificatePages(aHome());
const WHOLE_READING = {
  label: 'E',
  ghgClass: 'D',
  kwhPerM2Year: 287,
  surfaceM2: 92.5,
  heatLoss: expect.arrayContaining([{ element: 'walls', percent: 31 }]),
  packs: [{ cost: { min: 14_500 } }, { cost: { min: 19_000 } }],
};

function scanAll(options = {}) {
  return Promise.all(PAGES.map(page => scan(page, options)));
}

it('finds a certificate deep inside a 60-page bundle', async () => {
  const bundle = [...otherReports(50), ...PAGES, ...otherReports(7)];

  expect(await findingsIn(bundle)).toMatchObject(WHOLE_READING);
});

it('finds a scanned certificate among pages of text', async () => {
  const bundle = [...otherReports(8), ...(await scanAll())];

  expect(await findingsIn(bundle)).toMatchObject(WHOLE_READING);
});

it('reads a grey scan that lies sideways', async () => {
  const pages = await scanAll({ edit: page => page.rotate(90).greyscale() });

  const findings = await findingsIn(pages, { pageOrientation: 'landscape' });

  expect(findings).toMatchObject(WHOLE_READING);
});

it("does not give one home the next certificate's pages", async () => {
  const first = aHome({ label: 'B', ghgClass: 'A', kwh: 90, co2: 3 });

  expect(await findingsIn([coverPage(first), ...PAGES])).toMatchObject({
    label: 'B',
    heatLoss: [],
    packs: [],
  });
});

it('returns what it has read when the time for OCR is up', async () => {
  const bytes = await drawPdf([PAGES[0], await scan(PAGES[1])]);

  const { findings } = await readDocument({ bytes, deadline: 0 });

  expect(findings).toMatchObject({ label: 'E', heatLoss: [] });
});

it('blames the time, not the file, when it could not finish looking', async () => {
  const bytes = await drawPdf([await scan(PAGES[0])]);

  await expect(readDocument({ bytes, deadline: 0 })).rejects.toMatchObject({
    code: 'timeout',
  });
});

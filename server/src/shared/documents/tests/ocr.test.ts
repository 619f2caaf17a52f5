import { expect, it } from 'vitest';
import {
  drawPdf,
  textAt,
} from '../../../../../dev/samples/certificate/drawPdf';
import { photograph, scan } from '../../../../../test/support/documents/scans';
import { withOcr } from '../Ocr';
import { openPicture } from '../Sheet';
import { withPdf } from '../withPdf';

const ROOMS = [
  textAt(100, 200, 'Séjour', { fontSize: 16 }),
  textAt(300, 500, 'Cuisine', { fontSize: 16 }),
];

function recognise(sheet, request = {}) {
  return withOcr(ocr =>
    ocr.read(sheet, { sidePixels: 1_600, layout: 'scattered', ...request }),
  );
}

it('reads a scanned page', async () => {
  const pdf = await drawPdf([await scan(ROOMS)]);

  const lines = await withPdf(pdf, ([page]) => recognise(page));

  expect(lines).toMatchObject([{ text: 'Séjour' }, { text: 'Cuisine' }]);
});

it("gives a region's lines in the measure of the whole page", async () => {
  const pdf = await drawPdf([await scan(ROOMS)]);
  const region = { left: 250, top: 450, right: 450, bottom: 550 };

  const lines = await withPdf(pdf, ([page]) =>
    recognise(page, { region, sidePixels: 400 }),
  );

  expect(lines).toMatchObject([
    { left: expect.closeTo(300, -1), top: expect.closeTo(503, -1) },
  ]);
});

it('reads a picture that lies sideways once it is turned', async () => {
  const jpeg = await photograph(ROOMS, { edit: photo => photo.rotate(270) });
  const picture = await openPicture(jpeg);

  const lines = await recognise(picture.turned(90));

  expect(lines).toMatchObject([{ text: 'Séjour' }, { text: 'Cuisine' }]);
});

it('finds nothing in a region outside the sheet', async () => {
  const picture = await openPicture(await photograph(ROOMS));
  const region = { left: -200, top: 0, right: -100, bottom: 100 };

  expect(await recognise(picture, { region })).toEqual([]);
});

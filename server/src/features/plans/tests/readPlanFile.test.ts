import { expect, it } from 'vitest';
import {
  drawPdf,
  textAt,
} from '../../../../../dev/samples/certificate/drawPdf';
import { samplePlanPage } from '../../../../../dev/samples/plan/flat';
import { photograph, scan } from '../../../../../test/support/documents/scans';
import readPlanFile from '../readPlanFile';

const OCR = { timeout: 180_000 };
const PRINTED = {
  'Living room': 22,
  Bedroom: 13.2,
  Kitchen: 9.4,
  Hall: 5.6,
  Bathroom: 5,
};

async function areasIn(bytes: Uint8Array, isPdf = true) {
  const { rooms } = await readPlanFile({
    bytes,
    isPdf,
    pictureCount: 0,
    deadline: Infinity,
  });
  return Object.fromEntries(rooms.map(room => [room.name, room.areaM2]));
}

it('reads a label that is written upwards', async () => {
  const svg =
    '<svg width="200" height="200"><text transform="translate(99 150) rotate(-90)">Couloir 4,5 m²</text></svg>';

  expect(await areasIn(await drawPdf([[{ svg }]]))).toEqual({ Couloir: 4.5 });
});

it('reads a picture with light text on dark', OCR, async () => {
  const blueprint = await photograph(samplePlanPage(), {
    edit: picture => picture.negate({ alpha: false }),
  });

  expect(await areasIn(blueprint, false)).toEqual(PRINTED);
});

it('reads a picture that leans by six degrees', OCR, async () => {
  const askew = await photograph(samplePlanPage(), {
    edit: picture => picture.rotate(6, { background: 'white' }),
  });

  expect(await areasIn(askew, false)).toEqual(PRINTED);
});

it('reads a label over a hatched floor', OCR, async () => {
  const hatching = Array.from(
    { length: 50 },
    (_, line) => `M${line * 8} 0l-200 200`,
  );
  const svg = `<svg width="200" height="200"><path d="${hatching.join('')}" stroke="#bbb" stroke-width="0.5"/><text x="50" y="100" font-size="12">Cuisine 8,46 m²</text></svg>`;

  expect(await areasIn(await photograph([{ svg }]), false)).toEqual({
    Cuisine: 8.46,
  });
});

it('reads a pictured table whose unit heads the column', OCR, async () => {
  const table = Object.entries({
    Pièce: 'Surface (m²)',
    Séjour: '22,50',
    Cuisine: '8,35',
  }).flatMap(([name, area], row) => [
    textAt(100, 100 + row * 20, name),
    textAt(220, 100 + row * 20, area),
  ]);

  expect(await areasIn(await photograph(table), false)).toEqual({
    Séjour: 22.5,
    Cuisine: 8.35,
  });
});

it('reads a sideways scan whose text layer is garbage', OCR, async () => {
  const sideways = await scan(samplePlanPage(), {
    edit: picture =>
      picture
        .extract({ left: 0, top: 0, width: 1_000, height: 1_500 })
        .rotate(270),
  });

  expect(
    await areasIn(
      await drawPdf([[...sideways, textAt(20, 800, 'l1I ;:~ wc rn')]]),
    ),
  ).toEqual(PRINTED);
});

it('counts the scanned pages that there was no time for', async () => {
  const bytes = await drawPdf([samplePlanPage(), await scan(samplePlanPage())]);

  const contents = await readPlanFile({
    bytes,
    isPdf: true,
    pictureCount: 0,
    deadline: 0,
  });

  expect(contents).toMatchObject({ pages: 2, unreadPages: 1 });
});

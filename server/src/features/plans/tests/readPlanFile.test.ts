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

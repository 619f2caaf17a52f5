import { expect, it } from 'vitest';
import { lossDiagram } from '../../../../../dev/samples/certificate/diagrams';
import { textAt } from '../../../../../dev/samples/certificate/drawPdf';
import {
  coverPage,
  lossPage,
} from '../../../../../dev/samples/certificate/pages';
import {
  aHome,
  findingsIn,
} from '../../../../../test/support/documents/certificates';
import { scan } from '../../../../../test/support/documents/scans';

const HOME = aHome();

async function lossesOn(page) {
  const { heatLoss } = await findingsIn([coverPage(HOME), page]);
  return Object.fromEntries(heatLoss.map(loss => [loss.element, loss.percent]));
}

it('pairs each share with the caption above it', async () => {
  expect(await lossesOn(lossPage(HOME))).toEqual(HOME.heatLoss);
});

it('keeps a share of zero', async () => {
  const flat = aHome({ heatLoss: { ...HOME.heatLoss, walls: 40, floor: 0 } });

  expect((await lossesOn(lossPage(flat))).floor).toBe(0);
});

it('ignores the shares of the bill, which also add up to 100', async () => {
  const bill = [textAt(400, 440, 'chauffage\n70%\neau chaude\n30%')];

  expect(await lossesOn([...lossPage(HOME), ...bill])).toEqual(HOME.heatLoss);
});

it('reads a diagram that is a picture', async () => {
  const picture = await scan(lossDiagram(HOME));

  expect(await lossesOn(lossPage(HOME, picture))).toEqual(HOME.heatLoss);
});

it('gives no shares when they do not add up', async () => {
  const wrong = aHome({ heatLoss: { ...HOME.heatLoss, walls: 81 } });

  expect(await lossesOn(lossPage(wrong))).toEqual({});
});

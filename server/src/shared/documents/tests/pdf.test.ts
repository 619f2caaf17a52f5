import { describe, expect, it } from 'vitest';
import {
  drawPdf,
  textAt,
} from '../../../../../dev/samples/certificate/drawPdf';
import { withPdf } from '../withPdf';

const HELLO = [textAt(100, 200, 'Bonjour')];

function readLines(bytes) {
  return withPdf(bytes, ([page]) => page.readText());
}

async function readTexts(contents) {
  const lines = await readLines(await drawPdf([contents]));
  return lines.map(line => line.text);
}

describe('opening a PDF', () => {
  it('refuses a file that was cut short', async () => {
    const half = (await drawPdf([HELLO])).subarray(0, 900);

    await expect(readLines(half)).rejects.toMatchObject({
      code: 'damaged_file',
    });
  });

  it('refuses a file that needs a password', async () => {
    const locked = await drawPdf([HELLO], { userPassword: 'secret' });

    await expect(readLines(locked)).rejects.toMatchObject({
      code: 'password_protected',
    });
  });

  it('opens a file that has only an owner password', async () => {
    const restricted = await drawPdf([HELLO], { ownerPassword: 'secret' });

    expect(await readLines(restricted)).toMatchObject([{ text: 'Bonjour' }]);
  });

  it('refuses more than 200 pages', async () => {
    const book = await drawPdf(Array(201).fill([]));

    await expect(readLines(book)).rejects.toMatchObject({
      code: 'too_many_pages',
    });
  });
});

describe('the text layer', () => {
  it('measures from the top left of the page', async () => {
    const [line] = await readLines(await drawPdf([HELLO]));

    expect(line.left).toBeCloseTo(100);
    expect(line.top).toBeCloseTo(200, -1);
  });

  it('joins words by where they stand, not by the order of printing', async () => {
    const backwards = [textAt(131, 200, '22 m²'), textAt(100, 200, 'Séjour')];

    expect(await readTexts(backwards)).toEqual(['Séjour 22 m2']);
  });

  it('keeps two columns apart', async () => {
    const row = [textAt(100, 200, 'murs'), textAt(200, 200, 'Isoler')];

    expect(await readTexts(row)).toEqual(['murs', 'Isoler']);
  });

  it('reads a heading that is printed four times over once', async () => {
    const bold = [0, 0.2, 0.4, 0.6].map(shift =>
      textAt(100 + shift, 200, 'Les travaux'),
    );

    expect(await readTexts(bold)).toEqual(['Les travaux']);
  });

  it('reads doubled characters once, and keeps a true pair', async () => {
    const doubled = [...'2200'].flatMap((digit, index) => [
      textAt(100 + index * 5.6, 200, digit),
      textAt(100.3 + index * 5.6, 200, digit),
    ]);

    expect(await readTexts(doubled)).toEqual(['2200']);
  });

  it('turns a page whose text lies sideways', async () => {
    const { lines } = await withPdf(await drawPdf([HELLO]), ([page]) =>
      page.turned(90).readUpright(),
    );

    expect(lines).toMatchObject([{ text: 'Bonjour' }]);
  });
});

it('draws a page five metres wide no larger than it was asked to', async () => {
  const pageSize = { width: 14_400, height: 7_200 };
  const poster = await drawPdf([HELLO], { pageSize });

  const pixels = await withPdf(poster, ([page]) => page.draw(page.box, 1_000));

  expect([pixels.width, pixels.height]).toEqual([1_000, 500]);
});

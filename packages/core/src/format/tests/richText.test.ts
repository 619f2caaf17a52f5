import { expect, it } from 'vitest';
import { parseRichText } from '../richText';

it('tells headings, bullets and paragraphs apart', () => {
  const blocks = parseRichText(
    '## Scope\r\n\r\nLay the tiles.\r\n- Primed first',
  );

  expect(blocks.map(block => block.kind)).toEqual([
    'heading',
    'paragraph',
    'bullet',
  ]);
});

it('marks the words between double stars as bold', () => {
  const [block] = parseRichText('Apply **two coats**.');

  expect(block.spans).toEqual([
    { text: 'Apply ', isBold: false },
    { text: 'two coats', isBold: true },
    { text: '.', isBold: false },
  ]);
});

it.each(['<b>bold</b>', '[link](https://example.com)', '2 ** 3', '-5 °C'])(
  'keeps %s as plain text',
  text => {
    expect(parseRichText(text)).toEqual([
      { kind: 'paragraph', spans: [{ text, isBold: false }] },
    ]);
  },
);

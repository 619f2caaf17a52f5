import { describe, expect, it } from 'vitest';
import { findArea } from '../labels/areas';
import { agreedArea } from '../scans/agreedArea';
import { withoutLostComma } from '../scans/lostCommas';
import { mendText } from '../scans/mendText';

const box = { left: 0, top: 0, right: 50, bottom: 10 };

describe('what OCR reads', () => {
  it.each([
    ['9.7 mê', '9.7 m²'],
    ['6m:06', '6m²06'],
    ['95sqh', '95sq ft'],
    ['103 ft=', '103 ft²'],
    ['Baicony', 'Balcony'],
  ])('is mended from %s to %s', (read, mended) => {
    expect(mendText(read)).toBe(mended);
  });

  it.each(['2,80 m', '900 mm', '12 ml', '31 m3', '3 metres', 'Pilier'])(
    'is left alone when it is %s',
    read => {
      expect(mendText(read)).toBe(read);
    },
  );
});

describe('the readings of a label', () => {
  function agreed(texts: string[], hasDoubtfulDigit = false) {
    const readings = texts.map(text => ({
      area: findArea(text),
      areaLine: { ...box, text, hasDoubtfulDigit },
    }));
    return agreedArea(readings, 'Chambre')?.areaM2;
  }

  it('give none when they all stop short of the decimals and the unit', () => {
    expect(agreed(['S = 1', 'S = 1'])).toBeUndefined();
  });

  it('give its area when two agree', () => {
    expect(agreed(['8,4 m²', '8.4 m?'])).toBe(8.4);
  });

  it('give its area although some lose the comma', () => {
    expect(agreed(['8,4 m²', '84 m²', '84 m²', '8 4 m²'])).toBe(8.4);
  });

  it('give none when two agree but OCR hesitated', () => {
    expect(agreed(['8,4 m²', '8,4 m²'], true)).toBeUndefined();
  });

  it.each([
    ['they disagree on a digit', ['8,4 m²', '8,4 m²', '6,4 m²']],
    ['only one sees the ²', ['2,80 m', '2,80 m?', '2,80 m']],
    ['only one sees the comma', ['14 m²', '1,4 m²', '14 m²']],
    ['only two vouch for a very large figure', ['115,2 m²', '115,2 m²']],
    [
      'only two vouch that no room number has joined it',
      ['Ch. 29 m²', 'Ch. 29 m²'],
    ],
    ['all make it a hundred times too large', Array(9).fill('840 m²')],
  ])('give none when %s', (_reason, texts) => {
    expect(agreed(texts)).toBeUndefined();
  });
});

describe('a whole figure on a sheet with decimals', () => {
  function kept(name: string, text: string) {
    const label = {
      name,
      area: findArea(text),
      box,
      textHeight: 10,
      isInTable: false,
    };
    return withoutLostComma(label).area?.areaM2;
  }

  it('is dropped if the room could be a tenth of it', () => {
    expect(kept('Garage', '60 m²')).toBeUndefined();
  });

  it('is dropped if it could be the decimals of the figure before it', () => {
    expect(kept('Séjour 38', 'Séjour 38 44 m²')).toBeUndefined();
  });

  it('is kept if no such room is that small', () => {
    expect(kept('Chambre', '12 m²')).toBe(12);
  });
});

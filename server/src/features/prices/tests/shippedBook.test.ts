import { BookSearch, LANGUAGES, TRADES } from '@aplomb/core';
import { describe, expect, it } from 'vitest';
import { loadPriceBook } from '../loadPriceBook';

const book = loadPriceBook();
const search = new BookSearch(book);

function codesWhere(isMatch) {
  return book.services.filter(isMatch).map(service => service.code);
}

describe('the shipped price book', () => {
  it('has at least 250 services', () => {
    expect(book.services.length).toBeGreaterThanOrEqual(250);
  });

  it('covers every trade', () => {
    const trades = new Set(book.services.map(service => service.trade));

    expect([...trades]).toEqual(TRADES);
  });

  it.each(LANGUAGES)('gives each service its own label in %s', language => {
    const labels = book.services.map(service => service.label[language]);

    expect(labels).toEqual([...new Set(labels)]);
  });

  it('names no brand for labour', () => {
    const branded = codesWhere(
      ({ code, brands }) => /-(labour|hour)$/.test(code) && brands,
    );

    expect(branded).toEqual([]);
  });

  it('has no level so far from the standard price as to be a slip', () => {
    const outliers = codesWhere(
      ({ unitPriceLow, unitPriceMid, unitPriceHigh }) =>
        unitPriceLow < unitPriceMid / 2.5 || unitPriceHigh > unitPriceMid * 2.5,
    );

    expect(outliers).toEqual([]);
  });

  it.each([
    ['douche italienne', 'walk-in-shower'],
    ['placo', 'plasterboard-partition'],
    ['VMC', 'humidity-ventilation'],
    ['cumulus', 'electric-water-heater'],
    ['PAC', 'air-water-heat-pump'],
    ['ITE', 'external-wall-insulation'],
    ['velux', 'roof-window'],
    ['carrelage', 'floor-tiling'],
    ['peinture', 'paint-walls'],
    ['parquet', 'engineered-wood-floor'],
    ['toilettes', 'toilet'],
    ['loo', 'toilet'],
    ['fuse box', 'consumer-unit'],
    ['double glazing', 'pvc-window'],
  ])('answers "%s" with %s among the first five', (words, code) => {
    const firstFive = search.find(words).slice(0, 5);

    expect(firstFive.map(service => service.code)).toContain(code);
  });
});

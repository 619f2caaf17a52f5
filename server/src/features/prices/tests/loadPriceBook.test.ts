import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { StartupError } from '../../../shared/StartupError';
import { loadPriceBook } from '../loadPriceBook';

const EDITION = { date: '2026-06-01', baseBt01: 130, currentBt01: 130 };
const WALL_TILING = {
  code: 'wall-tiling',
  trade: 'tiling',
  label: { en: 'Wall tiles', fr: 'Faïence murale' },
  description: { en: 'Supplied and fitted.', fr: 'Fournie et posée.' },
  keywords: { en: ['tiles'], fr: ['faïence'] },
  unit: 'm2',
  unitPriceLow: 50,
  unitPriceMid: 80,
  unitPriceHigh: 130,
  quantityRule: { measure: 'tiledWalls' },
};

let folder: string;

function write(name: string, content: unknown) {
  writeFileSync(join(folder, name), JSON.stringify(content));
}

function writeWallTiling(changes = {}) {
  write('services/tiling.json', [{ ...WALL_TILING, ...changes }]);
}

function load() {
  return loadPriceBook(folder);
}

beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'price-book-'));
  mkdirSync(join(folder, 'services'));
  write('edition.json', EDITION);
  writeWallTiling();
});
afterEach(() => rmSync(folder, { recursive: true }));

describe('loading the price book', () => {
  it('keeps the written prices while the index is at its base', () => {
    expect(load()).toEqual({
      date: '2026-06-01',
      bt01: 130,
      services: [WALL_TILING],
    });
  });

  it('moves all three prices with the index, to the cent', () => {
    write('edition.json', { ...EDITION, currentBt01: 135 });

    expect(load()).toMatchObject({
      bt01: 135,
      services: [
        { unitPriceLow: 51.92, unitPriceMid: 83.08, unitPriceHigh: 135 },
      ],
    });
  });

  it('lists the trades in the order in which they come on site', () => {
    write('services/floors.json', [
      { ...WALL_TILING, code: 'carpet', trade: 'floors' },
    ]);

    const trades = load().services.map(service => service.trade);

    expect(trades).toEqual(['tiling', 'floors']);
  });

  it('reads a file saved with a byte order mark', () => {
    writeFileSync(
      join(folder, 'edition.json'),
      `\uFEFF${JSON.stringify(EDITION)}`,
    );

    expect(load().bt01).toBe(130);
  });

  it("passes over an editor's backup file", () => {
    write('services/tiling.json~', [WALL_TILING]);

    expect(load().services).toHaveLength(1);
  });

  it('takes a volume from an area when the rule gives a depth', () => {
    writeWallTiling({
      unit: 'm3',
      quantityRule: { measure: 'floor', factor: 0.1 },
    });

    expect(load().services[0].unit).toBe('m3');
  });
});

describe('a faulty price book', () => {
  it('stops the start with a message for the operator', () => {
    writeWallTiling({ unit: 'yard' });

    expect(load).toThrow(StartupError);
  });

  it('names the file, the service and the field at fault', () => {
    writeWallTiling({ label: { en: 'Wall tiles' } });

    expect(load).toThrow('tiling.json, service "wall-tiling": label.fr');
  });

  it.each([
    ['a low price above the mid', { unitPriceLow: 81 }, 'low ≤ mid ≤ high'],
    ['a high price below the mid', { unitPriceHigh: 79 }, 'low ≤ mid ≤ high'],
    ['a price of zero', { unitPriceLow: 0 }, '0 < low'],
    ['a length measured as an area', { unit: 'm' }, 'quantity rule'],
    ['a brand for one level', { brands: { economy: 'Artens' } }, 'all three'],
    ['a misspelt field', { brand: 'Artens' }, '"brand"'],
  ])('is refused for %s', (_fault, changes, message) => {
    writeWallTiling(changes);

    expect(load).toThrow(message);
  });

  it('names both files when a code is used twice', () => {
    write('services/floors.json', [WALL_TILING]);

    expect(load).toThrow(/tiling\.json.*already used in .*floors\.json/);
  });

  it('names a file that is not JSON', () => {
    writeFileSync(join(folder, 'edition.json'), '{ "currentBt01": 135,2 }');

    expect(load).toThrow('edition.json: SyntaxError');
  });

  it('is refused for an index typed without its decimal point', () => {
    write('edition.json', { ...EDITION, currentBt01: 1352 });

    expect(load).toThrow('currentBt01: must be between half and twice');
  });
});

import { describe, expect, it } from 'vitest';
import { aModelReading } from '../../../../../test/support/documents/modelReading';
import { NO_FINDINGS } from '../Findings';
import { fillGaps } from '../model/fillGaps';

function fill(own, answer, text = '') {
  return fillGaps({ ...NO_FINDINGS, ...own }, aModelReading(answer), text);
}

describe('a French certificate', () => {
  const FRENCH = { kind: 'french', kwhPerM2Year: 200, co2PerM2Year: 55 };

  it('keeps what our code read', () => {
    const own = { label: 'C', kwhPerM2Year: 150 };

    expect(fill(own, { ...FRENCH, label: 'E' }, '200')).toMatchObject(own);
  });

  it('takes a label that the figures give', () => {
    expect(fill({}, { ...FRENCH, label: 'E' }, '200 kWh').label).toBe('E');
  });

  it('refuses a label that the figures contradict', () => {
    expect(
      fill({}, { ...FRENCH, label: 'B' }, '200 kWh').label,
    ).toBeUndefined();
  });

  it('is held to the thresholds though the model calls it foreign', () => {
    const answer = { ...FRENCH, kind: 'foreign', label: 'B' };

    expect(
      fill({}, answer, 'Diagnostic de performance énergétique 200 kWh').label,
    ).toBeUndefined();
  });

  it('takes an energy figure from a picture when the total confirms it', () => {
    const own = { kwhPerYear: 20_050, surfaceM2: 100 };

    expect(fill(own, FRENCH).kwhPerM2Year).toBe(200);
  });

  it('refuses an energy figure that the total contradicts', () => {
    const own = { kwhPerYear: 27_000, surfaceM2: 100 };

    expect(fill(own, FRENCH, '200 kWh').kwhPerM2Year).toBeUndefined();
  });

  it('takes heat losses that add up', () => {
    const heatLoss = [
      { element: 'walls', percent: 60 },
      { element: 'roof', percent: 40 },
    ];

    expect(fill({}, { ...FRENCH, heatLoss }, '60% 40%').heatLoss).toEqual(
      heatLoss,
    );
  });

  it('refuses heat losses that do not add up', () => {
    const heatLoss = [{ element: 'walls', percent: 60 }];

    expect(fill({}, { ...FRENCH, heatLoss }, '60%').heatLoss).toEqual([]);
  });

  it('refuses heat losses that add up but are not in the document', () => {
    const heatLoss = [{ element: 'walls', percent: 100 }];

    expect(fill({}, { ...FRENCH, heatLoss }).heatLoss).toEqual([]);
  });
});

describe('a foreign certificate', () => {
  const TEXT = '120 kWh/m² a year\nNew condensing boiler £2,400 - £3,100';
  const BOILER = {
    works: ['New condensing boiler'],
    costMin: 2_400,
    costMax: 3_100,
    currency: 'GBP',
  };

  it('is not held to French thresholds', () => {
    expect(fill({}, { label: 'F', kwhPerM2Year: 120 }, TEXT)).toMatchObject({
      label: 'F',
      kwhPerM2Year: 120,
    });
  });

  it('keeps its label though the model calls it French', () => {
    const answer = { kind: 'french', label: 'F', kwhPerM2Year: 120 };

    expect(
      fill({}, answer, `Energy performance certificate ${TEXT}`).label,
    ).toBe('F');
  });

  it.each(['A+++', 'H'])('has no label when it is rated %s', label => {
    expect(fill({}, { label, kwhPerM2Year: 120 }, TEXT).label).toBeUndefined();
  });

  it('has no label when the model read no figure that it prints', () => {
    expect(
      fill({}, { label: 'C', kwhPerM2Year: 310 }, TEXT).label,
    ).toBeUndefined();
  });

  it('loses a figure that it does not print', () => {
    expect(fill({}, { kwhPerM2Year: 310 }, TEXT).kwhPerM2Year).toBeUndefined();
  });

  it('keeps a cost in its own currency', () => {
    expect(fill({}, { packs: [BOILER] }, TEXT).packs).toMatchObject([
      { cost: { min: 2_400, max: 3_100, currency: 'GBP' } },
    ]);
  });

  it('loses a cost that it does not print', () => {
    const packs = [{ ...BOILER, costMax: 5_000 }];

    expect(fill({}, { packs }, TEXT).packs).toMatchObject([
      { cost: undefined },
    ]);
  });

  it('loses a work that it does not mention', () => {
    const works = ['Wind turbine'];

    expect(fill({}, { packs: [{ ...BOILER, works }] }, TEXT).packs).toEqual([]);
  });
});

import { sumLines, type Proposal } from '@aplomb/core';
import { expect, it } from 'vitest';
import { aLine, anUnpricedLine } from '../../../../test/support/builders';
import { aDraft, reviewDrafts, withSuggestions } from './realBook';

const ONE_SOCKET = aLine({
  label: 'Socket',
  trade: 'electrics',
  unitPriceMid: 90,
});

const topUps = (drafts: Proposal[]) =>
  reviewDrafts(drafts).suggestions.filter(
    ({ kind }) => kind === 'minimumCharge',
  );

it('offers the shortfall as a lump sum', () => {
  expect(topUps([ONE_SOCKET])).toMatchObject([
    { line: { unit: 'lump', quantity: 1, unitPriceMid: 160 } },
  ]);
});

it('files the top-up under the trade of the work', () => {
  expect(topUps([aDraft('regrouting', undefined, 2)])).toMatchObject([
    { line: { trade: 'tiling' } },
  ]);
});

it('brings the job to the minimum, once', () => {
  expect(sumLines(withSuggestions([ONE_SOCKET]))).toBe(250);
});

it('adds up the trades that one contractor covers', () => {
  const fan = aLine({ trade: 'ventilation', unitPriceMid: 200 });

  expect(topUps([ONE_SOCKET, fan])).toEqual([]);
});

it("waits until the contractor's lines are all priced", () => {
  expect(topUps([ONE_SOCKET, anUnpricedLine({ trade: 'electrics' })])).toEqual(
    [],
  );
});

it("waits until the contractor's forgotten work is settled", () => {
  expect(topUps([aDraft('paint-ceiling', undefined, 2)])).toEqual([]);
});

it('adds nothing to a visit at a flat fee', () => {
  expect(topUps([aDraft('chimney-sweeping')])).toEqual([]);
});

it('points out a top-up that more work has made needless', () => {
  const board = aLine({
    label: 'Board',
    trade: 'electrics',
    unitPriceMid: 1000,
  });

  const { doubles } = reviewDrafts([...withSuggestions([ONE_SOCKET]), board]);

  expect(doubles).toMatchObject([{ key: 'needless:minimum-charge-electrics' }]);
});

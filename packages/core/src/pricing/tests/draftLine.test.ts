import { expect, it } from 'vitest';
import { draftLine } from '../draftLine';
import { aContext, aService } from './builders';

const CHOICES = {
  room: { roomType: 'bathroom', areaM2: 5 },
  quality: 'standard',
  source: 'manual',
} as const;

it('measures the room', () => {
  expect(draftLine(aService(), CHOICES, aContext()).quantity).toBe(18);
});

it('takes a given quantity over the take-off', () => {
  const line = draftLine(aService(), { ...CHOICES, quantity: 7 }, aContext());

  expect(line).toMatchObject({ quantity: 7, working: { basis: 'read' } });
});

it("is worded in the user's language", () => {
  const line = draftLine(aService(), CHOICES, aContext({ language: 'fr' }));

  expect(line).toMatchObject({
    label: 'Faïence murale',
    description: 'Collée et jointoyée.',
  });
});

it('names the brand of the chosen quality', () => {
  const service = aService({
    brands: { economy: 'Artens', standard: 'Marazzi' },
  });

  expect(draftLine(service, CHOICES, aContext()).brand).toBe('Marazzi');
});

it('charges for high ceilings in a room over 3 m', () => {
  const room = { ...CHOICES.room, heightM: 3.4 };

  const line = draftLine(
    aService({ trade: 'painting' }),
    { ...CHOICES, room },
    aContext(),
  );

  expect(line.priceOrigin?.adjustments).toEqual([
    { kind: 'highCeilings', factor: 1.1 },
  ]);
});

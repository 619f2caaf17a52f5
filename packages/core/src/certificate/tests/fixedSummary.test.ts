import { expect, it } from 'vitest';
import { fixedSummary } from '../fixedSummary';

const HOME = {
  label: 'E',
  kwhPerM2Year: 287,
  heatLoss: [
    { element: 'roof', percent: 40 },
    { element: 'walls', percent: 60 },
  ],
};

it('gives the label, the energy use and the largest loss', () => {
  expect(fixedSummary(HOME, 'en')).toBe(
    'This home is rated E, which is poor. It uses 287 kWh of energy per m² a year. The largest share of its heat, 60%, is lost through the walls.',
  );
});

it('leaves out what could not be read', () => {
  expect(fixedSummary({ label: 'B', heatLoss: [] }, 'fr')).toBe(
    'Ce logement est classé B, ce qui est très bon.',
  );
});

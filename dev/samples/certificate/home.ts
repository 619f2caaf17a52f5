import type { EnergyClass, HeatLossElement } from '@aplomb/core';

export interface SamplePack {
  heading: string;
  cost: string;
  /** A row's name, then the lines of its description. */
  rows: [string, ...string[]][];
}

export interface Home {
  label: EnergyClass;
  ghgClass: EnergyClass;
  kwh: number;
  co2: number;
  /** These three are as printed. */
  surface: string;
  kwhPerYear: string;
  co2PerYear: string;
  heatLoss: Record<HeatLossElement, number>;
  packs: SamplePack[];
}

/** An invented house whose figures agree with each other. */
export const SAMPLE_HOME: Home = {
  label: 'E',
  ghgClass: 'D',
  kwh: 287,
  co2: 44,
  surface: 'surface de référence : 92,5 m²',
  kwhPerYear: '26 590',
  co2PerYear: '4 105',
  heatLoss: {
    walls: 31,
    roof: 22,
    ventilation: 18,
    openings: 14,
    floor: 9,
    bridges: 6,
  },
  packs: [
    {
      heading: 'Les travaux essentiels',
      cost: '14 500 à 21 000 €',
      rows: [
        [
          'murs',
          'Isolation des murs par l’intérieur.',
          'Avant les travaux, traiter toute trace d’humidité.',
        ],
        ['toiture et combles', 'Isolation du plancher des combles perdus.'],
        ['ventilation', 'Installer une VMC hygroréglable de type B.'],
      ],
    },
    {
      heading: 'Les travaux à envisager',
      cost: '19 000 à 28 500 €',
      rows: [
        [
          'portes et fenêtres',
          'Remplacer les fenêtres à simple vitrage',
          'par des fenêtres à double vitrage.',
        ],
        [
          'chauffage',
          'Remplacer la chaudière par une pompe à chaleur',
          'air/eau, qui produira aussi l’eau chaude.',
        ],
        [
          'eau chaude sanitaire',
          'Remplacer le ballon par une pompe à chaleur air/eau.',
        ],
      ],
    },
  ],
};

import type { LookAspect, Translated } from '@aplomb/core';

export interface LookChoice {
  /** Shown to the user, and sent as the prompt. */
  name: Translated;
  /** The stripes of its swatch. */
  colors: string[];
}

function choice(en: string, fr: string, ...colors: string[]): LookChoice {
  return { name: { en, fr }, colors };
}

export const LOOK_CHOICES: Record<LookAspect, LookChoice[]> = {
  colour: [
    choice('Warm white wall paint', 'Peinture murale blanc cassé', '#f5f2ea'),
    choice('Sand wall paint', 'Peinture murale sable', '#dfcdb0'),
    choice('Sage green wall paint', 'Peinture murale vert sauge', '#a3b8a0'),
    choice('Midnight blue wall paint', 'Peinture murale bleu nuit', '#2c3e5c'),
    choice('Terracotta wall paint', 'Peinture murale terracotta', '#c4714f'),
    choice('Ochre wall paint', 'Peinture murale ocre', '#d9a441'),
    choice('Powder pink wall paint', 'Peinture murale rose poudré', '#e3bcb6'),
    choice('Pearl grey wall paint', 'Peinture murale gris perle', '#c9ccd1'),
  ],
  flooring: [
    choice(
      'Oak flooring',
      'Parquet en chêne',
      '#dcb57e',
      '#d2a76b',
      '#e0bd8a',
      '#d6ad73',
    ),
    choice(
      'Herringbone parquet',
      'Parquet en point de Hongrie',
      '#c08f55',
      '#ad7c45',
      '#c89a61',
      '#b5844c',
    ),
    choice(
      'Walnut parquet',
      'Parquet en noyer',
      '#6b4630',
      '#5c3b28',
      '#755038',
      '#63412c',
    ),
    choice(
      'Polished concrete floor',
      'Sol en béton ciré',
      '#a3a3a0',
      '#9d9d9a',
    ),
    choice(
      'Stone-look floor tiles',
      'Carrelage de sol effet pierre',
      '#ddd7c9',
      '#cfc8b8',
      '#e4dfd3',
    ),
    choice(
      'Clay floor tiles',
      'Sol en tomettes',
      '#b5573a',
      '#a44b31',
      '#c06446',
    ),
    choice(
      'Terrazzo floor tiles',
      'Carrelage de sol terrazzo',
      '#e8e2d6',
      '#c9b8a3',
      '#ede8de',
      '#a9b3a6',
    ),
    choice('Wool carpet', 'Moquette en laine', '#b9ad9c'),
  ],
  furniture: [
    choice(
      'Scandinavian furniture',
      'Mobilier scandinave',
      '#f3efe6',
      '#d9bf95',
      '#9fb1b8',
    ),
    choice(
      'Japandi furniture',
      'Mobilier japandi',
      '#e6dccb',
      '#a98d6b',
      '#3d3a35',
    ),
    choice(
      'Industrial furniture',
      'Mobilier industriel',
      '#2f3134',
      '#8a5a3b',
      '#9a9c9e',
    ),
    choice(
      'Mid-century furniture',
      'Mobilier des années 50',
      '#8b5a2b',
      '#d9a441',
      '#2f6b64',
    ),
    choice(
      'Classic Parisian furniture',
      'Mobilier parisien classique',
      '#f4efe4',
      '#b99a55',
      '#27384f',
    ),
    choice('No furniture', 'Sans meubles', '#e9ecf0'),
  ],
};

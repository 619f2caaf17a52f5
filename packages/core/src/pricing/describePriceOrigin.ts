import type { Formatter } from '../format';
import type { Translated } from '../vocabulary';
import type { Adjustment, PriceOrigin } from './priceOrigin';

const ORIGIN_NAMES: Record<PriceOrigin['kind'], Translated> = {
  book: { en: 'Price book', fr: 'Base de prix' },
  mine: { en: 'My price', fr: 'Mon prix' },
  ai: {
    en: 'AI suggestion, not from the price book',
    fr: 'Suggestion de l’IA, hors base de prix',
  },
  typed: { en: 'Typed', fr: 'Prix saisi' },
};

const ADJUSTMENT_NAMES: Record<
  Exclude<Adjustment['kind'], 'region'>,
  Translated
> = {
  noLift: { en: 'no lift', fr: 'sans ascenseur' },
  occupied: { en: 'occupied home', fr: 'logement occupé' },
  oldBuilding: { en: 'old building', fr: 'bâti ancien' },
  highCeilings: { en: 'high ceilings', fr: 'grande hauteur' },
};

const NATIONAL: Translated = { en: 'national prices', fr: 'prix nationaux' };

/** "Lyon +8% · no lift +6%", or nothing for a price that was not adjusted. */
export function describeAdjustments(
  { place = '', adjustments = [] }: PriceOrigin,
  format: Formatter,
): string {
  return adjustments
    .map(({ kind, factor }) => {
      const cause =
        kind === 'region' ? place : ADJUSTMENT_NAMES[kind][format.language];
      return withChange(cause, factor, format);
    })
    .join(' · ');
}

/** "Price book, January 2027 · Lyon +8% · no lift +6%" */
export function describePriceOrigin(
  origin: PriceOrigin,
  format: Formatter,
): string {
  const { kind, bookDate, place, adjustments = [] } = origin;
  const name = ORIGIN_NAMES[kind][format.language];
  if (kind !== 'book') {
    return name;
  }
  const isRegional = adjustments.some(cause => cause.kind === 'region');
  return [
    bookDate ? `${name}, ${format.date(bookDate, 'month')}` : name,
    isRegional ? '' : (place ?? NATIONAL[format.language]),
    describeAdjustments(origin, format),
  ]
    .filter(Boolean)
    .join(' · ');
}

function withChange(name: string, factor: number, format: Formatter): string {
  if (factor === 1) {
    return name;
  }
  const sign = factor > 1 ? '+' : '−';
  return `${name} ${sign}${format.percent(Math.abs(factor - 1))}`;
}

import type { Formatter } from '../format';
import type { Language, Translated } from '../vocabulary';
import type { Term, TermName, Working } from './working';

const TERM_NAMES: Record<TermName, Translated> = {
  length: { en: 'length', fr: 'longueur' },
  width: { en: 'width', fr: 'largeur' },
  height: { en: 'height', fr: 'hauteur' },
  perimeter: { en: 'perimeter', fr: 'périmètre' },
  roomPerimeters: { en: 'room perimeters', fr: 'périmètre des pièces' },
  outerWall: { en: 'outer wall', fr: 'mur extérieur' },
  storeys: { en: 'storeys', fr: 'niveaux' },
  floor: { en: 'floor area', fr: 'surface au sol' },
  ceiling: { en: 'ceiling area', fr: 'surface de plafond' },
  footprint: { en: 'footprint', fr: 'emprise au sol' },
  slope: { en: 'slope and overhang', fr: 'pente et débords' },
  eaves: { en: 'eaves', fr: 'bas de pente' },
  door: { en: 'door', fr: 'porte' },
  doors: { en: 'doors', fr: 'portes' },
  window: { en: 'window', fr: 'fenêtre' },
  windows: { en: 'windows', fr: 'fenêtres' },
  showerWalls: { en: 'shower walls', fr: 'murs de douche' },
  bathrooms: { en: 'bathrooms', fr: 'salles de bains' },
  kitchenRun: { en: 'run of units', fr: 'linéaire de meubles' },
  basin: { en: 'basin wall', fr: 'mur du lavabo' },
  doorCount: { en: 'door count', fr: 'nombre de portes' },
  windowCount: { en: 'window count', fr: 'nombre de fenêtres' },
  sockets: { en: 'socket count', fr: 'nombre de prises' },
  lights: { en: 'light count', fr: 'nombre de points lumineux' },
  radiators: { en: 'radiator count', fr: 'nombre de radiateurs' },
  waterPoints: { en: 'water point count', fr: 'nombre de points d’eau' },
  ratio: { en: 'ratio', fr: 'ratio' },
  relatedWork: {
    en: 'size of the related work',
    fr: 'métré de l’ouvrage associé',
  },
  typical: { en: 'typical quantity', fr: 'quantité courante' },
  once: { en: 'fixed quantity', fr: 'quantité fixe' },
};

/** "9 m × 2.5 m" needs no names to be understood. */
const SELF_EVIDENT: TermName[] = [
  'length',
  'width',
  'height',
  'perimeter',
  'ratio',
  'relatedWork',
];

const BASIS_NAMES: Record<Working['basis'], Translated> = {
  read: { en: 'stated quantity', fr: 'quantité indiquée' },
  calculated: { en: 'calculated quantity', fr: 'quantité calculée' },
  assumed: { en: 'estimated quantity', fr: 'quantité estimée' },
};

const WORDS = {
  per: { en: 'per', fr: 'par' },
  roundedUp: { en: 'rounded up', fr: 'arrondi au supérieur' },
  assumed: { en: 'assumed', fr: 'hypothèse' },
  assumedSize: { en: 'typical size assumed', fr: 'taille courante supposée' },
  assumedList: { en: 'assumed:', fr: 'par hypothèse\u00a0:' },
} satisfies Record<string, Translated>;

const SIGNS = { times: '×', plus: '+', minus: '−' };

/** What follows "18 m² = ", such as "9 m × 2.2 m − 1.8 m² door (assumed: height, door)". */
export function describeWorking(working: Working, format: Formatter): string {
  if (working.terms.length <= 1 && !working.factor) {
    return describeSingleFigure(working, format.language);
  }
  const formula = describeFormula(working, format);
  const assumptions = describeAssumptions(working, format.language);
  return assumptions ? `${formula} (${assumptions})` : formula;
}

/** The figure is the quantity itself, so only its name is worth printing. */
function describeSingleFigure(
  { basis, terms: [term] }: Working,
  language: Language,
): string {
  const name = term?.name ? TERM_NAMES[term.name] : BASIS_NAMES[basis];
  return basis === 'assumed' || term?.isAssumed
    ? `${name[language]} (${WORDS.assumed[language]})`
    : name[language];
}

function describeFormula(
  { terms, factor, isRoundedUp }: Working,
  format: Formatter,
): string {
  const measured = terms
    .map((term, index) =>
      index === 0
        ? describeTerm(term, format)
        : `${SIGNS[term.operator ?? 'plus']} ${describeTerm(term, format)}`,
    )
    .join(' ');
  if (!factor) {
    return measured;
  }
  const isSum = terms.slice(1).some(term => term.operator !== 'times');
  const grouped = isSum ? `(${measured})` : measured;
  const scaled = `${grouped} × ${describeTerm(factor, format)}`;
  return isRoundedUp
    ? `${scaled}, ${WORDS.roundedUp[format.language]}`
    : scaled;
}

function describeTerm(
  { value, unit, perUnit, name }: Term,
  format: Formatter,
): string {
  if (unit && perUnit) {
    return `${format.quantityPer(value, unit, perUnit)} ${WORDS.per[format.language]} ${format.unit(perUnit)}`;
  }
  const figure = unit ? format.quantity(value, unit) : format.number(value);
  return name && !SELF_EVIDENT.includes(name)
    ? `${figure} ${TERM_NAMES[name][format.language]}`
    : figure;
}

function describeAssumptions(
  { basis, terms, factor }: Working,
  language: Language,
): string | undefined {
  if (basis === 'assumed') {
    return WORDS.assumedSize[language];
  }
  const names = [...terms, factor].flatMap(term =>
    term?.isAssumed && term.name ? [TERM_NAMES[term.name][language]] : [],
  );
  return names.length > 0
    ? `${WORDS.assumedList[language]} ${[...new Set(names)].join(', ')}`
    : undefined;
}

import { groupBy } from '../../collections';
import { placeKey } from './readAddress';
import { BIG_CITIES } from './regionFactors';
import { TOWN_NAMES } from './towns';

export interface Town {
  name: string;
  department: string;
}

const TOWNS = groupBy(
  Object.entries(TOWN_NAMES).flatMap(([department, names]) =>
    names.split(', ').map((name): Town => ({ name, department })),
  ),
  town => placeKey(town.name),
);

const BIG_CITY_KEYS = BIG_CITIES.map(city => placeKey(city.name));

const STREET_WORDS =
  'rue avenue av boulevard bd place quai route chemin impasse allee cours faubourg street road'.split(
    ' ',
  );

/** Next to a town's name, these make it part of a street's or another town's name. */
const JOINING_WORDS = [
  ...STREET_WORDS,
  ...'d de du des en sur sous le la les lez pres near saint'.split(' '),
];

/** Every known town that the parts of an address may name. */
export function findTowns(parts: string[]): Town[] {
  const towns = [...new Set(parts.flatMap(townsNamedBy))];
  return towns.length > 0
    ? towns
    : townsAfterStreet(parts[parts.length - 1] ?? '');
}

/** "Paris 11e" and "3 rue Mercière Lyon" name their city. "Rue de Paris" does not. */
function townsNamedBy(part: string): Town[] {
  const [, name = '', number] =
    /^(.*?)(?: (\d+))?(?: france)?$/.exec(part) ?? [];
  const namesakes = TOWNS.get(name);
  if (!namesakes) {
    return BIG_CITY_KEYS.filter(
      key => startsWithTown(part, key) || endsWithTown(part, key),
    ).flatMap(key => TOWNS.get(key) ?? []);
  }
  const inDepartment = namesakes.filter(town => town.department === number);
  return inDepartment.length > 0 ? inDepartment : namesakes;
}

/** "12 avenue Foch Versailles", typed without its comma. */
function townsAfterStreet(part: string): Town[] {
  if (!part.split(' ').some(word => STREET_WORDS.includes(word))) {
    return [];
  }
  return [...TOWNS].flatMap(([key, towns]) =>
    endsWithTown(part, key) ? towns : [],
  );
}

function startsWithTown(part: string, key: string): boolean {
  return (
    part.startsWith(`${key} `) &&
    !JOINING_WORDS.some(word => `${part} `.startsWith(`${key} ${word} `))
  );
}

function endsWithTown(part: string, key: string): boolean {
  return (
    part.endsWith(` ${key}`) &&
    !JOINING_WORDS.some(word => ` ${part}`.endsWith(` ${word} ${key}`))
  );
}

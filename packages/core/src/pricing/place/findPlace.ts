import { groupBy } from '../../collections';
import { DEPARTMENT_NAMES } from './departments';
import { departmentCodeOf, placeKey, readAddress } from './readAddress';
import { BIG_CITIES, departmentFactor, townFactor } from './regionFactors';
import { TOWN_NAMES } from './towns';

export interface Place {
  /** A town, or else its département. */
  name: string;
  /** Its prices against the national ones. */
  factor: number;
}

interface Town {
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

const DEPARTMENT_CODES = new Map(
  Object.entries(DEPARTMENT_NAMES)
    // Typed alone, Vienne is as likely to be the town in Isère.
    .filter(([, name]) => name !== 'Vienne')
    .map(([code, name]) => [placeKey(name), code]),
);

/** Regions whose départements all have one factor. */
const REGIONS = new Map<string, Place>([
  ['ile de france', { name: 'Île-de-France', factor: departmentFactor('78') }],
  ['corse', { name: 'Corse', factor: departmentFactor('2A') }],
  ['corsica', { name: 'Corse', factor: departmentFactor('2A') }],
]);

/** Other countries have five-digit postcodes too, and towns called Paris. */
const ABROAD =
  /^(allemagne|germany|deutschland|berlin|espagne|spain|espana|madrid|barcelona|italie|italy|italia|roma|milano|maroc|morocco|usa|united states|texas|canada|belgique|belgium|suisse|switzerland)$/;

/** Next to a city's name, these make it part of a street's or another town's name. */
const JOINING_WORD =
  /^(d|de|du|des|en|sur|sous|le|la|les|lez|pres|near|saint|rue|avenue|av|boulevard|bd|place|quai|route|street|road)$/;

/** The place in a typed town, postcode or address. In doubt there is none, and prices stay national. */
export function findPlace(typed = ''): Place | undefined {
  const { postcode, parts } = readAddress(typed);
  if (parts.some(part => ABROAD.test(part))) {
    return undefined;
  }
  const towns = [...new Set(parts.flatMap(townsNamedBy))];
  const department = postcode
    ? departmentCodeOf(postcode)
    : departmentNamedIn(parts);
  if (department) {
    return placeInDepartment(department, towns, postcode);
  }
  const [town, ...otherTowns] = towns;
  if (town) {
    return otherTowns.length === 0 ? townAsPlace(town) : undefined;
  }
  return parts.map(part => REGIONS.get(part)).find(Boolean);
}

function townsNamedBy(part: string): Town[] {
  const withoutSuffixes = part.replace(/( \d+)?( france)?$/, '');
  const cityKeys = BIG_CITY_KEYS.filter(key => startsOrEndsWith(part, key));
  return (
    TOWNS.get(part) ??
    TOWNS.get(withoutSuffixes) ??
    cityKeys.flatMap(key => TOWNS.get(key) ?? [])
  );
}

/** "Paris 11e" and "3 rue Mercière Lyon" name their city. "Rue de Paris" does not. */
function startsOrEndsWith(part: string, cityKey: string): boolean {
  const otherWords = part.replace(cityKey, '').trim().split(' ');
  if (part.startsWith(`${cityKey} `)) {
    return !JOINING_WORD.test(otherWords.shift() ?? '');
  }
  if (part.endsWith(` ${cityKey}`)) {
    return !JOINING_WORD.test(otherWords.pop() ?? '');
  }
  return false;
}

/** A number is a département only at the end: at the start it is the house's. */
function departmentNamedIn(parts: string[]): string | undefined {
  const lastPart = parts[parts.length - 1]?.toUpperCase() ?? '';
  return lastPart in DEPARTMENT_NAMES
    ? lastPart
    : parts.map(part => DEPARTMENT_CODES.get(part)).find(Boolean);
}

function placeInDepartment(
  department: string,
  towns: Town[],
  postcode = '',
): Place | undefined {
  const town = towns.find(named => named.department === department);
  if (town) {
    return townAsPlace(town);
  }
  // Small towns have namesakes elsewhere, but "75011 Lyon" is a slip.
  if (towns.some(named => BIG_CITY_KEYS.includes(placeKey(named.name)))) {
    return undefined;
  }
  const city = BIG_CITIES.find(({ postcodes }) => postcodes.test(postcode));
  if (city) {
    return townAsPlace(city);
  }
  const name = DEPARTMENT_NAMES[department];
  return name ? { name, factor: departmentFactor(department) } : undefined;
}

function townAsPlace({ name, department }: Town): Place {
  return { name, factor: townFactor(name, department) };
}

import { DEPARTMENT_NAMES } from './departments';
import { findTowns, type Town } from './findTowns';
import { departmentCodeOf, placeKey, readAddress } from './readAddress';
import {
  BIG_CITIES,
  departmentFactor,
  isBigCity,
  townFactor,
} from './regionFactors';

export interface Place {
  /** A town, or else its département. */
  name: string;
  /** Its prices against the national ones. */
  factor: number;
}

const DEPARTMENT_CODES = new Map(
  Object.entries(DEPARTMENT_NAMES)
    // Typed alone, Vienne is as likely to be the town in Isère.
    .filter(([, name]) => name !== 'Vienne')
    .map(([code, name]) => [placeKey(name), code]),
);

const ILE_DE_FRANCE = { name: 'Île-de-France', factor: departmentFactor('78') };
const CORSICA = { name: 'Corse', factor: departmentFactor('2A') };

/** Regions whose départements all have one factor. */
const REGIONS = new Map<string, Place>([
  ['ile de france', ILE_DE_FRANCE],
  ['idf', ILE_DE_FRANCE],
  ['region parisienne', ILE_DE_FRANCE],
  ['corse', CORSICA],
  ['corsica', CORSICA],
]);

/** Other countries have five-digit postcodes too, and towns called Paris. */
const ABROAD =
  /^(allemagne|germany|deutschland|berlin|espagne|spain|espana|madrid|barcelona|italie|italy|italia|roma|milano|maroc|morocco|usa|united states|texas|canada|belgique|belgium|suisse|switzerland)$/;

/** The place in a typed town, postcode or address. In doubt there is none, and prices stay national. */
export function findPlace(typed = ''): Place | undefined {
  const { postcode, parts } = readAddress(typed);
  if (parts.some(part => ABROAD.test(part))) {
    return undefined;
  }
  const towns = findTowns(parts);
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
  if (towns.some(named => isBigCity(named.name))) {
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

export interface BigCity {
  name: string;
  department: string;
  postcodes: RegExp;
}

export const BIG_CITIES: BigCity[] = [
  { name: 'Paris', department: '75', postcodes: /^75/ },
  { name: 'Marseille', department: '13', postcodes: /^130[01]/ },
  { name: 'Aix-en-Provence', department: '13', postcodes: /^13(090|100)/ },
  { name: 'Lyon', department: '69', postcodes: /^6900/ },
  { name: 'Villeurbanne', department: '69', postcodes: /^69100/ },
  { name: 'Toulouse', department: '31', postcodes: /^31[0-5]00/ },
  { name: 'Nice', department: '06', postcodes: /^06[0-3]00/ },
  { name: 'Nantes', department: '44', postcodes: /^44[0-3]00/ },
  { name: 'Montpellier', department: '34', postcodes: /^340/ },
  { name: 'Strasbourg', department: '67', postcodes: /^67[0-2]00/ },
  { name: 'Bordeaux', department: '33', postcodes: /^33[0-38]00/ },
  { name: 'Lille', department: '59', postcodes: /^59[08]00/ },
  { name: 'Rennes', department: '35', postcodes: /^35[027]00/ },
  { name: 'Grenoble', department: '38', postcodes: /^38[01]00/ },
];

const BIG_CITY_FACTOR = 1.08;

const REGIONS = {
  paris: { factor: 1.25, departments: '75' },
  ileDeFrance: { factor: 1.15, departments: '77 78 91 92 93 94 95' },
  rivieraAndGenevaBorder: { factor: 1.08, departments: '06 74' },
  corsica: { factor: 1.1, departments: '2A 2B' },
  overseas: { factor: 1.2, departments: '971 972 973 974 976' },
  rural: {
    factor: 0.93,
    departments: '03 08 09 12 15 19 23 32 36 43 46 48 52 55 58 61 70 88',
  },
};

/** A département's prices against the national ones. */
export function departmentFactor(code: string): number {
  const region = Object.values(REGIONS).find(({ departments }) =>
    departments.split(' ').includes(code),
  );
  return region?.factor ?? 1;
}

export function isBigCity(name: string): boolean {
  return BIG_CITIES.some(city => city.name === name);
}

export function townFactor(name: string, department: string): number {
  const factor = departmentFactor(department);
  return isBigCity(name) ? Math.max(factor, BIG_CITY_FACTOR) : factor;
}

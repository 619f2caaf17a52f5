import { foldText } from '../../format';

export interface Address {
  postcode?: string;
  /** What stands between commas, brackets and the postcode, each as a `placeKey`. */
  parts: string[];
}

const POSTCODE = /\b\d{2} ?\d{3}\b/g;
const POSTAL_ROUTING = /\b(bp|cs|tsa) ?\d+|\bcedex( \d{1,2}\b)?/g;
const SEPARATOR = /[,;()/]| [-–] /;

/** One spelling for "St-Étienne", "saint etienne" and "SAINT-ETIENNE". */
export function placeKey(name: string): string {
  return foldText(name)
    .replace(/[^a-z0-9]+/g, ' ')
    .replace(/\bst(e?)\b/g, 'saint$1')
    .trim();
}

export function readAddress(typed: string): Address {
  const text = foldText(
    typed.replace(/\n/g, ',').replace(/\d{2,}/g, ' $& '),
  ).replace(POSTAL_ROUTING, ',');
  return {
    postcode: text.match(POSTCODE)?.pop()?.replace(' ', ''),
    parts: text
      .replace(POSTCODE, ',')
      .split(SEPARATOR)
      .map(placeKey)
      .filter(part => part !== ''),
  };
}

export function departmentCodeOf(postcode: string): string {
  if (postcode.startsWith('20')) {
    return postcode < '20200' ? '2A' : '2B';
  }
  return postcode.slice(0, postcode.startsWith('97') ? 3 : 2);
}

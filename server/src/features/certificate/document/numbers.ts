/** Captures `150`, `45,2`, `57.24`, `49 124` or `12.000`, for use inside a larger pattern. */
export const FRENCH_NUMBER =
  '(?<![\\d.,])((?:\\d{1,3}(?:[ .]\\d{3}){1,2}|\\d{1,8})(?:[.,]\\d{1,2})?)';

/** A separator before exactly three digits is taken for thousands. */
export function toNumber(printed: string): number {
  return Number(printed.replace(/[ .,](?=\d{3}(?!\d))/g, '').replace(',', '.'));
}

/** The number that a pattern captures first. */
export function numberIn(text: string, pattern: RegExp): number | undefined {
  const printed = pattern.exec(text)?.[1];
  return printed === undefined ? undefined : toNumber(printed);
}

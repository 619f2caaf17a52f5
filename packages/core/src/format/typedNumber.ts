export type TypedNumber =
  | { kind: 'number'; value: number }
  | { kind: 'empty' | 'ambiguous' | 'invalid' };

/** Zero-width and direction marks, which come with a figure copied from a calculator or a page. */
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e]/g;

const CURRENCY = /^€\s*|\s*(€|eur|euros?)$/i;

/** `1,234` and `1.234` are a thousand to some and about one to others. */
const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Each captures the whole part, then the decimals. */
const SPELLINGS = [
  /^(\d*)(?:[.,](\d*))?$/, // 1234,56
  /^(\d{1,3}(?:[ '’]\d{3})+)(?:[.,](\d*))?$/, // 1 234,56
  /^(\d{1,3}(?:,\d{3})+)(?:\.(\d*))?$/, // 1,234.56
  /^(\d{1,3}(?:\.\d{3})+)(?:,(\d*))?$/, // 1.234,56
];

/** Reads a number as people type it, in either language. They may type the field's `unitName` after it. */
export function parseTypedNumber(typed: string, unitName = ''): TypedNumber {
  const text = typed
    .normalize('NFKC')
    .replace(INVISIBLE, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
  if (text === '') {
    return { kind: 'empty' };
  }
  const unit = unitName.normalize('NFKC').toLowerCase();
  const withoutUnit = text.endsWith(unit)
    ? text.slice(0, text.length - unit.length)
    : text;
  const sign = /^[-−]/.test(text) ? -1 : 1;
  const figure = withoutUnit
    .replace(/^[-−+]/, '')
    .trim()
    .replace(CURRENCY, '');
  if (AMBIGUOUS.test(figure)) {
    return { kind: 'ambiguous' };
  }
  const match = SPELLINGS.map(spelling => spelling.exec(figure)).find(Boolean);
  if (!match || !/\d/.test(figure)) {
    return { kind: 'invalid' };
  }
  const [, whole = '', decimals = ''] = match;
  return {
    kind: 'number',
    value: sign * Number(`0${whole.replace(/\D/g, '')}.${decimals}0`),
  };
}

export const pricesStrings = { en: { title: '' }, fr: { title: '' } };
export function PricesScreen(): null {
  return null;
}

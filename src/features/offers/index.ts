export const offersStrings = { en: { title: '' }, fr: { title: '' } };
export function OffersScreen(): null {
  return null;
}
export function OffersRow(): null {
  return null;
}

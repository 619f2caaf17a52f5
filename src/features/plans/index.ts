export const plansStrings = { en: { title: '' }, fr: { title: '' } };
export function PlansScreen(): null {
  return null;
}
export function PackageDescriptionScreen(): null {
  return null;
}
export function PlansRow(): null {
  return null;
}

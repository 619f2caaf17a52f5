export const exportStrings = { en: { title: '' }, fr: { title: '' } };
export function ExportButtons(): null {
  return null;
}

export const visualizeStrings = { en: { title: '' }, fr: { title: '' } };
export function VisualizeScreen(): null {
  return null;
}
export function VisualizeRow(): null {
  return null;
}
export function SavedRenderings(): null {
  return null;
}

export const syncStrings = { en: { title: '' }, fr: { title: '' } };
export function SyncStatus(): null {
  return null;
}

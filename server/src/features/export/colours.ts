/** The app's light palette. */
export const COLOURS = {
  text: '#0f172a',
  muted: '#5b6b82',
  border: '#e2e8f0',
  band: '#f1f5f9',
  primary: '#2563eb',
  primaryTint: '#eff4fe',
  warning: '#a84d08',
  toFillIn: '#fef9e7',
  white: '#ffffff',
};

import type { ColorToken } from './theme';

export type Tone =
  | 'default'
  | 'muted'
  | 'accent'
  | 'onPrimary'
  | 'inverse'
  | 'destructive'
  | 'warning'
  | 'success'
  | 'premium';

/** Each tone as an icon's colour, as text, and as the tint behind that text. */
export const TONES: Record<
  Tone,
  { color: ColorToken; text: string; tint: string }
> = {
  default: { color: 'foreground', text: 'text-foreground', tint: 'bg-muted' },
  muted: {
    color: 'muted-foreground',
    text: 'text-muted-foreground',
    tint: 'bg-muted',
  },
  accent: { color: 'accent', text: 'text-accent', tint: 'bg-accent/10' },
  onPrimary: {
    color: 'primary-foreground',
    text: 'text-primary-foreground',
    tint: 'bg-primary',
  },
  inverse: {
    color: 'background',
    text: 'text-background',
    tint: 'bg-foreground',
  },
  destructive: {
    color: 'destructive',
    text: 'text-destructive',
    tint: 'bg-destructive/10',
  },
  warning: { color: 'warning', text: 'text-warning', tint: 'bg-warning/10' },
  success: { color: 'success', text: 'text-success', tint: 'bg-success/10' },
  premium: { color: 'premium', text: 'text-premium', tint: 'bg-premium/10' },
};

import type { ReactElement } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { TONES, type Tone } from '../theme/tones';

/** Twice is what WCAG asks for. iOS goes on to 3.6, where headers and footers fill the screen. */
export const LARGEST_TEXT_SCALE = 2;

const SIZES = {
  xs: 'text-xs',
  sm: 'text-sm',
  base: 'text-base',
  lg: 'text-lg',
  xl: 'text-xl',
  '2xl': 'text-2xl',
  '3xl': 'text-3xl',
};
const WEIGHTS = {
  regular: 'font-normal',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

// NativeWind drops the class for this on a phone.
const styles = StyleSheet.create({
  figures: { fontVariant: ['tabular-nums'] },
});

interface TextProps extends NativeTextProps {
  size?: keyof typeof SIZES;
  weight?: keyof typeof WEIGHTS;
  tone?: Tone;
}

/** All text in the app. Size, weight and colour are props; `className` is for layout. */
export function Text({
  size = 'base',
  weight = 'regular',
  tone = 'default',
  className = '',
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      {...props}
      className={`font-sans ${SIZES[size]} ${WEIGHTS[weight]} ${TONES[tone].text} ${className}`}
    />
  );
}

/** Figures of equal width, so that amounts line up. */
export function Amount(props: TextProps): ReactElement {
  return <Text weight="semibold" {...props} style={styles.figures} />;
}

/** The small capitals above a section. */
export function Caption({ className = '', ...props }: TextProps): ReactElement {
  return (
    <Text
      role="heading"
      size="xs"
      weight="semibold"
      tone="muted"
      {...props}
      className={`uppercase tracking-wider ${className}`}
    />
  );
}

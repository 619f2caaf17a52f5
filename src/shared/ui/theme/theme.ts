import { vars } from 'nativewind';
import { createContext, useContext } from 'react';
import palettes from './palettes.json';

export type Scheme = keyof typeof palettes;

/** `primary` is blue as a fill, and `accent` is blue as text or an icon. */
export type ColorToken = keyof typeof palettes.light;
export type Palette = Record<ColorToken, string>;

export const SchemeContext = createContext<Scheme>('light');

/** For the props that take a colour. Views use the classes of the same names. */
export function usePalette(): Palette {
  return palettes[useContext(SchemeContext)];
}

function toChannels(hex: string): string {
  return [1, 3, 5]
    .map(start => parseInt(hex.slice(start, start + 2), 16))
    .join(' ');
}

function toVariables(palette: Palette): ReturnType<typeof vars> {
  return vars(
    Object.fromEntries(
      Object.entries(palette).map(([token, hex]) => [
        `--${token}`,
        toChannels(hex),
      ]),
    ),
  );
}

export const SCHEME_VARIABLES = {
  light: toVariables(palettes.light),
  dark: toVariables(palettes.dark),
};

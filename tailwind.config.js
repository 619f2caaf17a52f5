const palettes = require('./src/shared/ui/theme/palettes.json');

const colors = Object.fromEntries(
  Object.keys(palettes.light).map(token => [
    token,
    `rgb(var(--${token}) / <alpha-value>)`,
  ]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  content: ['./src/**/*.{ts,tsx}'],
  // Ordinary words of the code that Tailwind takes for classes, none of which works on a phone.
  blocklist: [
    'block',
    'blur',
    'collapse',
    'contents',
    'filter',
    'fixed',
    'grid',
    'inline',
    'outline',
    'resize',
    'static',
    'sticky',
    'table',
    'tabular-nums',
    'visible',
  ],
  theme: { extend: { colors, fontFamily: { sans: ['Inter'] } } },
};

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
  theme: { extend: { colors, fontFamily: { sans: ['Inter'] } } },
};

import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';

// `.web.js` picks the UI libraries' own web builds. The app has no such file.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
// NativeWind ships JSX in a .js file.
const moduleTypes = { '.js': 'jsx' };

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: '../../node_modules/.vite',
  logLevel: 'error',
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  oxc: { jsx: { runtime: 'automatic', importSource: 'nativewind' } },
  css: { postcss: { plugins: [tailwindcss()] } },
  optimizeDeps: {
    include: ['nativewind/jsx-dev-runtime'],
    rolldownOptions: { moduleTypes, resolve: { extensions } },
  },
  build: { rolldownOptions: { moduleTypes } },
}));

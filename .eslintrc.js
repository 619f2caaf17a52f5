const TESTS = ['**/tests/**', 'test/**'];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android', 'ios', 'build', 'nativewind-env.d.ts'],
  rules: {
    'react-native/no-inline-styles': 'error',
    'react-native/no-raw-text': ['error', { skip: ['Amount', 'Caption'] }],
    'react/react-in-jsx-scope': 'off',
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-restricted-imports': [
          'error',
          {
            paths: ['lucide-react-native', 'date-fns'].map(name => ({
              name,
              allowTypeImports: true,
              message: 'Import a subpath: Metro does not tree-shake.',
            })),
          },
        ],
      },
    },
    {
      files: ['App.tsx', '{src,server/src,packages/core/src}/**/*.{ts,tsx}'],
      excludedFiles: TESTS,
      parserOptions: { projectService: true },
      rules: {
        '@typescript-eslint/await-thenable': 'error',
        '@typescript-eslint/no-floating-promises': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
        '@typescript-eslint/naming-convention': [
          'error',
          {
            selector: 'interface',
            format: ['PascalCase'],
            custom: { regex: '^I[A-Z]', match: false },
          },
          {
            selector: 'variable',
            types: ['boolean'],
            format: ['PascalCase'],
            prefix: ['is', 'has', 'should'],
          },
        ],
      },
    },
    {
      files: ['*.cjs', '*.mjs', '*.mts'],
      parser: '@typescript-eslint/parser',
      parserOptions: { sourceType: 'module' },
    },
    {
      files: ['server/**', 'dev/**', 'bench/**', ...TESTS],
      env: { node: true },
    },
    { files: ['dev/preview/**'], env: { browser: true } },
  ],
};

const ESM_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'lucide-react-native',
  'nativewind',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['src', 'test'],
  testMatch: [
    '<rootDir>/{src,test/acceptance}/**/*.test.ts?(x)',
    '<rootDir>/test/fixtures/phone.test.ts',
  ],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(.*/node_modules/)?(${ESM_PACKAGES.join('|')})/)`,
  ],
  globalSetup: './test/support/app/startServerProcess.cjs',
  globalTeardown: './test/support/app/stopServerProcess.cjs',
  setupFilesAfterEnv: ['./test/support/app/configure.ts'],
  testTimeout: 150_000,
  maxWorkers: '50%',
};

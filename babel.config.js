const { version: runtimeVersion } = require('@babel/runtime/package.json');

module.exports = api => {
  // Metro compiles a release as "production". Over plain HTTP, it would send passwords in clear.
  if (api.env('production') && !process.env.API_URL?.startsWith('https://')) {
    throw new Error(
      'A release build needs an API_URL that starts with https://.',
    );
  }
  return {
    presets: [
      // Without the version, Babel copies its newer helpers into every file that needs them.
      [
        'module:@react-native/babel-preset',
        { enableBabelRuntime: runtimeVersion },
      ],
      'nativewind/babel',
    ],
    plugins: [
      // zod uses `export * as`, which the React Native preset does not transform.
      '@babel/plugin-transform-export-namespace-from',
      ['module:react-native-dotenv', { allowlist: ['API_URL'], quiet: true }],
    ],
  };
};

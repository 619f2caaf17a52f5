const { existsSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

const envFile = path.join(__dirname, '.env');
if (existsSync(envFile)) {
  process.loadEnvFile(envFile);
}

// The address is compiled in, so files cached for another one must not be reused.
const config = mergeConfig(getDefaultConfig(__dirname), {
  cacheVersion: `api:${process.env.API_URL}`,
});

module.exports = withNativeWind(config, {
  input: './global.css',
  // NativeWind's default of 14 would shrink every size, and 44 pt targets with them.
  inlineRem: 16,
});

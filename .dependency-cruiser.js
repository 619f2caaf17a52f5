const NATIVE_LIBRARIES = [
  '@react-native-async-storage',
  '@react-native-community/netinfo',
  '@react-native-documents',
  'react-native-(fs|image-picker|pdf-thumbnail|permissions|share)',
];

function forbid(name, from, to) {
  return { name, severity: 'error', from, to };
}

/** @type {import('dependency-cruiser').IConfiguration} */
module.exports = {
  forbidden: [
    forbid('no-circles', {}, { circular: true }),
    forbid(
      'shared-knows-no-feature',
      { path: '^(server/)?src/shared/' },
      { path: '^(server/)?src/(features|app)/' },
    ),
    forbid(
      'features-know-no-app',
      { path: '^(server/)?src/features/' },
      { path: '^(server/)?src/app/' },
    ),
    forbid(
      'features-meet-at-their-index',
      { path: '^(src|server/src)/features/([^/]+)/' },
      {
        path: '^$1/features/',
        pathNot: ['^$1/features/$2/', '^$1/features/[^/]+/index\\.ts$'],
      },
    ),
    forbid(
      'app-uses-a-feature-index',
      { path: '^(src|server/src)/app/' },
      { path: '^$1/features/', pathNot: '^$1/features/[^/]+/index\\.ts$' },
    ),
    forbid(
      'phone-and-server-share-only-core',
      { path: '^(src|server)/' },
      { path: '^(src|server)/', pathNot: '^$1/' },
    ),
    forbid(
      'core-stands-alone',
      { path: '^packages/core/' },
      { path: '^(src|server)/' },
    ),
    forbid(
      'no-node-on-the-phone',
      { path: '^(src|packages/core)/' },
      { dependencyTypes: ['core'] },
    ),
    forbid(
      'nothing-shipped-imports-tooling',
      {},
      { path: '^(dev|test|bench)/' },
    ),
    forbid(
      'native-libraries-stay-behind-ports',
      { pathNot: '^src/shared/infrastructure/device/' },
      { path: `node_modules/(${NATIVE_LIBRARIES.join('|')})/` },
    ),
    forbid(
      'only-the-entry-takes-the-native-device',
      { pathNot: '^(index\\.js|src/shared/infrastructure/device/)' },
      { path: '^src/shared/infrastructure/device/' },
    ),
  ],
  options: {
    exclude: '^(src|server|packages)/.*/tests/|^server/src/tests/',
    doNotFollow: 'node_modules',
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};

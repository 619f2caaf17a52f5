import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import { BYTES_PER_MB } from '@aplomb/core';

// Makes both phones' release bundles, and checks what can be checked without their SDKs.

const BUNDLE_LIMIT_MB = 4;
const TOOLING = [
  'dev',
  'test',
  'server',
  'bench',
  'node_modules/react-native-web',
  'node_modules/react-dom',
];
/** What NativeWind leaves of a style that a phone cannot show. Vendor-prefixed twins do not count. */
const DROPPED_STYLE = /type:"IncompatibleNative\w+",property:"[a-z]/;
const HERMESC = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'}/hermesc`;

function run(command: string, ...args: string[]): void {
  execFileSync(command, args, { stdio: ['ignore', 'ignore', 'inherit'] });
}

function problemsIn(bundlePath: string): string[] {
  const code = readFileSync(bundlePath);
  const megabytes = code.length / BYTES_PER_MB;
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  const strays = sources.filter(source =>
    TOOLING.some(folder => source.startsWith(`${process.cwd()}/${folder}/`)),
  );
  console.log(
    `${bundlePath}: ${megabytes.toFixed(2)} MB, ${sources.length} modules`,
  );
  return [
    ...strays.map(source => `holds ${source}`),
    ...(megabytes > BUNDLE_LIMIT_MB ? [`is over ${BUNDLE_LIMIT_MB} MB`] : []),
    ...(DROPPED_STYLE.test(code.toString())
      ? [
          'uses a class that NativeWind drops (search it for IncompatibleNative)',
        ]
      : []),
  ];
}

mkdirSync('build', { recursive: true });
for (const platform of ['ios', 'android']) {
  const bundlePath = `build/${platform}.js`;
  run(
    'npx',
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  );
  run(
    HERMESC,
    '-O',
    '-w',
    '-emit-binary',
    `-out=build/${platform}.hbc`,
    bundlePath,
  );
  for (const problem of problemsIn(bundlePath)) {
    console.error(`${bundlePath} ${problem}`);
    process.exitCode = 1;
  }
}

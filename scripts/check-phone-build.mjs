/** Proves what needs no phone SDK: autolinking, codegen, and release bundles that Hermes compiles. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  statSync,
} from 'node:fs';
import { relative } from 'node:path';

const HERMES_COMPILER = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}[process.platform];
const FORBIDDEN_SOURCE_PATTERN =
  /^(dev|test|e2e)\/|\.test\.|react-native-web\/|maplibre/;
const ANDROID_ONLY_PACKAGE = 'react-native-vision-camera-barcode-scanner';

function runReactNative(...commandArguments) {
  return execFileSync(
    'node',
    ['node_modules/react-native/cli.js', ...commandArguments],
    { encoding: 'utf8' },
  );
}

function checkAutolinking(platform, linkedPackages) {
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
  const nativePackages = Object.keys(dependencies).filter(
    name =>
      name !== 'react-native' && existsSync(`node_modules/${name}/android/src`),
  );
  const unlinkedPackages = nativePackages.filter(
    name => !linkedPackages[name]?.platforms[platform],
  );
  assert.deepEqual(
    unlinkedPackages,
    platform === 'ios' ? [ANDROID_ONLY_PACKAGE] : [],
    `unlinked on ${platform}`,
  );
  return nativePackages.length - unlinkedPackages.length;
}

function checkCodegen(platform, outputDirectory) {
  const codegenDirectory = `${outputDirectory}/codegen`;
  runReactNative(
    'codegen',
    '--path',
    '.',
    '--platform',
    platform,
    '--outputPath',
    codegenDirectory,
  );
  assert.ok(
    readdirSync(codegenDirectory).length > 0,
    `codegen wrote nothing for ${platform}`,
  );
}

/** Returns the size of the Hermes bytecode in bytes. */
function checkBundle(platform, outputDirectory) {
  const bundlePath = `${outputDirectory}/index.bundle`;
  runReactNative(
    ...[
      'bundle',
      '--platform',
      platform,
      '--dev',
      'false',
      '--entry-file',
      'index.js',
    ],
    ...[
      '--bundle-output',
      bundlePath,
      '--sourcemap-output',
      `${bundlePath}.map`,
    ],
    ...['--assets-dest', `${outputDirectory}/assets`],
    // Gradle and Xcode also leave minification to Hermes.
    ...['--minify', 'false'],
  );
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const forbiddenSources = sources
    .map(source => relative('.', source))
    .filter(source => FORBIDDEN_SOURCE_PATTERN.test(source));
  assert.deepEqual(
    forbiddenSources,
    [],
    `development code in the ${platform} bundle`,
  );

  const bytecodePath = `${outputDirectory}/index.hbc`;
  execFileSync(`node_modules/hermes-compiler/hermesc/${HERMES_COMPILER}`, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  return statSync(bytecodePath).size;
}

const { dependencies: linkedPackages } = JSON.parse(runReactNative('config'));
for (const platform of ['ios', 'android']) {
  const outputDirectory = `output/phone/${platform}`;
  mkdirSync(outputDirectory, { recursive: true });
  const linkedCount = checkAutolinking(platform, linkedPackages);
  checkCodegen(platform, outputDirectory);
  const bytecodeMb = (checkBundle(platform, outputDirectory) / 1e6).toFixed(2);
  console.log(
    `${platform}: ${linkedCount} libraries linked, codegen passed, ${bytecodeMb} MB of Hermes bytecode`,
  );
}

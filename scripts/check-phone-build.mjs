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

import {
  buildBundle,
  getBundlePath,
  getOutputDirectory,
  PLATFORMS,
  runReactNative,
} from './phone-bundle.mjs';

const HERMES_COMPILER = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}[process.platform];
/** Development code, and the CSS parser that newer versions of react-native-qrcode-svg import. */
const FORBIDDEN_SOURCE_PATTERN =
  /^(dev|test|e2e)\/|\.test\.|react-native-web\/|maplibre|css-tree\//;
const ANDROID_ONLY_PACKAGE = 'react-native-vision-camera-barcode-scanner';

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
  const bundlePath = getBundlePath(platform);
  buildBundle(platform);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const forbiddenSources = sources
    .map(source => relative('.', source))
    .filter(source => FORBIDDEN_SOURCE_PATTERN.test(source));
  assert.deepEqual(
    forbiddenSources,
    [],
    `development or unused code in the ${platform} bundle`,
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
for (const platform of PLATFORMS) {
  const outputDirectory = getOutputDirectory(platform);
  mkdirSync(outputDirectory, { recursive: true });
  const linkedCount = checkAutolinking(platform, linkedPackages);
  checkCodegen(platform, outputDirectory);
  const bytecodeMb = (checkBundle(platform, outputDirectory) / 1e6).toFixed(2);
  console.log(
    `${platform}: ${linkedCount} libraries linked, codegen passed, ${bytecodeMb} MB of Hermes bytecode`,
  );
}

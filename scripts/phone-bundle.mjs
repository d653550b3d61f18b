/** Builds the release bundles. Run directly, it builds both. */
import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

export const PLATFORMS = ['ios', 'android'];

export function getOutputDirectory(platform) {
  return `output/phone/${platform}`;
}

/** The source map has the same path, plus `.map`. */
export function getBundlePath(platform) {
  return `${getOutputDirectory(platform)}/index.bundle`;
}

export function runReactNative(...commandArguments) {
  return execFileSync(
    'node',
    ['node_modules/react-native/cli.js', ...commandArguments],
    { encoding: 'utf8' },
  );
}

export function buildBundle(platform) {
  const bundlePath = getBundlePath(platform);
  mkdirSync(getOutputDirectory(platform), { recursive: true });
  runReactNative(
    'bundle',
    ...['--platform', platform],
    ...['--dev', 'false'],
    ...['--entry-file', 'index.js'],
    ...['--bundle-output', bundlePath],
    ...['--sourcemap-output', `${bundlePath}.map`],
    ...['--assets-dest', `${getOutputDirectory(platform)}/assets`],
    // Gradle and Xcode also leave minification to Hermes.
    ...['--minify', 'false'],
  );
}

if (process.argv[1] === fileURLToPath(import.meta.url)) {
  PLATFORMS.forEach(platform => buildBundle(platform));
}

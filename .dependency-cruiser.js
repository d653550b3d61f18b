/** Each layer may import only the layers after it. */
const LAYERS = [
  'app',
  'navigation',
  'screens',
  'components',
  'hooks|notifications',
  'outbox',
  'auth',
  'data',
  'stores',
  'api|native',
  'styles|i18n|config|utils',
];

/** Packages with native code that the preview cannot run; only adapters import them. */
const NATIVE_PACKAGES = [
  '@d11/',
  '@notifee/',
  '@react-native-(async-storage|clipboard|community|documents)/',
  'react-native-(audio-api|background-fetch|config|contacts|file-access|image-picker|keychain|maps)/',
  'react-native-(modal-datetime-picker|permissions|share|vision-camera[a-z-]*)/',
];

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    ...LAYERS.slice(1).map((layer, index) =>
      forbid(
        'imports-run-downward',
        { path: `^src/(${layer})/` },
        { path: `^src/(${LAYERS.slice(0, index + 1).join('|')})/` },
      ),
    ),
    forbid(
      'features-are-independent',
      { path: '^src/screens/([^/]+)/' },
      { path: '^src/screens/', pathNot: '^src/screens/$1/' },
    ),
    forbid(
      'only-the-entry-imports-adapters',
      { pathNot: '^(index\\.js|src/native/adapters/)' },
      { path: '^src/native/adapters/' },
    ),
    forbid(
      'only-adapters-import-native-packages',
      { pathNot: '^src/native/adapters/' },
      { path: `^node_modules/(${NATIVE_PACKAGES.join('|')})` },
    ),
    forbid(
      'source-excludes-tooling',
      { path: '^(src/|App|index)' },
      { path: '^(dev|test|e2e)/' },
    ),
    forbid('no-cycles', {}, { circular: true }),
  ],
  options: {
    doNotFollow: { path: 'node_modules|src/api/generated' },
    exclude: { path: '\\.test\\.tsx?$' },
    tsPreCompilationDeps: true,
  },
};

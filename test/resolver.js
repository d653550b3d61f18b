const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

/** Loads bottom-sheet's source, as Metro does; its CommonJS build needs native modules. */
module.exports = (request, options) =>
  resolveWithReanimated(request, {
    ...options,
    packageFilter: manifest =>
      manifest.name === '@gorhom/bottom-sheet'
        ? { ...manifest, main: manifest['react-native'] }
        : manifest,
  });

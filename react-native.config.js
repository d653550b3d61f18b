module.exports = {
  assets: ['./assets/fonts'],
  dependencies: {
    // iOS has a QR detector of its own, and this package's ML Kit pod breaks simulator builds.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};

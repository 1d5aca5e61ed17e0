const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-worklets/jest/resolver');

// Metro loads the sheet's source. The worklets of its CommonJS build capture whole modules.
const packageFilter = (manifest) =>
  manifest.name === '@gorhom/bottom-sheet'
    ? { ...manifest, main: manifest['react-native'] }
    : manifest;

// Jest takes one resolver, and each of these libraries needs its own.
module.exports = (request, { defaultResolver, ...options }) =>
  resolveWorklets(request, {
    ...options,
    defaultResolver: (name, narrowed) =>
      resolveReactNative(name, { ...narrowed, defaultResolver, packageFilter }),
  });

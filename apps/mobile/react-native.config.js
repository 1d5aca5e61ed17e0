module.exports = {
  dependencies: {
    // Expo takes it for one of its own modules, and without this links it nowhere on Android.
    'onnxruntime-react-native': { platforms: { android: {} } },
  },
};

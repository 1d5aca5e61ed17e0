const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** AsyncStorage holds 6 MB on Android unless it is told otherwise. This only raises the ceiling. */
module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      '1024',
    );
    return mod;
  });

const withAndroidXml = require('./with-android-xml');

/** Takes INTERNET from release builds only, because a debug build needs it to reach Metro. */
module.exports = (config) =>
  withAndroidXml(config, 'release/AndroidManifest.xml', {
    manifest: {
      $: {
        'xmlns:android': 'http://schemas.android.com/apk/res/android',
        'xmlns:tools': 'http://schemas.android.com/tools',
      },
      'uses-permission': {
        $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' },
      },
    },
  });

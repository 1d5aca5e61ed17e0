const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');
const withAndroidXml = require('./with-android-xml');

const PRIVATE_DOMAINS = ['root', 'file', 'database', 'sharedpref'];
const DOMAINS = [
  ...PRIVATE_DOMAINS,
  ...PRIVATE_DOMAINS.map((name) => `device_${name}`),
  'external',
];

/** From Android 12, `allowBackup: false` doesn't stop a phone-to-phone transfer. These rules do. */
module.exports = (config) => {
  const nothing = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
  const withRules = withAndroidXml(config, 'main/res/xml/data_extraction_rules.xml', {
    'data-extraction-rules': { 'cloud-backup': nothing, 'device-transfer': nothing },
  });
  return withAndroidManifest(withRules, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });
};

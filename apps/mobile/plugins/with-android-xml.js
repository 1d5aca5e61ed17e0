const path = require('node:path');
const { withDangerousMod, XML } = require('expo/config-plugins');

/** Adds an XML file under android/app/src. */
module.exports = (config, file, xml) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const target = path.join(mod.modRequest.platformProjectRoot, 'app/src', file);
      await XML.writeXMLAsync({ path: target, xml });
      return mod;
    },
  ]);

const { cp } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RULES_RESOURCE_NAME = 'data_extraction_rules';

function withRulesFile(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const fileName = `${RULES_RESOURCE_NAME}.xml`;
      await cp(
        path.join(__dirname, fileName),
        path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml', fileName),
      );
      return modConfig;
    },
  ]);
}

/** From Android 12, `allowBackup: false` does not stop a device-to-device transfer. Rules do. */
module.exports = function withoutAndroidBackup(config) {
  return withAndroidManifest(withRulesFile(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE_NAME}`;
    return modConfig;
  });
};

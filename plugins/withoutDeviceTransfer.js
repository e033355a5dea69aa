const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
} = require('expo/config-plugins');

const RULES = 'data_extraction_rules';

// Excluding `root` does not cover the other domains, which Android walks separately.
const DOMAINS = ['root', 'file', 'database', 'sharedpref'];
const EVERYTHING = {
  exclude: [...DOMAINS, ...DOMAINS.map((domain) => `device_${domain}`), 'external'].map(
    (domain) => ({ $: { domain, path: '.' } }),
  ),
};

async function writeRules(mod) {
  await XML.writeXMLAsync({
    path: path.join(mod.modRequest.platformProjectRoot, `app/src/main/res/xml/${RULES}.xml`),
    xml: { 'data-extraction-rules': { 'cloud-backup': EVERYTHING, 'device-transfer': EVERYTHING } },
  });
  return mod;
}

function nameRules(mod) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${RULES}`;
  return mod;
}

/** From Android 12, `allowBackup="false"` no longer stops the direct transfer to a new phone. */
module.exports = function withoutDeviceTransfer(config) {
  return withAndroidManifest(withDangerousMod(config, ['android', writeRules]), nameRules);
};

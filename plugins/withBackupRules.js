const { AndroidConfig, withAndroidManifest, withPlugins } = require('expo/config-plugins');

const withAndroidFile = require('./withAndroidFile');

/**
 * The encrypted journal and AsyncStorage's database. Any include rule excludes everything else,
 * such as SecureStore's values, whose Keystore key never leaves the phone.
 */
const INCLUDE_RULES = `
    <include domain="file" path="journal/"/>
    <include domain="database" path="RKStorage"/>
    <include domain="database" path="RKStorage-journal"/>
    <include domain="database" path="RKStorage-wal"/>
`;

/** For Android 11 and earlier. */
const BACKUP_RULES = `<full-backup-content>${INCLUDE_RULES}</full-backup-content>\n`;

/** For Android 12 and later. */
const EXTRACTION_RULES = `<data-extraction-rules>
  <cloud-backup>${INCLUDE_RULES}  </cloud-backup>
  <device-transfer>${INCLUDE_RULES}  </device-transfer>
</data-extraction-rules>
`;

function withRuleReferences(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/extraction_rules';
    return modConfig;
  });
}

module.exports = function withBackupRules(config) {
  return withPlugins(config, [
    withRuleReferences,
    [withAndroidFile, { path: 'main/res/xml/backup_rules.xml', content: BACKUP_RULES }],
    [withAndroidFile, { path: 'main/res/xml/extraction_rules.xml', content: EXTRACTION_RULES }],
  ]);
};

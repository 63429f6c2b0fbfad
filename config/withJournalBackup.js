// Includes the journal in Android's backup and device transfer. The rules that expo-secure-store
// installs by default leave out every database.

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const { cp } = require('node:fs/promises');
const path = require('node:path');

function withBackupRuleFiles(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const outputDirectory = path.join(
        modConfig.modRequest.platformProjectRoot,
        'app/src/main/res/xml',
      );
      await cp(path.join(__dirname, 'backupRules'), outputDirectory, { recursive: true });
      return modConfig;
    },
  ]);
}

module.exports = function withJournalBackup(config) {
  return withAndroidManifest(withBackupRuleFiles(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/journal_backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/journal_data_extraction_rules';
    return modConfig;
  });
};

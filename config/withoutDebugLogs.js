// On Android, expo-speech-recognition writes every transcript to the system log with Log.d.
// This has R8 remove all such calls from a release build.

const { withAppBuildGradle, withDangerousMod } = require('expo/config-plugins');
const { cp } = require('node:fs/promises');
const path = require('node:path');

const RULES_FILE_NAME = 'removeDebugLogs.pro';

// The template's proguard-android.txt turns optimization off, and log removal with it.
const RELEASE_CONFIGURATION = `
android {
    buildTypes {
        release {
            minifyEnabled true
            setProguardFiles([
                getDefaultProguardFile("proguard-android-optimize.txt"),
                "proguard-rules.pro",
                "${RULES_FILE_NAME}",
            ])
        }
    }
}
`;

function withRulesFile(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const outputDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app');
      await cp(path.join(__dirname, RULES_FILE_NAME), path.join(outputDirectory, RULES_FILE_NAME));
      return modConfig;
    },
  ]);
}

module.exports = function withoutDebugLogs(config) {
  return withAppBuildGradle(withRulesFile(config), (modConfig) => {
    if (!modConfig.modResults.contents.includes(RULES_FILE_NAME)) {
      modConfig.modResults.contents += RELEASE_CONFIGURATION;
    }
    return modConfig;
  });
};

// Plain JavaScript, because Expo compiles app.config.ts but not the files that it imports.

const blockedPermissions = require('./blockedAndroidPermissions');
const privacyManifests = require('./privacyManifest');
const { ios: permissionStrings } = require('../assets/permissionStrings/en.json');
const { version } = require('../package.json');

const LOCALES = ['en', 'mk', 'it', 'es', 'de'];

/**
 * @param {object} options
 * @param {string} options.name The name under the icon.
 * @param {string} options.applicationId The iOS bundle identifier and the Android package name.
 * @param {string} options.root The repository root, relative to the Expo project.
 * @param {string[]} [options.extraPlugins] Config plugins for this entry point only.
 * @returns {import('expo/config').ExpoConfig}
 */
module.exports = function createExpoConfig({ name, applicationId, root, extraPlugins = [] }) {
  const images = `${root}/assets/images`;
  return {
    name,
    slug: 'umbral',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${images}/icon.png`,
    locales: Object.fromEntries(
      LOCALES.map((locale) => [locale, `${root}/assets/permissionStrings/${locale}.json`]),
    ),
    ios: {
      bundleIdentifier: applicationId,
      buildNumber: '1',
      infoPlist: { ...permissionStrings },
      privacyManifests,
    },
    android: {
      package: applicationId,
      versionCode: 1,
      blockedPermissions,
      adaptiveIcon: {
        foregroundImage: `${images}/adaptive-icon.png`,
        monochromeImage: `${images}/monochrome-icon.png`,
        backgroundColor: '#241650',
      },
    },
    plugins: [
      // Listed before expo-notifications, because mods run in reverse order.
      `${root}/config/withoutPushEntitlement`,
      `${root}/config/withJournalBackup`,
      `${root}/config/withoutDebugLogs`,
      `${root}/config/withIosSourceMap`,
      ['expo-localization', { supportedLocales: LOCALES }],
      ['expo-notifications', { icon: `${images}/notification-icon.png`, color: '#55249A' }],
      ['expo-secure-store', { configureAndroidBackup: false }],
      'expo-speech-recognition',
      [
        'expo-splash-screen',
        {
          image: `${images}/splash-light.png`,
          imageWidth: 200,
          backgroundColor: '#F5F0FB',
          dark: { image: `${images}/splash-dark.png`, backgroundColor: '#110A33' },
        },
      ],
      'react-native-quick-crypto',
      ...extraPlugins,
    ],
  };
};

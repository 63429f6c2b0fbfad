// Expo applies expo-dev-client's plugin whenever the package is installed, even though only
// dev/phone links it. The plugin would add a URL scheme and the local network permission.
// A plugin runs once per name, so this one runs in its place.

const { createRunOncePlugin } = require('expo/config-plugins');

module.exports = createRunOncePlugin((config) => config, 'expo-dev-client');

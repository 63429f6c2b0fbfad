// Fails if the production manifests gain a permission, an entitlement or a development URL scheme.
// It does not see the permissions that Gradle merges from libraries.

import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';

interface PermissionElement {
  $: { 'android:name': string; 'tools:node'?: 'remove' };
}

const configJson = execSync('npx expo config --type introspect --json', {
  encoding: 'utf8',
  env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.com' },
});
const { android, ios } = JSON.parse(configJson)._internal.modResults;

const permissionElements: PermissionElement[] = android.manifest.manifest['uses-permission'];
assert.deepEqual(
  permissionElements
    .filter(({ $ }) => !$['tools:node'])
    .map(({ $ }) => $['android:name'])
    .sort(),
  [
    'android.permission.INTERNET',
    'android.permission.RECORD_AUDIO',
    'android.permission.USE_BIOMETRIC',
    'android.permission.USE_FINGERPRINT',
    'android.permission.VIBRATE',
  ],
);

assert.deepEqual(
  Object.keys(ios.infoPlist)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort(),
  [
    'NSFaceIDUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSSpeechRecognitionUsageDescription',
  ],
);

assert.deepEqual(ios.entitlements, {});

assert(
  !JSON.stringify([android.manifest, ios.infoPlist]).includes('"exp+'),
  'A manifest has the "exp+" URL scheme of expo-dev-client.',
);

console.log('The manifests have only the expected permissions');

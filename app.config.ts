import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Umbral',
  slug: 'umbral',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
};

export default config;

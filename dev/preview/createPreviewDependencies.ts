import type { AppDependencies } from '@/types/dependencies';

import { browserFileSharing } from './browserFileSharing';
import { localStorageStore } from './localStorageStore';
import { deletePreviewDatabase, openPreviewDatabase } from './previewDatabase';
import { webCrypto } from './webCrypto';
import { FakeBilling } from '../fakes/FakeBilling';
import { FakeBiometrics } from '../fakes/FakeBiometrics';
import { FakeDateTimePicker } from '../fakes/FakeDateTimePicker';
import { FakeScreenCapture } from '../fakes/FakeScreenCapture';

const DEFAULT_API_URL = 'http://127.0.0.1:8000';

export interface PreviewDependencies extends AppDependencies {
  billing: FakeBilling;
  biometrics: FakeBiometrics;
}

export function createPreviewDependencies(): PreviewDependencies {
  // Playwright sets `apiUrl`, because its server's port is unknown when the preview is built.
  const apiUrl =
    localStorage.getItem('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL ?? DEFAULT_API_URL;
  return {
    apiUrl,
    createWebSocket: (url) => new WebSocket(url),
    openDatabase: openPreviewDatabase,
    deleteDatabase: deletePreviewDatabase,
    preferenceStore: localStorageStore,
    secureStore: localStorageStore,
    crypto: webCrypto,
    fileSharing: browserFileSharing,
    billing: new FakeBilling(apiUrl, localStorageStore),
    biometrics: new FakeBiometrics(localStorageStore, (message) =>
      confirm(message) ? 'success' : 'failure',
    ),
    screenCapture: new FakeScreenCapture(),
    DateTimePicker: FakeDateTimePicker,
  };
}

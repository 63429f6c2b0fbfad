import type { AppDependencies } from '@/types/dependencies';

import { browserFileSharing } from './browserFileSharing';
import { localStorageStore } from './localStorageStore';
import { deletePreviewDatabase, openPreviewDatabase } from './previewDatabase';
import { webCrypto } from './webCrypto';
import { FakeBilling } from '../fakes/FakeBilling';
import { FakeBiometrics } from '../fakes/FakeBiometrics';
import { FakeDateTimePicker } from '../fakes/FakeDateTimePicker';
import { FakeReminderScheduler } from '../fakes/FakeReminderScheduler';
import { FakeScreenCapture } from '../fakes/FakeScreenCapture';
import { FakeSpeechRecognizer } from '../fakes/FakeSpeechRecognizer';

const DEFAULT_API_URL = 'http://127.0.0.1:8000';

export interface PreviewDependencies extends AppDependencies {
  billing: FakeBilling;
  biometrics: FakeBiometrics;
  reminderScheduler: FakeReminderScheduler;
  speechRecognizer: FakeSpeechRecognizer;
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
    reminderScheduler: new FakeReminderScheduler(),
    speechRecognizer: new FakeSpeechRecognizer(
      'I was walking along a river at dusk, and someone called my name from the other bank.',
    ),
    fileSharing: browserFileSharing,
    billing: new FakeBilling(apiUrl, localStorageStore),
    biometrics: new FakeBiometrics(localStorageStore, (message) =>
      confirm(message) ? 'success' : 'failure',
    ),
    screenCapture: new FakeScreenCapture(),
    backHandler: { addEventListener: () => ({ remove: () => undefined }) },
    DateTimePicker: FakeDateTimePicker,
  };
}

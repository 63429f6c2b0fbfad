import { rmSync } from 'node:fs';
import path from 'node:path';
import { BackHandler } from 'react-native';
import { WebSocket as NodeWebSocket } from 'ws';

import type { AppDependencies } from '@/types/dependencies';
import { FakeBilling } from '@dev/fakes/FakeBilling';
import { FakeBiometrics } from '@dev/fakes/FakeBiometrics';
import { FakeDateTimePicker } from '@dev/fakes/FakeDateTimePicker';
import { FakeFileSharing } from '@dev/fakes/FakeFileSharing';
import { FakeReminderScheduler } from '@dev/fakes/FakeReminderScheduler';
import { FakeScreenCapture } from '@dev/fakes/FakeScreenCapture';
import { FakeSpeechRecognizer } from '@dev/fakes/FakeSpeechRecognizer';

import { getTestApiUrl } from './devApi';
import { nodeCrypto } from './nodeCrypto';
import { openNodeDatabase } from './openNodeDatabase';
import { createTemporaryDirectory } from './temporaryDirectory';

function createMemoryStore() {
  const values = new Map<string, string>();
  return {
    values,
    getItem: async (key: string) => values.get(key) ?? null,
    setItem: async (key: string, value: string) => void values.set(key, value),
    removeItem: async (key: string) => void values.delete(key),
  };
}

/** One simulated phone: real SQLite files and the real server, with fakes for the hardware. */
export function createTestDependencies() {
  const databaseDirectory = createTemporaryDirectory();
  const secureStore = createMemoryStore();
  const dependencies = {
    apiUrl: getTestApiUrl(),
    createWebSocket: (url: string) => new NodeWebSocket(url) as unknown as WebSocket,
    openDatabase: (fileName: string) => openNodeDatabase(path.join(databaseDirectory, fileName)),
    deleteDatabase: async (fileName: string) => rmSync(path.join(databaseDirectory, fileName)),
    preferenceStore: createMemoryStore(),
    secureStore,
    crypto: nodeCrypto,
    reminderScheduler: new FakeReminderScheduler(),
    speechRecognizer: new FakeSpeechRecognizer(),
    fileSharing: new FakeFileSharing(),
    billing: new FakeBilling(getTestApiUrl(), secureStore),
    biometrics: new FakeBiometrics(secureStore),
    screenCapture: new FakeScreenCapture(),
    backHandler: BackHandler,
    DateTimePicker: FakeDateTimePicker,
  } satisfies AppDependencies;
  return { ...dependencies, databaseDirectory };
}

export type TestDependencies = ReturnType<typeof createTestDependencies>;

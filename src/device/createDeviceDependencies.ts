import { openDatabaseAsync } from 'expo-sqlite';
import { Storage } from 'expo-sqlite/kv-store';
import { BackHandler } from 'react-native';

import type { AppDependencies } from '@/types/dependencies';

import { createStoreBilling } from './createStoreBilling';
import { deleteDeviceDatabase } from './deleteDeviceDatabase';
import { deviceBiometrics } from './deviceBiometrics';
import { deviceCrypto } from './deviceCrypto';
import { DeviceDateTimePicker } from './DeviceDateTimePicker';
import { deviceFileSharing } from './deviceFileSharing';
import { deviceReminderScheduler } from './deviceReminderScheduler';
import { deviceScreenCapture } from './deviceScreenCapture';
import { deviceSpeechRecognizer } from './deviceSpeechRecognizer';
import { secureStore } from './secureStore';
import { loadStoreBillingModule } from '../../modules/store-billing';

export function createDeviceDependencies(apiUrl: string): AppDependencies {
  return {
    apiUrl,
    createWebSocket: (url) => new WebSocket(url),
    openDatabase: (fileName) => openDatabaseAsync(fileName, { useNewConnection: true }),
    deleteDatabase: deleteDeviceDatabase,
    preferenceStore: Storage,
    secureStore,
    crypto: deviceCrypto,
    reminderScheduler: deviceReminderScheduler,
    speechRecognizer: deviceSpeechRecognizer,
    fileSharing: deviceFileSharing,
    billing: createStoreBilling(loadStoreBillingModule()),
    biometrics: deviceBiometrics,
    screenCapture: deviceScreenCapture,
    backHandler: BackHandler,
    DateTimePicker: DeviceDateTimePicker,
  };
}

import type { ComponentType } from 'react';
import type { BackHandler } from 'react-native';

import type { Billing } from './billing';
import type { Biometrics } from './biometrics';
import type { CryptoProvider } from './crypto';
import type { SqlConnection } from './database';
import type { DateTimePickerProps } from './dateTimePicker';
import type { FileSharing } from './fileSharing';
import type { KeyValueStore } from './keyValueStore';
import type { ReminderScheduler } from './reminderScheduler';
import type { ScreenCapture } from './screenCapture';
import type { SpeechRecognizer } from './speechRecognizer';

/** Everything that an entry point hands to `App`: the server's address and the native modules. */
export interface AppDependencies {
  apiUrl: string;
  createWebSocket(url: string): WebSocket;
  openDatabase(fileName: string): Promise<SqlConnection>;
  deleteDatabase(fileName: string): Promise<void>;
  preferenceStore: KeyValueStore;
  secureStore: KeyValueStore;
  crypto: CryptoProvider;
  reminderScheduler: ReminderScheduler;
  speechRecognizer: SpeechRecognizer;
  fileSharing: FileSharing;
  billing: Billing;
  biometrics: Biometrics;
  screenCapture: ScreenCapture;
  backHandler: Pick<typeof BackHandler, 'addEventListener'>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

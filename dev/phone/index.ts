import Constants from 'expo-constants';
import { registerDevMenuItems } from 'expo-dev-client';

import { createDeviceDependencies } from '@/device/createDeviceDependencies';
import { registerApp } from '@/registerApp';

import { FakeBilling } from '../fakes/FakeBilling';
import { addSampleJournal } from '../sampleJournal/addSampleJournal';

// The API runs on the computer that serves the bundle.
const [developmentHost] = Constants.expoConfig?.hostUri?.split(':') ?? ['127.0.0.1'];
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${developmentHost}:8000`;

const deviceDependencies = createDeviceDependencies(apiUrl);
const billing = new FakeBilling(apiUrl, deviceDependencies.secureStore);

void registerDevMenuItems([
  { name: 'Expire subscription', callback: () => void billing.expireSubscription() },
]);
registerApp(addSampleJournal({ ...deviceDependencies, billing }));

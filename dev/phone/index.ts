import Constants from 'expo-constants';

import { createDeviceDependencies } from '@/device/createDeviceDependencies';
import { registerApp } from '@/registerApp';

import { addSampleJournal } from '../sampleJournal/addSampleJournal';

// The API runs on the computer that serves the bundle.
const [developmentHost] = Constants.expoConfig?.hostUri?.split(':') ?? ['127.0.0.1'];
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${developmentHost}:8000`;

registerApp(addSampleJournal(createDeviceDependencies(apiUrl)));

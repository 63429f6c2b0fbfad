import { createDeviceDependencies } from '@/device/createDeviceDependencies';
import { registerApp } from '@/registerApp';

registerApp(createDeviceDependencies(process.env.EXPO_PUBLIC_API_URL ?? ''));

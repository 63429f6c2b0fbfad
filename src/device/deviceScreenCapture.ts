import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';

import type { ScreenCapture } from '@/types/screenCapture';

export const deviceScreenCapture: ScreenCapture = {
  preventCapture: preventScreenCaptureAsync,
  allowCapture: allowScreenCaptureAsync,
};

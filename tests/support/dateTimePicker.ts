import { Platform } from 'react-native';

import { enterText, pressButton } from './interactions';

/** Confirms `text`, as `YYYY-MM-DD` or `HH:mm`, in the open `DateTimeDialog`. */
export async function selectDateTime(text: string) {
  await enterText(/^(yyyy-MM-dd|HH:mm)$/, text);
  if (Platform.OS === 'ios') {
    await pressButton('Done');
  }
}

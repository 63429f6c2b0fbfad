import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useTranslation } from '@/i18n';
import { useTheme } from '@/theme';
import type { DateTimePickerProps } from '@/types/dateTimePicker';

const IOS_DISPLAYS = { date: 'inline', time: 'spinner' } as const;

export function DeviceDateTimePicker({ onChange, ...props }: DateTimePickerProps): ReactNode {
  const { locale } = useTranslation();
  const { colors, colorScheme } = useTheme();
  // The Android dialog is reset whenever this callback's identity changes.
  const handleValueChange = useCallback(
    (_event: unknown, value: Date) => onChange(value),
    [onChange],
  );
  if (Platform.OS === 'android') {
    return <NativeDateTimePicker {...props} onValueChange={handleValueChange} />;
  }
  return (
    <NativeDateTimePicker
      {...props}
      display={IOS_DISPLAYS[props.mode]}
      // Without a locale, the time picker follows the phone's 12-hour or 24-hour setting.
      locale={props.mode === 'date' ? locale : undefined}
      themeVariant={colorScheme}
      accentColor={colors.accent}
      onValueChange={handleValueChange}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});

import { useCallback, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { useDependencies } from '@/contexts/DependenciesContext';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useTranslation } from '@/i18n';
import type { DateTimePickerProps } from '@/types/dateTimePicker';

import { Sheet } from './Sheet';
import { Button } from '../controls/Button';

interface DateTimeDialogProps extends Pick<DateTimePickerProps, 'mode' | 'maximumDate'> {
  title: string;
  initialValue: Date;
  /** Receives null if the user cancels. */
  onClose: (value: Date | null) => void;
}

/** Asks for a date or a time with the system's picker. Render it with `showDialog`. */
export function DateTimeDialog({
  title,
  initialValue,
  onClose,
  ...props
}: DateTimeDialogProps): ReactNode {
  const { t } = useTranslation();
  const { DateTimePicker } = useDependencies();
  const [value, setValue] = useState(initialValue);
  const cancelSelection = useCallback(() => onClose(null), [onClose]);
  const pickerProps = { ...props, accessibilityLabel: title, value, onDismiss: cancelSelection };

  // Android's picker has a window of its own, which would stay above the lock screen.
  useAppStateChange((status) => {
    if (status === 'background') {
      cancelSelection();
    }
  });

  if (Platform.OS === 'android') {
    return <DateTimePicker {...pickerProps} onChange={onClose} />;
  }
  return (
    <Sheet title={title} onClose={cancelSelection}>
      <DateTimePicker {...pickerProps} onChange={setValue} />
      <Button label={t('common.done')} onPress={() => onClose(value)} />
    </Sheet>
  );
}

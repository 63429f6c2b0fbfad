import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import type { ReactNode } from 'react';

import { TextField } from '@/components';
import type { DateTimePickerProps } from '@/types/dateTimePicker';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** A text field, labelled with its pattern, that reports each complete value up to `maximumDate`. */
export function FakeDateTimePicker({
  mode,
  value,
  maximumDate,
  onChange,
}: DateTimePickerProps): ReactNode {
  const pattern = PATTERNS[mode];

  function handleChangeText(text: string): void {
    const date = parse(text, pattern, value);
    const isInRange = maximumDate === undefined || date <= maximumDate;
    if (text.length === pattern.length && isValid(date) && isInRange) {
      onChange(date);
    }
  }

  return (
    <TextField
      label={pattern}
      defaultValue={format(value, pattern)}
      onChangeText={handleChangeText}
    />
  );
}

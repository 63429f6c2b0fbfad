import { endOfDay } from 'date-fns/endOfDay';
import { max } from 'date-fns/max';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import { ActionRow, DateTimeDialog, RowGroup, useDialogs } from '@/components';
import { useTranslation } from '@/i18n';
import { parseCalendarDate, toCalendarDate } from '@/utils/dates';

import type { DreamFormValues } from './dreamFormValues';

export function DateField({ control }: { control: Control<DreamFormValues> }): ReactNode {
  const { t, formatDate } = useTranslation();
  const { showDialog } = useDialogs();
  const { field } = useController({ control, name: 'dreamDate' });
  const date = parseCalendarDate(field.value);

  async function selectDate(): Promise<void> {
    // After westward travel, the date that the dream already has can be tomorrow's.
    const maximumDate = endOfDay(max([new Date(), date]));
    const selectedDate = await showDialog<Date | null>((close) => (
      <DateTimeDialog
        mode="date"
        title={t('dreams.editor.date')}
        initialValue={date}
        maximumDate={maximumDate}
        onClose={close}
      />
    ));
    if (selectedDate) {
      field.onChange(toCalendarDate(selectedDate));
    }
  }

  return (
    <RowGroup>
      <ActionRow
        icon="calendar"
        label={t('dreams.editor.date')}
        description={formatDate(date, 'fullDate')}
        onPress={selectDate}
      />
    </RowGroup>
  );
}

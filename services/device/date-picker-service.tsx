import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format, parseISO } from 'date-fns';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { DatePickerProps, DatePickerService } from '@/services/services';

// The native pickers work in the device's time zone, as `parseISO` and `format` do.
function formatDay(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

function parseDayRange(day: string, minimumDay?: string): { value: Date; minimumDate?: Date } {
  return { value: parseISO(day), minimumDate: minimumDay ? parseISO(minimumDay) : undefined };
}

export function InlineDatePicker({ day, minimumDay, locale, onSelect }: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      locale={locale}
      {...parseDayRange(day, minimumDay)}
      onValueChange={(_event, date) => onSelect(formatDay(date))}
    />
  );
}

/** Uses the imperative API, because the component resets the open dialog whenever a callback prop changes. */
export function DialogDatePicker({ day, minimumDay, onSelect, onCancel }: DatePickerProps): null {
  const selectDate = useEffectEvent((date: Date) => onSelect(formatDay(date)));
  const cancelSelection = useEffectEvent(() => onCancel());

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      ...parseDayRange(day, minimumDay),
      onValueChange: (_event, date) => selectDate(date),
      onDismiss: () => cancelSelection(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [day, minimumDay]);

  return null;
}

export const datePickerService: DatePickerService =
  Platform.OS === 'android'
    ? { presentation: 'dialog', DatePicker: DialogDatePicker }
    : { presentation: 'inline', DatePicker: InlineDatePicker };

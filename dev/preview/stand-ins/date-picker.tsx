import type { ReactElement } from 'react';

import type { DatePickerProps, DatePickerService } from '@/services/services';

function DatePicker({ day, minimumDay, locale, onSelect }: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      className="date-picker"
      data-testid="date-picker"
      aria-label="Calendar"
      lang={locale}
      required
      // The default minimum keeps a partly typed year from counting as a selection.
      min={minimumDay ?? '1900-01-01'}
      defaultValue={day}
      onChange={({ target }) => target.validity.valid && onSelect(target.value)}
    />
  );
}

export const datePickerStandIn: DatePickerService = { presentation: 'inline', DatePicker };

import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import { useServices } from '@/context/ServicesContext';
import { useLanguage } from '@/hooks/useLanguage';

/** Days are `YYYY-MM-DD` strings. */
type DatePickerSheetProps = {
  readonly isOpen: boolean;
  readonly title: string;
  /** Null starts on `minimumDay`, or else today. */
  readonly day: string | null;
  readonly minimumDay?: string;
  readonly onSelect: (day: string) => void;
  /** Also called after `onSelect`. */
  readonly onClose: () => void;
};

export function DatePickerSheet({
  isOpen,
  title,
  day,
  minimumDay,
  onSelect,
  onClose,
}: DatePickerSheetProps): ReactElement | null {
  const { datePicker, getCurrentTime } = useServices();
  const language = useLanguage();
  const picker = (
    <datePicker.DatePicker
      day={day ?? minimumDay ?? format(getCurrentTime(), 'yyyy-MM-dd')}
      minimumDay={minimumDay}
      locale={language}
      onSelect={(selectedDay) => {
        onSelect(selectedDay);
        onClose();
      }}
      onCancel={onClose}
    />
  );

  if (datePicker.presentation === 'dialog') return isOpen ? picker : null;
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      {picker}
    </Sheet>
  );
}

import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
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
  const { t } = useTranslation();
  const { datePicker, getCurrentTime } = useServices();
  const language = useLanguage();
  const [markedDay, setMarkedDay] = useState<string | null>(null);
  const shownDay = markedDay ?? day ?? minimumDay ?? format(getCurrentTime(), 'yyyy-MM-dd');
  const pickerProps = { day: shownDay, minimumDay, locale: language, onCancel: onClose };

  function confirmDay(selectedDay: string): void {
    onSelect(selectedDay);
    onClose();
  }

  if (datePicker.presentation === 'dialog') {
    return isOpen ? <datePicker.DatePicker {...pickerProps} onSelect={confirmDay} /> : null;
  }
  // The inline picker also reports a change of month or year, and never the day that it starts on.
  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      footer={<Button label={t('actions.done')} onPress={() => confirmDay(shownDay)} />}
      onClose={onClose}
      onClosed={() => setMarkedDay(null)}
    >
      <datePicker.DatePicker {...pickerProps} onSelect={setMarkedDay} />
    </Sheet>
  );
}

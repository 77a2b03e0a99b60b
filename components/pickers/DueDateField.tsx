import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { DatePickerSheet } from '@/components/ui/DatePickerSheet';
import { Field, type FieldProps } from '@/components/ui/Field';
import { useServices } from '@/context/ServicesContext';
import { getDayInTimeZone, getDueAt } from '@/domain/checkout/due-dates';
import { useFormat } from '@/hooks/useFormat';
import { useTimeZone } from '@/hooks/useOrganisation';

type DueDateFieldProps = FieldProps & {
  /** The last instant of the due day in the organisation's time zone. */
  readonly dueAt: string | null;
  readonly hasTodayPreset?: boolean;
  /** Replaces "Tomorrow" and "1 week". */
  readonly futurePresets?: readonly { label: string; dueAt: string }[];
  readonly onChange: (dueAt: string | null) => void;
};

export function DueDateField({
  dueAt,
  hasTodayPreset,
  futurePresets,
  onChange,
  ...fieldProps
}: DueDateFieldProps): ReactElement {
  const { t } = useTranslation(['pickers', 'common']);
  const { formatDueDay } = useFormat();
  const { getCurrentTime } = useServices();
  const timeZone = useTimeZone();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const today = getDayInTimeZone(getCurrentTime(), timeZone);
  const presets = [
    { label: t('dueDate.none'), dueAt: null },
    ...(hasTodayPreset ? [{ label: t('common:time.today'), dueAt: getDueAt(today, timeZone) }] : []),
    ...(futurePresets ?? [
      { label: t('common:time.tomorrow'), dueAt: getDueAt(today, timeZone, 1) },
      { label: t('dueDate.oneWeek'), dueAt: getDueAt(today, timeZone, 7) },
    ]),
  ];
  const isCustom = dueAt !== null && presets.every((preset) => preset.dueAt !== dueAt);
  const customLabel = isCustom ? formatDueDay(dueAt, timeZone) : t('dueDate.pick');
  const dueDay = dueAt === null ? null : getDayInTimeZone(dueAt, timeZone);

  return (
    <Field {...fieldProps}>
      <ChipRow>
        {presets.map((preset) => (
          <Chip
            key={preset.label}
            role="radio"
            label={preset.label}
            isSelected={preset.dueAt === dueAt}
            onPress={() => onChange(preset.dueAt)}
          />
        ))}
        <Chip
          icon="calendar-outline"
          label={customLabel}
          accessibilityLabel={isCustom ? t('dueDate.changeDay', { day: customLabel }) : t('dueDate.pickDay')}
          isSelected={isCustom}
          onPress={() => setIsPickerOpen(true)}
        />
      </ChipRow>
      <DatePickerSheet
        isOpen={isPickerOpen}
        title={fieldProps.label}
        day={dueDay !== null && dueDay >= today ? dueDay : null}
        minimumDay={today}
        onSelect={(day) => onChange(getDueAt(day, timeZone))}
        onClose={() => setIsPickerOpen(false)}
      />
    </Field>
  );
}

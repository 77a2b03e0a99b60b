import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerSheet } from '@/components/ui/PickerSheet';
import { SelectField } from '@/components/ui/SelectField';
import { findTimeZone, getTimeZoneCity, listTimeZones } from '@/utils/list-time-zones';
import { searchItems } from '@/utils/search-index';

type TimeZoneFieldProps = { readonly timeZone: string; readonly onChange: (timeZone: string) => void };

export function TimeZoneField({ timeZone, onChange }: TimeZoneFieldProps): ReactElement {
  const { t } = useTranslation('admin');
  const [options] = useState(listTimeZones);
  const [isOpen, setIsOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const selectedOption = findTimeZone(options, timeZone);
  const deviceOption = findTimeZone(options, Intl.DateTimeFormat().resolvedOptions().timeZone);

  return (
    <>
      <SelectField
        label={t('organisation.timeZone')}
        hint={t('organisation.timeZoneHint')}
        icon="time-outline"
        value={getTimeZoneCity(timeZone)}
        onPress={() => setIsOpen(true)}
      />
      <PickerSheet
        isOpen={isOpen}
        title={t('organisation.timeZone')}
        searchPlaceholder={t('organisation.searchTimeZones')}
        options={searchItems(options, searchText)}
        recentOptions={options.filter((option) => option === selectedOption || option === deviceOption)}
        selectedIds={[selectedOption?.id ?? timeZone]}
        onSearch={setSearchText}
        onSelect={({ id }) => onChange(id)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonPickerSheet } from '@/components/pickers/PersonPickerSheet';
import { SelectField } from '@/components/ui/SelectField';
import { findRows } from '@/db/rows';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

type AssigneesFieldProps = {
  readonly userIds: readonly string[];
  readonly onChange: (userIds: string[]) => void;
};

export function AssigneesField({ userIds, onChange }: AssigneesFieldProps): ReactElement {
  const { t } = useTranslation('verification');
  const [isOpen, setIsOpen] = useState(false);
  const { data: users } = useDatabaseQuery(
    ['assignees', userIds],
    (reader) => findRows(reader, 'user_profiles', { id: userIds }),
    { keepsPreviousData: true },
  );

  return (
    <>
      <SelectField
        label={t('form.assignees')}
        icon="people-outline"
        placeholder={t('form.anyone')}
        value={users?.map(({ display_name }) => display_name).join(', ')}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange([])}
      />
      <PersonPickerSheet
        isOpen={isOpen}
        title={t('form.assignees')}
        isAccountsOnly
        isMultiple
        selectedIds={userIds}
        onSelect={(id) =>
          onChange(userIds.includes(id) ? userIds.filter((userId) => userId !== id) : [...userIds, id])
        }
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

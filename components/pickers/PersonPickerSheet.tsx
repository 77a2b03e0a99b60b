import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordPickerSheet, type RecordPickerProps } from '@/components/pickers/RecordPickerSheet';
import { Avatar } from '@/components/ui/Avatar';
import { listPersonOptions } from '@/db/people/person-options';
import type { ChangeInput } from '@/domain/changes/change';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

export type PersonFilterProps = {
  /** Offers only people who can sign in, and no "Add …" row. */
  readonly isAccountsOnly?: boolean;
  /** Hides the "Add …" row, as a filter needs. */
  readonly isAddHidden?: boolean;
  readonly excludedId?: string | null;
};

function buildPersonInsert(id: string, name: string): ChangeInput {
  return { type: 'user_profiles.insert', record_id: id, payload: { display_name: name } };
}

export function PersonPickerSheet({
  isAccountsOnly = false,
  isAddHidden = isAccountsOnly,
  excludedId = null,
  ...pickerProps
}: RecordPickerProps & PersonFilterProps): ReactElement {
  const { t } = useTranslation('pickers');
  const query = useDatabaseQuery(
    ['personOptions', isAccountsOnly, excludedId],
    async (reader) =>
      (await listPersonOptions(reader)).filter(
        ({ id, email }) => id !== excludedId && (!isAccountsOnly || email !== null),
      ),
    { isEnabled: pickerProps.isOpen },
  );

  return (
    <RecordPickerSheet
      {...pickerProps}
      query={query}
      recentListName={isAccountsOnly ? 'accounts' : 'people'}
      searchPlaceholder={t(isAddHidden ? 'person.search' : 'person.searchOrAdd')}
      renderLeading={({ display_name }) => <Avatar name={display_name} size={36} />}
      buildInsert={isAddHidden ? undefined : buildPersonInsert}
    />
  );
}

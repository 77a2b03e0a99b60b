import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordPickerSheet } from '@/components/pickers/RecordPickerSheet';
import { Avatar } from '@/components/ui/Avatar';
import { IconTile, TILE_SIZES } from '@/components/ui/IconTile';
import { SelectField } from '@/components/ui/SelectField';
import { listRecipientOptions } from '@/db/stock/recipient-options';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

type RecipientFieldProps = {
  readonly recipientId: string | null;
  readonly recipientName: string | null;
  readonly error: string | null;
  readonly onChange: (recipientId: string) => void;
};

/** Picks a person or a cost centre from one list. */
export function RecipientField({
  recipientId,
  recipientName,
  error,
  onChange,
}: RecipientFieldProps): ReactElement {
  const { t } = useTranslation('stock');
  const [isOpen, setIsOpen] = useState(false);
  const costCentreLabel = t('form.costCentre');
  const query = useDatabaseQuery(
    ['recipientOptions', costCentreLabel],
    (reader) => listRecipientOptions(reader, costCentreLabel),
    { isEnabled: isOpen },
  );

  return (
    <>
      <SelectField
        label={t('form.recipient')}
        icon="person-outline"
        placeholder={t('form.recipientPlaceholder')}
        value={recipientName}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <RecordPickerSheet
        isOpen={isOpen}
        title={t('form.recipient')}
        query={query}
        selectedIds={recipientId === null ? [] : [recipientId]}
        recentListName="recipients"
        searchPlaceholder={t('form.recipientPlaceholder')}
        renderLeading={({ title, isCostCentre }) =>
          isCostCentre ? (
            <IconTile icon="briefcase-outline" size="small" />
          ) : (
            <Avatar name={title} size={TILE_SIZES.small} />
          )
        }
        buildInsert={(id, name) => ({
          type: 'user_profiles.insert',
          record_id: id,
          payload: { display_name: name },
        })}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

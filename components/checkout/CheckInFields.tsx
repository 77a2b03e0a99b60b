import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationField } from '@/components/pickers/LocationField';
import { Field } from '@/components/ui/Field';
import { Segmented } from '@/components/ui/Segmented';
import { CONDITIONS } from '@/domain/assets/conditions';
import { getEntryCondition, setEntryCondition } from '@/domain/checkout/draft-entries';
import type { MovementEditor } from '@/hooks/checkout/useMovementEditor';
import { useReturnLocation } from '@/hooks/checkout/useReturnLocation';

/** With several assets, each one's condition is on its row instead. */
export function CheckInFields({ editor }: { readonly editor: MovementEditor }): ReactElement {
  const { t } = useTranslation(['checkout', 'common']);
  const returnLocation = useReturnLocation(editor);
  const onlyEntry = editor.entries.length === 1 ? editor.entries[0] : undefined;

  return (
    <>
      {onlyEntry && (
        <Field label={t('checkIn.condition')}>
          <Segmented
            label={t('checkIn.condition')}
            options={CONDITIONS.map((value) => ({ value, label: t(`common:conditions.${value}`) }))}
            value={getEntryCondition(onlyEntry)}
            onChange={(condition) =>
              editor.updateDraft((draft) => setEntryCondition(draft, onlyEntry, condition))
            }
          />
        </Field>
      )}
      <LocationField
        label={t('checkIn.returnTo')}
        placeholder={t('checkIn.ownLocations')}
        locationId={returnLocation?.id ?? null}
        onChange={(to_location_id) => editor.setDetails({ to_location_id })}
        onClear={
          editor.draft.to_location_id === null ? undefined : () => editor.setDetails({ to_location_id: null })
        }
      />
    </>
  );
}

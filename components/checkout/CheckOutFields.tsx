import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationChoices } from '@/components/checkout/LocationChoices';
import { PersonChoices } from '@/components/checkout/PersonChoices';
import { DueDateField } from '@/components/pickers/DueDateField';
import { Field } from '@/components/ui/Field';
import { Segmented } from '@/components/ui/Segmented';
import type { MovementEditor } from '@/hooks/useMovementEditor';

type CheckOutFieldsProps = { readonly editor: MovementEditor; readonly isRecipientMissing: boolean };

export function CheckOutFields({
  editor: { draft, setDetails },
  isRecipientMissing,
}: CheckOutFieldsProps): ReactElement {
  const { t } = useTranslation('checkout');
  return (
    <>
      <Segmented
        label={t('checkOut.recipient')}
        options={[
          { value: 'person', label: t('checkOut.toPerson') },
          { value: 'location', label: t('checkOut.toLocation') },
        ]}
        value={draft.recipient_type}
        onChange={(recipient_type) => setDetails({ recipient_type })}
      />
      {draft.recipient_type === 'person' ? (
        <Field
          label={t('checkOut.recipient')}
          isLabelHidden
          error={isRecipientMissing ? t('checkOut.personRequired') : null}
        >
          <PersonChoices personId={draft.to_user_id} onChange={(to_user_id) => setDetails({ to_user_id })} />
        </Field>
      ) : (
        <LocationChoices
          label={t('form.location')}
          error={isRecipientMissing ? t('form.locationRequired') : null}
          locationId={draft.to_location_id}
          onChange={(to_location_id) => setDetails({ to_location_id })}
        />
      )}
      <DueDateField
        label={t('form.dueBack')}
        dueAt={draft.due_at}
        onChange={(due_at) => setDetails({ due_at })}
      />
    </>
  );
}

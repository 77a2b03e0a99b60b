import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonChoices } from '@/components/checkout/PersonChoices';
import { RecentLocations } from '@/components/checkout/RecentLocations';
import { DueDateField } from '@/components/pickers/DueDateField';
import { LocationField } from '@/components/pickers/LocationField';
import { Field } from '@/components/ui/Field';
import { Segmented } from '@/components/ui/Segmented';
import { useAccount } from '@/context/AccountContext';
import { listRecentLocationIds } from '@/db/checkout/recent-recipients';
import { findSharedHolderId } from '@/domain/checkout/draft-entries';
import { getDestination } from '@/domain/checkout/movement-draft';
import type { MovementEditor } from '@/hooks/checkout/useMovementEditor';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

type CheckOutFieldsProps = { readonly editor: MovementEditor; readonly isRecipientMissing: boolean };

const RECENT_LOCATION_COUNT = 3;

/** Recent locations show for both recipient types, so that one tap chooses any recent recipient. */
export function CheckOutFields({
  editor: { draft, eligibleEntries, setDetails },
  isRecipientMissing,
}: CheckOutFieldsProps): ReactElement {
  const { t } = useTranslation('checkout');
  const { userId } = useAccount();
  const recentLocationIds =
    useDatabaseQuery(['recentLocationIds'], (reader) =>
      listRecentLocationIds(reader, userId, RECENT_LOCATION_COUNT),
    ).data ?? [];
  const selectLocation = (to_location_id: string): void =>
    setDetails({ recipient_type: 'location', to_location_id });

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
          <PersonChoices
            personId={draft.to_user_id}
            excludedId={findSharedHolderId(eligibleEntries)}
            onChange={(to_user_id) => setDetails({ to_user_id })}
          />
        </Field>
      ) : (
        <LocationField
          label={t('form.location')}
          error={isRecipientMissing ? t('form.locationRequired') : null}
          locationId={draft.to_location_id}
          onChange={selectLocation}
        />
      )}
      <RecentLocations
        locationIds={recentLocationIds}
        selectedId={getDestination(draft).to_location_id}
        onSelect={selectLocation}
      />
      <DueDateField
        label={t('form.dueBack')}
        dueAt={draft.due_at}
        onChange={(due_at) => setDetails({ due_at })}
      />
    </>
  );
}

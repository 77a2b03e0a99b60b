import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecentLocations } from '@/components/checkout/RecentLocations';
import { LocationField } from '@/components/pickers/LocationField';
import type { MovementEditor } from '@/hooks/checkout/useMovementEditor';
import { useRecentIds } from '@/hooks/useRecentIds';

type MoveFieldsProps = { readonly editor: MovementEditor; readonly isDestinationMissing: boolean };

export function MoveFields({
  editor: { draft, setDetails },
  isDestinationMissing,
}: MoveFieldsProps): ReactElement {
  const { t } = useTranslation('checkout');
  const { recentIds } = useRecentIds('locations');
  const selectLocation = (to_location_id: string): void => setDetails({ to_location_id });

  return (
    <>
      <LocationField
        label={t('move.destination')}
        error={isDestinationMissing ? t('form.locationRequired') : null}
        locationId={draft.to_location_id}
        onChange={selectLocation}
      />
      <RecentLocations locationIds={recentIds} selectedId={draft.to_location_id} onSelect={selectLocation} />
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { hasAnnotations } from '@/domain/checkout/movement-draft';
import type { MovementEditor } from '@/hooks/checkout/useMovementEditor';
import { useReturnLocation } from '@/hooks/checkout/useReturnLocation';

type CheckInOptionsProps = {
  readonly editor: MovementEditor;
  readonly onLocationPress: () => void;
  readonly onDetailsPress: () => void;
};

/** The defaults of a batch check-in, on the scan list, so that it needs no form. */
export function CheckInOptions({
  editor,
  onLocationPress,
  onDetailsPress,
}: CheckInOptionsProps): ReactElement {
  const { t } = useTranslation(['checkout', 'common']);
  const locationName = useReturnLocation(editor)?.name ?? t('checkIn.ownLocations');
  return (
    <ChipRow isScrollable>
      <Chip
        icon="location-outline"
        trailingIcon="chevron-down"
        label={locationName}
        accessibilityLabel={t('common:form.labelWithValue', {
          label: t('checkIn.returnTo'),
          value: locationName,
        })}
        onPress={onLocationPress}
      />
      <Chip
        icon="create-outline"
        label={t('checkIn.details')}
        isSelected={hasAnnotations(editor.draft)}
        onPress={onDetailsPress}
      />
    </ChipRow>
  );
}

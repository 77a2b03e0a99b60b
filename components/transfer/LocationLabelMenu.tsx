import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LabelSheet, type LabelSelection } from '@/components/transfer/LabelSheet';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import type { Location } from '@/domain/rows';

/** The header button of a location's page. */
export function LocationLabelMenu({ location }: { readonly location: Location }): ReactElement {
  const { t } = useTranslation('transfer');
  const [openSheet, setOpenSheet] = useState<'menu' | 'labels' | null>(null);
  const [selection, setSelection] = useState<LabelSelection | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const isRoom = location.kind === 'room' || location.kind === 'store';

  function openLabelSheet(newSelection: LabelSelection): void {
    setSelection(newSelection);
    setOpenSheet('labels');
  }

  return (
    <>
      <IconButton icon="qr-code-outline" label={t('labels.print')} onPress={() => setOpenSheet('menu')} />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        title={t('labels.print')}
        subtitle={location.name}
        actions={[
          {
            label: t(isRoom ? 'labels.thisRoom' : 'labels.roomsHere'),
            description: t('labels.kinds.rooms.hint'),
            icon: 'location-outline',
            onPress: () => openLabelSheet({ kind: 'rooms', location_id: location.id }),
          },
          {
            label: t('labels.assetsHere'),
            icon: 'pricetags-outline',
            onPress: () => openLabelSheet({ kind: 'assets', location_id: location.id }),
          },
        ]}
        onClose={closeSheet}
      />
      <LabelSheet
        isOpen={openSheet === 'labels'}
        subtitle={location.name}
        selection={selection}
        onClose={closeSheet}
      />
    </>
  );
}

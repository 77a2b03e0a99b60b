import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AssetPickerSheet } from '@/components/assets/AssetPickerSheet';
import { LocationField } from '@/components/pickers/LocationField';
import { LabelSheet } from '@/components/transfer/LabelSheet';
import { SelectField } from '@/components/ui/SelectField';
import { TextField } from '@/components/ui/TextField';
import { LIMITS } from '@/domain/limits';

type SheetProps = { readonly isOpen: boolean; readonly onClose: () => void };

export function ChosenAssetsLabelSheet(sheetProps: SheetProps): ReactElement {
  const { t } = useTranslation('transfer');
  const [ids, setIds] = useState<string[]>([]);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <LabelSheet
      {...sheetProps}
      subtitle={t('labels.kinds.chosen.title')}
      selection={ids.length > 0 ? { kind: 'assets', ids } : null}
    >
      <SelectField
        icon="pricetag-outline"
        label={t('labels.assets')}
        value={ids.length > 0 ? t('labels.assetCount', { count: ids.length }) : null}
        onPress={() => setIsPickerOpen(true)}
      />
      <AssetPickerSheet
        isMultiple
        isOpen={isPickerOpen}
        title={t('labels.assets')}
        selectedIds={ids}
        onSelect={({ id }) => setIds(ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id])}
        onClear={() => setIds([])}
        onClose={() => setIsPickerOpen(false)}
      />
    </LabelSheet>
  );
}

export function LocationLabelSheet({
  kind,
  ...sheetProps
}: SheetProps & { readonly kind: 'assets' | 'rooms' }): ReactElement {
  const { t } = useTranslation('transfer');
  const [locationId, setLocationId] = useState<string | null>(null);
  return (
    <LabelSheet
      {...sheetProps}
      subtitle={t(`labels.kinds.${kind}.title`)}
      selection={{ kind, location_id: locationId ?? undefined }}
    >
      <LocationField
        isAddHidden
        label={t('labels.location')}
        placeholder={t('labels.everywhere')}
        locationId={locationId}
        onChange={setLocationId}
        onClear={() => setLocationId(null)}
      />
    </LabelSheet>
  );
}

export function UnusedCodesLabelSheet(sheetProps: SheetProps): ReactElement {
  const { t } = useTranslation('transfer');
  const [countText, setCountText] = useState('');
  const count = countText === '' ? undefined : Number(countText);
  const isValid =
    count === undefined || (/^\d+$/.test(countText) && count >= 1 && count <= LIMITS.labelCount);
  return (
    <LabelSheet
      {...sheetProps}
      subtitle={t('labels.kinds.unused.title')}
      selection={isValid ? { kind: 'unused_codes', count } : null}
    >
      <TextField
        label={t('labels.count')}
        error={isValid ? null : t('labels.outOfRange', { min: 1, max: LIMITS.labelCount })}
        placeholder={t('labels.oneSheet')}
        inputMode="numeric"
        value={countText}
        onChangeText={setCountText}
      />
    </LabelSheet>
  );
}

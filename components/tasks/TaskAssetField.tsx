import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AssetPickerSheet } from '@/components/assets/AssetPickerSheet';
import { ScanSheet } from '@/components/scan/ScanSheet';
import { Field, type FieldProps } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { SelectField } from '@/components/ui/SelectField';
import { SIZES, SPACING } from '@/constants/layout';
import { useAccount } from '@/context/AccountContext';
import { lookUpCode } from '@/db/scan/look-up-code';
import type { ScanFeedback } from '@/hooks/scan/useScanner';
import { useRow } from '@/hooks/useRow';

type TaskAssetFieldProps = FieldProps & {
  readonly assetId: string | null;
  readonly onChange: (assetId: string | null) => void;
};

/** Links an asset by search or by scan. */
export function TaskAssetField({
  assetId,
  error,
  onChange,
  ...fieldProps
}: TaskAssetFieldProps): ReactElement {
  const { t } = useTranslation('tasks');
  const { database } = useAccount();
  const asset = useRow('assets', assetId).data;
  const [openSheet, setOpenSheet] = useState<'search' | 'scan' | null>(null);

  async function selectByCode(code: string): Promise<ScanFeedback> {
    const { matches } = await database.read((reader) => lookUpCode(reader, code, ['asset']));
    const [match] = matches;
    if (match === undefined) return { outcome: 'unknown', message: t('form.unknownCode', { code }) };
    if (matches.length > 1) return { outcome: 'unknown', message: t('form.ambiguousCode', { code }) };
    onChange(match.row.id);
    return { outcome: 'found', message: match.row.description };
  }

  return (
    <Field {...fieldProps}>
      <View style={styles.row}>
        <SelectField
          label={fieldProps.label}
          isLabelHidden
          error={error}
          icon="pricetag-outline"
          value={asset && `${asset.code} · ${asset.description}`}
          onPress={() => setOpenSheet('search')}
          onClear={() => onChange(null)}
          style={styles.select}
        />
        <IconButton
          icon="scan-outline"
          tone="brand"
          size={SIZES.input}
          label={t('form.scanAsset')}
          onPress={() => setOpenSheet('scan')}
        />
      </View>
      <AssetPickerSheet
        isOpen={openSheet === 'search'}
        title={fieldProps.label}
        selectedIds={assetId === null ? [] : [assetId]}
        onSelect={({ id }) => onChange(id)}
        onClose={() => setOpenSheet(null)}
      />
      <ScanSheet
        isOpen={openSheet === 'scan'}
        title={t('form.scanAsset')}
        onScan={selectByCode}
        onClose={() => setOpenSheet(null)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  select: { flex: 1 },
});

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemHeading } from '@/components/stock/ItemHeading';
import { ItemPickerSheet } from '@/components/stock/ItemPickerSheet';
import { ItemPrompt } from '@/components/stock/ItemPrompt';
import { ItemScanSheet } from '@/components/stock/ItemScanSheet';
import { QuantityStepper } from '@/components/stock/QuantityStepper';
import { SourceField } from '@/components/stock/SourceField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import type { LedgerFormState } from '@/hooks/stock/useLedgerForm';
import { useFormat } from '@/hooks/useFormat';
import { useIsCompact } from '@/hooks/useIsCompact';

function ChangeItemButton({ onPress }: { readonly onPress: () => void }): ReactElement {
  const { t } = useTranslation('stock');
  if (useIsCompact())
    return <IconButton variant="fill" icon="search" label={t('item.change')} onPress={onPress} />;
  return (
    <Button
      variant="text"
      size="small"
      label={t('item.changeShort')}
      accessibilityLabel={t('item.change')}
      onPress={onPress}
    />
  );
}

/** The item, the quantity and, unless stock is received, the store that it leaves. */
export function LedgerQuantityCard({ state }: { readonly state: LedgerFormState }): ReactElement {
  const { t } = useTranslation('stock');
  const { formatNumber } = useFormat();
  const [openSheet, setOpenSheet] = useState<'scan' | 'pick' | null>(null);
  const { form, errors, item, updateValues, submitCount } = state;
  const sheetProps = {
    onSelect: (itemId: string) => updateValues({ itemId }),
    onClose: () => setOpenSheet(null),
  };

  function getQuantityError(): string | null {
    const error = errors.quantityError;
    // The pull that follows a disbursement lowers the balance while its response is still awaited.
    if (error === null || state.isSending) return null;
    if (error === 'shortage') return t('quantity.onlyAvailable', { available: formatNumber(form.available) });
    // "0" is also the start of "0.5".
    const isIncomplete = error === 'empty' || error === 'zero';
    return isIncomplete && submitCount === 0 ? null : t(`quantity.errors.${error}`);
  }

  return (
    <>
      {item === null ? (
        <Field label={t('item.choose')} isLabelHidden error={submitCount > 0 ? t('form.itemRequired') : null}>
          <ItemPrompt
            title={t('form.promptTitle')}
            message={t('form.promptMessage')}
            onScan={() => setOpenSheet('scan')}
            onPick={() => setOpenSheet('pick')}
          />
        </Field>
      ) : (
        <Card>
          <ItemHeading item={item} action={<ChangeItemButton onPress={() => setOpenSheet('pick')} />} />
          <QuantityStepper
            label={t('quantity.label')}
            text={form.quantityText}
            error={getQuantityError()}
            onChangeText={(quantityText) => updateValues({ quantityText })}
          />
          {form.kind !== 'receive' && (
            <SourceField
              balances={state.balances}
              sourceId={form.sourceId}
              unit={item.unit}
              onChange={(sourceId) => updateValues({ sourceId })}
            />
          )}
        </Card>
      )}
      <ItemScanSheet isOpen={openSheet === 'scan'} {...sheetProps} />
      <ItemPickerSheet isOpen={openSheet === 'pick'} {...sheetProps} />
    </>
  );
}

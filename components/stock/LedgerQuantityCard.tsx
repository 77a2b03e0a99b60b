import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemHeading } from '@/components/stock/ItemHeading';
import { ItemPickerSheet } from '@/components/stock/ItemPickerSheet';
import { ItemPrompt } from '@/components/stock/ItemPrompt';
import { ItemScanSheet } from '@/components/stock/ItemScanSheet';
import { QuantityStepper } from '@/components/stock/QuantityStepper';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import type { LedgerFormState } from '@/hooks/stock/useLedgerForm';
import { useQuantityText } from '@/hooks/stock/useQuantityText';
import { useFormat } from '@/hooks/useFormat';

/** The item, the quantity and, unless stock is received, the store that it leaves. */
export function LedgerQuantityCard({ state }: { readonly state: LedgerFormState }): ReactElement {
  const { t } = useTranslation(['stock', 'common']);
  const { formatNumber } = useFormat();
  const getQuantityText = useQuantityText();
  const [openSheet, setOpenSheet] = useState<'scan' | 'pick' | null>(null);
  const { form, errors, item, updateValues, submitCount } = state;
  const sources = state.balances.filter(
    ({ quantity, location_id }) => quantity > 0 || location_id === form.sourceId,
  );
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
          <ItemHeading
            item={item}
            action={
              <Button
                variant="text"
                size="small"
                label={t('common:actions.change')}
                accessibilityLabel={t('item.change')}
                onPress={() => setOpenSheet('pick')}
              />
            }
          />
          <QuantityStepper
            label={t('quantity.label')}
            isLabelHidden
            text={form.quantityText}
            error={getQuantityError()}
            onChangeText={(quantityText) => updateValues({ quantityText })}
          />
          {form.kind !== 'receive' && (
            <Field label={t('form.source')}>
              {sources.length === 0 && <Text tone="danger">{t('item.noStock')}</Text>}
              <ChipRow>
                {sources.map(({ location_id, location_name, quantity }) => (
                  <Chip
                    key={location_id}
                    role="radio"
                    label={`${location_name ?? ''} · ${getQuantityText(quantity, item.unit)}`}
                    isSelected={location_id === form.sourceId}
                    onPress={() => updateValues({ sourceId: location_id })}
                  />
                ))}
              </ChipRow>
            </Field>
          )}
        </Card>
      )}
      <ItemScanSheet isOpen={openSheet === 'scan'} {...sheetProps} />
      <ItemPickerSheet isOpen={openSheet === 'pick'} {...sheetProps} />
    </>
  );
}

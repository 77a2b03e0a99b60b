import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScanSheet } from '@/components/scan/ScanSheet';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { FormScreen } from '@/components/ui/FormScreen';
import { TextField } from '@/components/ui/TextField';
import { useServices } from '@/context/ServicesContext';
import { LIMITS } from '@/domain/limits';
import type { StockItem } from '@/domain/rows';
import { findGs1Gtin } from '@/domain/scan/match-code';
import { buildItemChanges, findItemFormErrors, type ItemFormValues } from '@/domain/stock/item-form';
import { formatQuantityInput } from '@/domain/stock/quantity';
import { useUnits } from '@/hooks/stock/useUnits';
import type { Draft } from '@/hooks/useDraft';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useLanguage } from '@/hooks/useLanguage';
import { useQueueChanges } from '@/hooks/useQueueChanges';
import { useToast } from '@/hooks/useToast';
import { navigateBack } from '@/utils/navigate-back';

type StockItemFormProps = {
  /** Null adds an item. */
  readonly item: StockItem | null;
  /** Prefills the code of a new item. Saving then returns to the screen that scanned it. */
  readonly scannedCode?: string;
  readonly draft: Draft<ItemFormValues>;
  readonly draftKey: string;
};

/** A GS1 string also holds a batch or a date, so only its GTIN identifies the item. */
function getItemCode(scannedCode: string): string {
  return findGs1Gtin(scannedCode) ?? scannedCode;
}

export function StockItemForm({ item, scannedCode, draft, draftKey }: StockItemFormProps): ReactElement {
  const { t } = useTranslation(['stock', 'common']);
  const { defaultUnit, suggestedUnits } = useUnits();
  const language = useLanguage();
  const { showSuccess } = useToast();
  const [newItemId] = useState(useServices().createUuid);
  const [isScanning, setIsScanning] = useState(false);
  const [isCodeTaken, setIsCodeTaken] = useState(false);
  const { queueChanges } = useQueueChanges({
    onFailure({ error_code }) {
      setIsCodeTaken(error_code === 'duplicate_code');
      return error_code === 'duplicate_code';
    },
  });

  const form = useDraftForm({
    draft,
    createValues: () => ({
      baseItem: item,
      code: item?.code ?? getItemCode(scannedCode ?? ''),
      name: item?.name ?? '',
      unit: item?.unit ?? defaultUnit,
      reorderLevelText: item?.reorder_level ? formatQuantityInput(item.reorder_level, language) : '',
    }),
    findErrors: findItemFormErrors,
    async onSubmit(submittedValues) {
      if (!(await queueChanges({ changes: buildItemChanges(submittedValues, newItemId), draftKey }))) return;
      showSuccess(t('itemForm.saved'));
      if (item === null && scannedCode === undefined) router.replace(`/stock-item/${newItemId}`);
      else navigateBack();
    },
  });
  const { values, errors, setValues } = form;
  const getRequiredError = (isMissing = false): string | null =>
    isMissing ? t('common:form.required') : null;

  function setCode(code: string): void {
    setIsCodeTaken(false);
    setValues({ code });
  }

  return (
    <FormScreen
      title={t(item === null ? 'itemForm.newTitle' : 'itemForm.editTitle')}
      submitCount={form.submitCount}
      footer={<Button label={t('itemForm.save')} isLoading={form.isSubmitting} onPress={form.submit} />}
      onBack={form.close}
    >
      <TextField
        label={t('itemForm.code')}
        isMono
        value={values.code}
        maxLength={LIMITS.codeLength}
        error={isCodeTaken ? t('itemForm.duplicateCode') : getRequiredError(errors.isCodeMissing)}
        action={{
          icon: 'barcode-outline',
          label: t('itemForm.scanCode'),
          onPress: () => setIsScanning(true),
        }}
        onChangeText={setCode}
      />
      <TextField
        label={t('itemForm.name')}
        value={values.name}
        maxLength={LIMITS.nameLength}
        error={getRequiredError(errors.isNameMissing)}
        onChangeText={(name) => setValues({ name })}
      />
      <TextField
        label={t('itemForm.unit')}
        autoCapitalize="none"
        value={values.unit}
        maxLength={LIMITS.nameLength}
        error={getRequiredError(errors.isUnitMissing)}
        warning={item !== null && item.unit !== values.unit ? t('itemForm.unitWarning') : null}
        onChangeText={(unit) => setValues({ unit })}
      />
      <ChipRow>
        {suggestedUnits.map((unit) => (
          <Chip
            key={unit}
            role="radio"
            label={unit}
            isSelected={unit === values.unit}
            onPress={() => setValues({ unit })}
          />
        ))}
      </ChipRow>
      <TextField
        label={t('itemForm.reorderLevel')}
        hint={t('itemForm.reorderLevelHint')}
        inputMode="decimal"
        value={values.reorderLevelText}
        error={errors.reorderLevelError && t(`quantity.errors.${errors.reorderLevelError}`)}
        onChangeText={(reorderLevelText) => setValues({ reorderLevelText })}
      />
      <ScanSheet
        isOpen={isScanning}
        onScan={(code) => setCode(getItemCode(code))}
        onClose={() => setIsScanning(false)}
      />
    </FormScreen>
  );
}

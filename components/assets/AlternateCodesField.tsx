import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScanSheet } from '@/components/scan/ScanSheet';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Field } from '@/components/ui/Field';
import { findCodeOwner } from '@/db/assets/find-code-owner';
import { getCodeKey } from '@/domain/assets/normalise-code';
import { useLabelCheck } from '@/hooks/assets/useLabelCheck';
import type { ScanFeedback } from '@/hooks/scan/useScanner';

type AlternateCodesFieldProps = {
  readonly assetId: string;
  readonly codes: readonly string[];
  readonly onChange: (codes: string[]) => void;
};

export function AlternateCodesField({ assetId, codes, onChange }: AlternateCodesFieldProps): ReactElement {
  const { t } = useTranslation('assets');
  const [isScannerOpen, setIsScannerOpen] = useState(false);
  // Assets may share a maker's barcode. Another asset's own code would never find this one.
  const checkLabel = useLabelCheck(assetId, findCodeOwner);
  const listOtherCodes = (code: string): string[] =>
    codes.filter((other) => getCodeKey(other) !== getCodeKey(code));

  async function addCode(code: string): Promise<ScanFeedback | void> {
    const refusal = await checkLabel(code);
    if (refusal !== null) return refusal;
    onChange([...listOtherCodes(code), code]);
  }

  return (
    <Field label={t('fields.alternate_codes')} hint={t('form.alternateCodesHint')}>
      <ChipRow>
        {codes.map((code) => (
          <Chip
            key={code}
            label={code}
            accessibilityLabel={t('form.removeAlternateCode', { code })}
            trailingIcon="close"
            onPress={() => onChange(listOtherCodes(code))}
          />
        ))}
        <Chip icon="add" label={t('form.addAlternateCode')} onPress={() => setIsScannerOpen(true)} />
      </ChipRow>
      <ScanSheet
        isOpen={isScannerOpen}
        title={t('form.addAlternateCode')}
        onScan={addCode}
        onClose={() => setIsScannerOpen(false)}
      />
    </Field>
  );
}

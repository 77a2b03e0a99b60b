import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScanSheet } from '@/components/scan/ScanSheet';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Field } from '@/components/ui/Field';
import { getCodeKey } from '@/domain/assets/normalise-code';

type AlternateCodesFieldProps = {
  readonly codes: readonly string[];
  readonly onChange: (codes: string[]) => void;
};

export function AlternateCodesField({ codes, onChange }: AlternateCodesFieldProps): ReactElement {
  const { t } = useTranslation('assets');
  const [isScannerOpen, setIsScannerOpen] = useState(false);
  const listOtherCodes = (code: string): string[] =>
    codes.filter((other) => getCodeKey(other) !== getCodeKey(code));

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
        onScan={(code) => onChange([...listOtherCodes(code), code])}
        onClose={() => setIsScannerOpen(false)}
      />
    </Field>
  );
}

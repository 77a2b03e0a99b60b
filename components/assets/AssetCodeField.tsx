import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScanSheet } from '@/components/scan/ScanSheet';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/layout';
import { useServices } from '@/context/ServicesContext';
import { findCodeOwner, findLabelOwner } from '@/db/assets/find-code-owner';
import { generateCode } from '@/domain/assets/generate-code';
import { useLabelCheck } from '@/hooks/assets/useLabelCheck';
import type { ScanFeedback } from '@/hooks/scan/useScanner';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFailureMessage } from '@/hooks/useFailureMessage';

type AssetCodeFieldProps = {
  readonly assetId: string;
  readonly code: string;
  readonly error?: string;
  readonly isScannerInitiallyOpen: boolean;
  readonly onChange: (code: string) => void;
};

/** A code that is typed, scanned or generated, and checked against the register as it changes. */
export function AssetCodeField({
  assetId,
  code,
  error,
  isScannerInitiallyOpen,
  onChange,
}: AssetCodeFieldProps): ReactElement {
  const { t } = useTranslation('assets');
  const { createUuid } = useServices();
  const checkLabel = useLabelCheck(assetId, findLabelOwner);
  const getFailureMessage = useFailureMessage();
  const [isScannerOpen, setIsScannerOpen] = useState(isScannerInitiallyOpen);
  const owner = useDatabaseQuery(['codeOwner', code, assetId], (reader) =>
    findCodeOwner(reader, code, assetId),
  ).data;

  function setGeneratedCode(): void {
    onChange(generateCode(createUuid()));
    setIsScannerOpen(false);
  }

  // The camera often still points at the label that was just saved, so a used code keeps the scanner open.
  async function acceptScan(scannedCode: string): Promise<ScanFeedback | void> {
    const refusal = await checkLabel(scannedCode);
    if (refusal !== null) return refusal;
    onChange(scannedCode);
  }

  return (
    <View>
      <TextField
        label={t('fields.code')}
        isMono
        value={code}
        error={owner ? getFailureMessage({ error_code: 'duplicate_code', existing_asset: owner }) : error}
        action={{ icon: 'barcode-outline', label: t('form.scanCode'), onPress: () => setIsScannerOpen(true) }}
        onChangeText={onChange}
      />
      {code === '' && (
        <Button
          variant="text"
          size="small"
          icon="sparkles-outline"
          label={t('form.generateCode')}
          onPress={setGeneratedCode}
          style={styles.generateButton}
        />
      )}
      <ScanSheet
        isOpen={isScannerOpen}
        title={t(isScannerInitiallyOpen ? 'form.scanNextCode' : 'form.scanCode')}
        footer={
          code === '' && (
            <Button
              variant="secondary"
              size="medium"
              icon="sparkles-outline"
              label={t('form.noLabel')}
              onPress={setGeneratedCode}
            />
          )
        }
        onScan={acceptScan}
        onClose={() => setIsScannerOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // On the label's line, so that the form does not shift when the button goes.
  generateButton: { position: 'absolute', top: -SPACING.md, right: 0 },
});

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScanSheet } from '@/components/scan/ScanSheet';
import { TextField } from '@/components/ui/TextField';
import { findSerialNumberOwner } from '@/db/assets/find-code-owner';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

type SerialNumberFieldProps = {
  readonly assetId: string;
  readonly serialNumber: string;
  readonly error?: string;
  readonly onChange: (serialNumber: string) => void;
};

/** A repeated serial number only warns, because two manufacturers can use the same one. */
export function SerialNumberField({
  assetId,
  serialNumber,
  error,
  onChange,
}: SerialNumberFieldProps): ReactElement {
  const { t } = useTranslation('assets');
  const [isScannerOpen, setIsScannerOpen] = useState(false);
  const owner = useDatabaseQuery(['serialNumberOwner', serialNumber, assetId], (reader) =>
    findSerialNumberOwner(reader, serialNumber, assetId),
  ).data;

  return (
    <>
      <TextField
        label={t('fields.serial_number')}
        isMono
        value={serialNumber}
        error={error}
        warning={
          owner && t('form.repeatedSerialNumber', { description: owner.description, code: owner.code })
        }
        action={{
          icon: 'barcode-outline',
          label: t('form.scanSerialNumber'),
          onPress: () => setIsScannerOpen(true),
        }}
        onChangeText={onChange}
      />
      <ScanSheet
        isOpen={isScannerOpen}
        title={t('form.scanSerialNumber')}
        onScan={onChange}
        onClose={() => setIsScannerOpen(false)}
      />
    </>
  );
}

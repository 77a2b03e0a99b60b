import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SignatureImage } from '@/components/signature/SignatureImage';
import { SignatureSheet } from '@/components/signature/SignatureSheet';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { SIZES, SPACING } from '@/constants/layout';
import type { DraftPhoto } from '@/domain/photos/draft-photo';

type SignatureFieldProps = {
  /** Pass it through `attachSignature` when saving. */
  readonly signature: DraftPhoto | null;
  /** What the signer confirms, shown above the pad. */
  readonly statement?: string;
  readonly onChange: (signature: DraftPhoto | null) => void;
};

/** A button that opens the signature pad, and afterwards the signature. */
export function SignatureField({ signature, statement, onChange }: SignatureFieldProps): ReactElement {
  const { t } = useTranslation('checkout');
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      {signature === null ? (
        <Button
          variant="secondary"
          size="medium"
          icon="pencil"
          label={t('signature.get')}
          onPress={() => setIsOpen(true)}
        />
      ) : (
        <View style={styles.row}>
          <SignatureImage photoId={signature.id} height={SIZES.input} />
          <IconButton icon="trash-outline" label={t('signature.remove')} onPress={() => onChange(null)} />
        </View>
      )}
      <SignatureSheet
        isOpen={isOpen}
        statement={statement}
        onSign={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});

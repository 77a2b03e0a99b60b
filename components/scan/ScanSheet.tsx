import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CameraArea } from '@/components/scan/CameraArea';
import { CodeEntry } from '@/components/scan/CodeEntry';
import { TorchButton } from '@/components/scan/TorchButton';
import { Sheet } from '@/components/ui/Sheet';
import { RADII, SPACING } from '@/constants/layout';
import { isCameraRefused } from '@/hooks/scan/useCameraAccess';
import { useScanner, type ScanFeedback, type ScanHandler } from '@/hooks/scan/useScanner';

type ScanSheetProps = {
  readonly isOpen: boolean;
  readonly title?: string;
  /** Receives the normalised code. The sheet then closes, unless the result is feedback other than `found`. */
  readonly onScan: (code: string) => ScanFeedback | void | Promise<ScanFeedback | void>;
  readonly onClose: () => void;
};

function SheetScanner({ onScan }: { readonly onScan: ScanHandler }): ReactElement {
  const { t } = useTranslation('scan');
  const scanner = useScanner(onScan, false);
  return (
    <>
      <CodeEntry isFocusRequested={false} onSubmit={scanner.submitTypedCode} />
      <CameraArea scanner={scanner} hint={t('hint')} style={styles.camera}>
        <View style={styles.torch}>
          {!isCameraRefused(scanner.access) && <TorchButton scanner={scanner} />}
        </View>
      </CameraArea>
    </>
  );
}

/** Reads one code, such as for a form field. */
export function ScanSheet({ isOpen, title, onScan, onClose }: ScanSheetProps): ReactElement {
  const { t } = useTranslation('scan');
  const isAcceptedRef = useRef(false);

  useEffect(() => {
    if (isOpen) isAcceptedRef.current = false;
  }, [isOpen]);

  async function handleScan(code: string): Promise<ScanFeedback | null> {
    // The camera keeps running during the exit animation, and may see a second label.
    if (isAcceptedRef.current) return null;
    const feedback = (await onScan(code)) ?? { outcome: 'found', message: t('scanned', { code }) };
    if (feedback.outcome === 'found') {
      isAcceptedRef.current = true;
      onClose();
    }
    return feedback;
  }

  return (
    <Sheet isOpen={isOpen} title={title ?? t('title')} onClose={onClose}>
      <SheetScanner onScan={handleScan} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  camera: { height: 320, borderRadius: RADII.card },
  torch: { alignItems: 'flex-end', paddingTop: SPACING.sm, paddingHorizontal: SPACING.sm },
});

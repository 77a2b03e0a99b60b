import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CameraArea } from '@/components/scan/CameraArea';
import { CodeEntry } from '@/components/scan/CodeEntry';
import { KeyboardScannerInput } from '@/components/scan/KeyboardScannerInput';
import { TorchButton } from '@/components/scan/TorchButton';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { RADII, SPACING } from '@/constants/layout';
import { isCameraRefused } from '@/hooks/scan/useCameraAccess';
import { useScanner, type ScanFeedback, type ScanHandler } from '@/hooks/scan/useScanner';

type ScanSheetProps = Pick<SheetProps, 'isOpen' | 'footer' | 'onClose' | 'onClosed'> & {
  readonly title?: string;
  /** Receives the normalised code. The sheet then closes, unless the result is feedback other than `found`. */
  readonly onScan: (code: string) => ScanFeedback | void | Promise<ScanFeedback | void>;
};

const MAX_CAMERA_HEIGHT = 320;
/** Of the window's height, so that a short phone shows the feedback without scrolling. */
const MAX_CAMERA_RATIO = 0.42;

function SheetScanner({ onScan }: { readonly onScan: ScanHandler }): ReactElement {
  const { t } = useTranslation('scan');
  const scanner = useScanner(onScan, false);
  const height = Math.min(MAX_CAMERA_HEIGHT, useWindowDimensions().height * MAX_CAMERA_RATIO);
  return (
    <>
      <KeyboardScannerInput onSubmit={scanner.submitTypedCode} />
      <CodeEntry placeholder={t('entry.sheetPlaceholder')} onSubmit={scanner.submitTypedCode} />
      <CameraArea scanner={scanner} hint={t('hint')} style={[styles.camera, { height }]}>
        <View style={styles.torch}>
          {!isCameraRefused(scanner.access) && (
            <TorchButton isOn={scanner.isTorchOn} onPress={scanner.toggleTorch} />
          )}
        </View>
      </CameraArea>
    </>
  );
}

/** Reads one code, such as for a form field. */
export function ScanSheet({ title, onScan, ...sheetProps }: ScanSheetProps): ReactElement {
  const { t } = useTranslation('scan');
  const { isOpen, onClose } = sheetProps;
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
    <Sheet {...sheetProps} title={title ?? t('title')}>
      <SheetScanner onScan={handleScan} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  camera: { borderRadius: RADII.card },
  torch: { alignItems: 'flex-end', paddingTop: SPACING.sm, paddingHorizontal: SPACING.sm },
});

import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { CameraPermissionNotice } from '@/components/scan/CameraPermissionNotice';
import { TONE_ICONS } from '@/components/ui/Banner';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/layout';
import { DARK_THEME, FIXED_COLORS, type Tone } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { isCameraRefused } from '@/hooks/scan/useCameraAccess';
import type { ScannerState, ScanOutcome } from '@/hooks/scan/useScanner';

type CameraAreaProps = {
  readonly scanner: ScannerState;
  /** Shown below the viewfinder while there is no feedback. */
  readonly hint: string;
  readonly style?: StyleProp<ViewStyle>;
  /** Controls above the viewfinder. */
  readonly children: ReactNode;
};

const OUTCOME_TONES: Record<ScanOutcome, Tone> = {
  found: 'success',
  flagged: 'warning',
  repeated: 'warning',
  unknown: 'danger',
};

/** The camera picture with its viewfinder and the result of the last scan. */
export function CameraArea({ scanner, hint, style, children }: CameraAreaProps): ReactElement {
  const { t } = useTranslation('scan');
  const { BarcodeCamera } = useServices().scanner;
  const { access, feedback } = scanner;
  const isRefused = isCameraRefused(access);
  const tone = feedback && OUTCOME_TONES[feedback.outcome];

  return (
    <View style={[styles.area, style]}>
      {scanner.isActive && access.permission === 'granted' && (
        <BarcodeCamera
          isTorchOn={scanner.isTorchOn}
          onCodeRead={scanner.submitCameraCode}
          style={StyleSheet.absoluteFill}
        />
      )}
      <LinearGradient
        pointerEvents="none"
        colors={[FIXED_COLORS.scrim, FIXED_COLORS.clearScrim]}
        locations={[0.5, 1]}
        style={styles.topScrim}
      />
      {children}
      {isRefused && <CameraPermissionNotice access={access} message={t('permission.message')} />}
      <View style={[styles.centre, !isRefused && styles.fill]}>
        {!isRefused && <View style={styles.viewfinder} />}
        <View style={styles.caption}>
          {feedback && tone && <Pill label={feedback.message} tone={tone} icon={TONE_ICONS[tone]} />}
          {!feedback && !isRefused && (
            <Text variant="label" tone="white" isCentered style={styles.hint}>
              {hint}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { overflow: 'hidden', backgroundColor: DARK_THEME.colors.surface },
  topScrim: { position: 'absolute', top: 0, right: 0, left: 0, height: 160 },
  fill: { flex: 1 },
  centre: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.page,
    paddingVertical: SPACING.sm,
  },
  viewfinder: {
    flexShrink: 1,
    width: '82%',
    maxWidth: 360,
    height: 180,
    borderWidth: 3,
    borderRadius: RADII.sheet,
    borderColor: FIXED_COLORS.viewfinder,
  },
  caption: { minHeight: 28, maxWidth: '100%', alignItems: 'center', justifyContent: 'center' },
  hint: {
    overflow: 'hidden',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.tile,
    backgroundColor: FIXED_COLORS.scrim,
  },
});

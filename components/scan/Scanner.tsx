import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CameraArea } from '@/components/scan/CameraArea';
import { CodeEntry } from '@/components/scan/CodeEntry';
import { KeyboardScannerInput } from '@/components/scan/KeyboardScannerInput';
import { TorchButton } from '@/components/scan/TorchButton';
import { FocusedStatusBar } from '@/components/ui/FocusedStatusBar';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import { DARK_THEME } from '@/constants/theme';
import { MAX_TITLE_FONT_SCALE } from '@/constants/typography';
import { isCameraRefused } from '@/hooks/scan/useCameraAccess';
import { useScanner, type ScanHandler } from '@/hooks/scan/useScanner';
import { useHasOverlay } from '@/hooks/useOverlayPresence';
import { useTheme } from '@/hooks/useTheme';
import { navigateBack } from '@/utils/navigate-back';

type ScannerProps = {
  readonly title: string;
  readonly hint?: string;
  readonly onScan: ScanHandler;
  /** Stops the camera, which also stops by itself below a sheet, a dialog or the photo picker. */
  readonly isPaused?: boolean;
  /** Keeps the panel at one height, so that the viewfinder does not move between scans. */
  readonly isPanelFixed?: boolean;
  /** Replaces the default of going back. */
  readonly onClose?: () => void;
  /** The scrolling content of the panel below the camera, or beside it in landscape. */
  readonly children?: ReactNode;
  /** Fixed at the bottom of the panel. */
  readonly footer?: ReactNode;
};

/** The frame of a scanning screen: camera, torch, typed entry and feedback, with a panel for the results. */
export function Scanner({
  title,
  hint,
  onScan,
  isPaused = false,
  isPanelFixed = false,
  onClose = navigateBack,
  children,
  footer,
}: ScannerProps): ReactElement {
  const { t } = useTranslation(['scan', 'common']);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const hasOverlay = useHasOverlay();
  const scanner = useScanner(onScan, isPaused || hasOverlay);
  const [isEntryOpen, setIsEntryOpen] = useState(false);
  const panelRef = useRef<ScrollView>(null);
  const isRefused = isCameraRefused(scanner.access);
  const isEntryShown = isEntryOpen || isRefused;
  const isLandscape = width > height;
  const hasPanel = Boolean(children) || Boolean(footer);
  const cameraPadding = {
    paddingTop: insets.top + SPACING.sm,
    paddingBottom: hasPanel && !isLandscape ? RADII.sheet : insets.bottom,
  };

  // The result of a scan is at the top of the panel.
  useEffect(() => {
    if (scanner.feedback !== null) panelRef.current?.scrollTo({ y: 0, animated: false });
  }, [scanner.feedback]);

  return (
    // Typed entry keeps the keyboard open, which would hide the result.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.screen, isLandscape && styles.row]}
    >
      <FocusedStatusBar />
      {scanner.isActive && !isEntryOpen && <KeyboardScannerInput onSubmit={scanner.submitTypedCode} />}
      <CameraArea scanner={scanner} hint={hint ?? t('hint')} style={[styles.fill, cameraPadding]}>
        <View style={styles.controls}>
          <View style={styles.header}>
            <View style={styles.side}>
              <IconButton variant="scrim" icon="close" label={t('common:actions.close')} onPress={onClose} />
            </View>
            <Text
              role="heading"
              variant="headline"
              tone="white"
              isCentered
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
              style={styles.title}
            >
              {title}
            </Text>
            <View style={[styles.side, styles.actions]}>
              {!isRefused && (
                <IconButton
                  variant="scrim"
                  icon={isEntryOpen ? 'chevron-up' : 'keypad'}
                  label={t(isEntryOpen ? 'entry.hide' : 'entry.show')}
                  onPress={() => setIsEntryOpen(!isEntryOpen)}
                />
              )}
              {!isRefused && <TorchButton isOn={scanner.isTorchOn} onPress={scanner.toggleTorch} />}
            </View>
          </View>
          {isEntryShown && (
            <View style={styles.entry}>
              <CodeEntry
                placeholder={t('entry.placeholder')}
                isFocusRequested={isEntryOpen && scanner.isActive}
                onSubmit={scanner.submitTypedCode}
              />
            </View>
          )}
        </View>
      </CameraArea>
      {hasPanel && (
        <View
          style={[
            isLandscape ? [styles.sidePanel, { paddingTop: insets.top }] : styles.bottomPanel,
            isPanelFixed && !isLandscape && styles.fixedPanel,
            { backgroundColor: colors.background, paddingBottom: insets.bottom },
          ]}
        >
          <ScrollView
            ref={panelRef}
            // With "handled", a tap beside a control would blur `KeyboardScannerInput`.
            keyboardShouldPersistTaps={isEntryShown ? 'handled' : 'always'}
            contentContainerStyle={styles.panelContent}
          >
            {children}
          </ScrollView>
          {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: DARK_THEME.colors.surface },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  controls: { gap: SPACING.sm, paddingHorizontal: SPACING.page },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  side: { flex: 1, minWidth: SIZES.touchTarget, flexDirection: 'row', gap: SPACING.sm },
  actions: { minWidth: 2 * SIZES.touchTarget + SPACING.sm, justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
  entry: { width: '100%', maxWidth: SIZES.formMaxWidth, alignSelf: 'center' },
  bottomPanel: {
    maxHeight: '58%',
    marginTop: -RADII.sheet,
    overflow: 'hidden',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  fixedPanel: { height: '54%' },
  sidePanel: { width: '50%', maxWidth: SIZES.listPane },
  panelContent: {
    width: '100%',
    maxWidth: SIZES.formMaxWidth,
    alignSelf: 'center',
    gap: SPACING.md,
    padding: SPACING.page,
    paddingBottom: SPACING.md,
  },
  footer: {
    width: '100%',
    maxWidth: SIZES.formMaxWidth,
    alignSelf: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.page,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});

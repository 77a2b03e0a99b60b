import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/layout';
import { FIXED_COLORS } from '@/constants/theme';

type ShutterButtonProps = {
  readonly isDisabled: boolean;
  readonly isCapturing: boolean;
  readonly onPress: () => void;
};

const SHUTTER_SIZE = 76;

export function ShutterButton({ isDisabled, isCapturing, onPress }: ShutterButtonProps): ReactElement {
  const { t } = useTranslation('photos');
  return (
    <Touchable
      aria-label={t('camera.shutter')}
      disabled={isDisabled || isCapturing}
      onPress={onPress}
      style={styles.ring}
    >
      <View style={styles.disc}>
        {isCapturing && <ActivityIndicator aria-hidden color={FIXED_COLORS.black} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: SPACING.xs,
    borderWidth: 3,
    borderRadius: RADII.full,
    borderColor: FIXED_COLORS.white,
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: FIXED_COLORS.white,
  },
});

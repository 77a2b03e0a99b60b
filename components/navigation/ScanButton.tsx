import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADII } from '@/constants/layout';
import { GRADIENTS } from '@/constants/theme';

const SCAN_BUTTON_SIZE = 54;

export function ScanButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable aria-label={t('tabs.scan')} onPress={() => router.push('/scan')}>
      <LinearGradient
        {...GRADIENTS.scan}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={styles.circle}
      >
        <Icon name="scan" size={26} tone="white" />
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: SCAN_BUTTON_SIZE,
    height: SCAN_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
});

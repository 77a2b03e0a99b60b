import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { GRADIENTS } from '@/constants/theme';

export function AppLogo(): ReactElement {
  return (
    <LinearGradient
      testID="app-logo"
      {...GRADIENTS.logo}
      start={{ x: 0.3, y: 0 }}
      end={{ x: 0.7, y: 1 }}
      style={styles.logo}
    >
      <Icon name="pricetag" size={36} tone="white" />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  logo: { width: 68, height: 68, alignItems: 'center', justifyContent: 'center', borderRadius: 20 },
});

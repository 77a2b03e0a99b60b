import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { MAX_CONSTRAINED_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

type PhotoPlaceholderProps = { readonly icon: IconName; readonly label?: string };

/** Fills the frame of a photo that cannot be shown. */
export function PhotoPlaceholder({ icon, label }: PhotoPlaceholderProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.placeholder, { backgroundColor: colors.fill }]}>
      <Icon name={icon} size={22} tone="secondary" />
      {label !== undefined && (
        <Text variant="micro" tone="secondary" isCentered maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}>
          {label}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, padding: SPACING.xs },
});

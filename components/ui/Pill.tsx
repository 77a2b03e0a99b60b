import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/layout';
import type { Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

type PillProps = {
  readonly label: string;
  readonly tone?: Tone;
  readonly icon?: IconName;
  readonly style?: StyleProp<ViewStyle>;
};

/** A status label. It keeps its own width in a row and in a column. */
export function Pill({ label, tone = 'neutral', icon, style }: PillProps): ReactElement {
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.pill, { backgroundColor }]}>
        {icon && <Icon name={icon} size={13} tone={tone} />}
        <Text variant="micro" tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'flex-start', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.full,
  },
  label: { flexShrink: 1 },
});

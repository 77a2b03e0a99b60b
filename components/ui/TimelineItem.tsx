import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/layout';
import type { Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

type TimelineItemProps = {
  readonly icon: IconName;
  readonly tone?: Tone;
  readonly title: string;
  readonly subtitle?: string;
  /** Follows `subtitle` on its line. */
  readonly subtitleAccessory?: ReactNode;
  /** Omits the line to the next item. */
  readonly isLast?: boolean;
  readonly children?: ReactNode;
};

/** Stack these without a gap, so that their lines connect. */
export function TimelineItem({
  icon,
  tone = 'brand',
  title,
  subtitle,
  subtitleAccessory,
  isLast = false,
  children,
}: TimelineItemProps): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <View style={styles.item}>
      <View style={styles.track}>
        <View style={[styles.marker, { backgroundColor: tones[tone].tint }]}>
          <Icon name={icon} size={16} tone={tone} />
        </View>
        {!isLast && <View style={[styles.line, { backgroundColor: colors.border }]} />}
      </View>
      <View style={styles.content}>
        <View accessible>
          <Text variant="bodyStrong">{title}</Text>
          {subtitle !== undefined && (
            <View style={styles.subtitleLine}>
              <Text variant="caption" tone="secondary" style={styles.subtitle}>
                {subtitle}
              </Text>
              {subtitleAccessory}
            </View>
          )}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: SPACING.md },
  track: { alignItems: 'center' },
  marker: { width: 32, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
  line: { flex: 1, width: 2, marginVertical: 2 },
  subtitleLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  subtitle: { flexShrink: 1 },
  content: { flex: 1, gap: 6, paddingBottom: SPACING.lg },
});

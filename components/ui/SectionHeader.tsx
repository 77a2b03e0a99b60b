import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text, type TextTone } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';

type SectionHeaderProps = {
  readonly title: string;
  /** `small` labels a group inside a list. */
  readonly size?: 'large' | 'small';
  readonly tone?: TextTone;
  readonly action?: {
    readonly label: string;
    readonly accessibilityLabel?: string;
    readonly onPress: () => void;
  };
  readonly style?: StyleProp<ViewStyle>;
};

export function SectionHeader({
  title,
  size = 'large',
  tone,
  action,
  style,
}: SectionHeaderProps): ReactElement {
  const isSmall = size === 'small';
  return (
    <View style={[styles.header, style]}>
      <Text
        role="heading"
        variant={isSmall ? 'labelStrong' : 'heading'}
        tone={tone ?? (isSmall ? 'secondary' : 'default')}
        style={styles.title}
      >
        {title}
      </Text>
      {action && <Button {...action} variant="text" size="small" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingTop: SPACING.xs },
  title: { flex: 1 },
  // The negative margin keeps the 44 pt target from making the header taller.
  action: { maxWidth: '50%', marginVertical: -9, marginRight: -SPACING.xs },
});

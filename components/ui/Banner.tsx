import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { LiveRegion } from '@/components/ui/LiveRegion';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import type { Tone } from '@/constants/theme';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useTheme } from '@/hooks/useTheme';

type BannerProps = {
  readonly message: string;
  readonly title?: string;
  readonly tone?: Tone;
  readonly icon?: IconName;
  readonly action?: { readonly label: string; readonly onPress: () => void };
};

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  brand: 'information-circle',
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

export function Banner({
  message,
  title,
  tone = 'info',
  icon = TONE_ICONS[tone],
  action,
}: BannerProps): ReactElement {
  const backgroundColor = useTheme().tones[tone].tint;
  const isCompact = useIsCompact();
  return (
    <View style={[styles.banner, !isCompact && styles.row, { backgroundColor }]}>
      {!isCompact && <Icon name={icon} size={18} tone={tone} />}
      <LiveRegion
        message={title === undefined ? message : `${title}. ${message}`}
        role={tone === 'danger' ? 'alert' : undefined}
        style={[styles.text, !isCompact && styles.rowText]}
      >
        {title !== undefined && (
          <Text variant="bodyStrong" tone={tone}>
            {title}
          </Text>
        )}
        <Text variant="control" tone={tone}>
          {message}
        </Text>
      </LiveRegion>
      {action && (
        <Touchable
          aria-label={action.label}
          onPress={() => action.onPress()}
          style={[styles.action, isCompact ? styles.stackedAction : styles.rowAction]}
        >
          <Text
            variant="labelStrong"
            tone={tone}
            style={[styles.actionLabel, !isCompact && styles.rowActionLabel]}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.md, borderRadius: RADII.input },
  text: { paddingVertical: 11 },
  action: { justifyContent: 'center', minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget },
  actionLabel: { textDecorationLine: 'underline' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  rowText: { flex: 1 },
  rowAction: { maxWidth: '40%' },
  rowActionLabel: { textAlign: 'right' },
  stackedAction: { paddingBottom: SPACING.md },
});

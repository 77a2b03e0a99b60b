import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text, type TextTone } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useTheme } from '@/hooks/useTheme';

export type ListRowProps = {
  readonly title: string;
  readonly titleTone?: TextTone;
  /** Defaults to 2, or 3 beside a control. Enlarged text doubles it. */
  readonly titleLineCount?: number;
  /** Monospaced, before `subtitle`. */
  readonly code?: string;
  readonly subtitle?: string | null;
  readonly subtitleTone?: TextTone;
  /** Truncates a subtitle that holds names. Enlarged text doubles it. */
  readonly subtitleLineCount?: number;
  /** A `Pill` at the end of the subtitle line. */
  readonly badge?: ReactNode;
  /** A picture at the start of the row. Enlarged text takes its space. */
  readonly leading?: ReactNode;
  /** Keeps `leading` beside enlarged text, for a picture that says something that the text does not. */
  readonly keepsLeading?: boolean;
  /** Static content at the end of the row. */
  readonly trailing?: ReactNode;
  /** A control at the end of the row, outside the row's own touch target. */
  readonly action?: ReactNode;
  /** A small labelled `Button` in the position of `action`. Enlarged text moves it below the row. */
  readonly button?: ReactNode;
  /** Content below the subtitle. */
  readonly children?: ReactNode;
  readonly hasChevron?: boolean;
  readonly isSelected?: boolean;
  readonly isDisabled?: boolean;
  /** `radio` and `checkbox` announce `isSelected`. */
  readonly role?: 'button' | 'radio' | 'checkbox';
  readonly accessibilityLabel?: string;
  readonly onPress?: () => void;
};

export function ListRow({
  title,
  titleTone,
  titleLineCount,
  code,
  subtitle,
  subtitleTone = 'secondary',
  subtitleLineCount,
  badge,
  leading,
  keepsLeading = false,
  trailing,
  action,
  button,
  children,
  hasChevron = false,
  isSelected = false,
  isDisabled,
  role = 'button',
  accessibilityLabel,
  onPress,
}: ListRowProps): ReactElement {
  const { tones } = useTheme();
  const isCompact = useIsCompact();
  const isButtonBelow = isCompact && Boolean(button);
  const endControl = action || (!isButtonBelow && button);
  const lineCountFactor = isCompact ? 2 : 1;
  const maxTitleLineCount = (titleLineCount ?? (endControl ? 3 : 2)) * lineCountFactor;
  const hasSubtitle = Boolean(code || subtitle);

  const content = (
    <>
      {(keepsLeading || !isCompact) && leading}
      <View style={styles.text}>
        <Text variant="headline" tone={titleTone} numberOfLines={maxTitleLineCount}>
          {title}
        </Text>
        {(hasSubtitle || Boolean(badge)) && (
          <View style={styles.subtitleLine}>
            <Text
              variant="caption"
              tone={subtitleTone}
              numberOfLines={subtitleLineCount && subtitleLineCount * lineCountFactor}
              style={isCompact ? styles.fullSubtitle : styles.subtitle}
            >
              {Boolean(code) && (
                <Text variant="code" tone={subtitleTone}>
                  {code}
                </Text>
              )}
              {Boolean(code && subtitle) && ' · '}
              {subtitle}
            </Text>
            {badge}
          </View>
        )}
        {children}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={17} tone="secondary" />}
    </>
  );

  const row = (
    <View style={[styles.row, isSelected && { backgroundColor: tones.brand.tint }]}>
      {onPress ? (
        <Touchable
          role={role}
          aria-label={accessibilityLabel}
          aria-checked={role === 'button' ? undefined : isSelected}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {Boolean(endControl) && <View style={styles.action}>{endControl}</View>}
    </View>
  );

  if (!isButtonBelow) return row;
  return (
    <View>
      {row}
      <View style={styles.buttonBelow}>{button}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1, gap: 1 },
  subtitleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: 2,
  },
  subtitle: { flexGrow: 1, flexShrink: 1, flexBasis: 96, maxWidth: '100%' },
  fullSubtitle: { width: '100%' },
  action: { flexDirection: 'row', alignItems: 'center', maxWidth: '45%', paddingRight: SPACING.md },
  buttonBelow: { paddingHorizontal: 14, paddingBottom: SPACING.md },
});

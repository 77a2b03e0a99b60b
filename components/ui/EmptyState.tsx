import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { FannedTiles } from '@/components/ui/FannedTiles';
import type { IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import type { Tone } from '@/constants/theme';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';

export type EmptyStateProps = {
  readonly icon: IconName;
  readonly tone?: Tone;
  /** Fans two more tiles behind `icon`, for a list that has no rows yet. */
  readonly sideIcons?: readonly [IconName, IconName];
  readonly title: string;
  readonly message?: string;
  readonly action?: ButtonProps;
  readonly secondaryAction?: ButtonProps;
};

/** Centres itself in the free space. Place it in a `ScreenScrollView`, so that it scrolls with large text. */
export function EmptyState({
  icon,
  tone,
  sideIcons,
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  const isShortWindow = useIsShortWindow();
  return (
    <View style={styles.container}>
      {!isShortWindow && <FannedTiles icon={icon} tone={tone} sideIcons={sideIcons} />}
      <View style={styles.text}>
        <Text role="heading" variant="heading" isCentered>
          {title}
        </Text>
        {message !== undefined && (
          <Text tone="secondary" isCentered>
            {message}
          </Text>
        )}
      </View>
      {action && <Button {...action} />}
      {secondaryAction && <Button variant="text" size="medium" {...secondaryAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    width: '100%',
    maxWidth: 380,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  text: { gap: SPACING.md, paddingTop: SPACING.lg, paddingBottom: SPACING.md },
});

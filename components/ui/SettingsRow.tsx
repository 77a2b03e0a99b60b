import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/theme';
import { useIsCompact } from '@/hooks/useIsCompact';

type SettingsRowProps = {
  readonly icon: IconName;
  readonly label: string;
  readonly description?: string;
  readonly value?: string;
  readonly tone?: Tone;
  readonly isDestructive?: boolean;
  readonly isDisabled?: boolean;
  readonly onPress: () => void;
};

/** A navigation or command row for a `ListGroup`. */
export function SettingsRow({
  icon,
  label,
  description,
  value,
  tone,
  isDestructive = false,
  ...rowProps
}: SettingsRowProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <ListRow
      {...rowProps}
      title={label}
      titleTone={isDestructive ? 'danger' : 'default'}
      subtitle={isCompact ? [value, description].filter(Boolean).join(' · ') : description}
      leading={<IconTile icon={icon} size="small" tone={isDestructive ? 'danger' : tone} />}
      trailing={
        value !== undefined &&
        !isCompact && (
          <Text tone="secondary" numberOfLines={1} style={styles.value}>
            {value}
          </Text>
        )
      }
      hasChevron={!isDestructive}
    />
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '40%' },
});

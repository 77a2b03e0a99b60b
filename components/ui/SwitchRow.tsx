import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { FIXED_COLORS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

type SwitchRowProps = {
  readonly label: string;
  readonly description?: string;
  readonly icon?: IconName;
  readonly isOn: boolean;
  readonly isDisabled?: boolean;
  readonly onChange: (isOn: boolean) => void;
};

/** A row for a `ListGroup`. */
export function SwitchRow({
  label,
  description,
  icon,
  isOn,
  isDisabled,
  onChange,
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      title={label}
      subtitle={description}
      leading={icon && <IconTile icon={icon} size="small" />}
      action={
        <Switch
          // The native `Switch` ignores `aria-label`.
          accessibilityLabel={label}
          value={isOn}
          disabled={isDisabled}
          onValueChange={onChange}
          thumbColor={FIXED_COLORS.white}
          trackColor={{ false: colors.strongBorder, true: colors.progress }}
        />
      }
    />
  );
}

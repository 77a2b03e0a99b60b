import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { ColorSchemeContext } from '@/context/ColorSchemeContext';

type TorchButtonProps = {
  readonly isOn: boolean;
  /** `scrim` is invisible on black. */
  readonly offVariant?: 'scrim' | 'fill';
  readonly onPress: () => void;
};

export function TorchButton({ isOn, offVariant = 'scrim', onPress }: TorchButtonProps): ReactElement {
  const { t } = useTranslation('scan');
  return (
    <ColorSchemeContext value="dark">
      <IconButton
        icon="flashlight"
        variant={isOn ? 'primary' : offVariant}
        label={t(isOn ? 'torch.turnOff' : 'torch.turnOn')}
        onPress={onPress}
      />
    </ColorSchemeContext>
  );
}

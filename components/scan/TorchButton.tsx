import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { ColorSchemeContext } from '@/context/ColorSchemeContext';

type TorchButtonProps = { readonly isOn: boolean; readonly onPress: () => void };

export function TorchButton({ isOn, onPress }: TorchButtonProps): ReactElement {
  const { t } = useTranslation('scan');
  return (
    <ColorSchemeContext value="dark">
      <IconButton
        icon="flashlight"
        variant={isOn ? 'primary' : 'scrim'}
        label={t(isOn ? 'torch.turnOff' : 'torch.turnOn')}
        onPress={onPress}
      />
    </ColorSchemeContext>
  );
}

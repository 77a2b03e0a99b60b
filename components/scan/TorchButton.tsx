import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { ColorSchemeContext } from '@/context/ColorSchemeContext';
import type { ScannerState } from '@/hooks/scan/useScanner';

export function TorchButton({ scanner }: { readonly scanner: ScannerState }): ReactElement {
  const { t } = useTranslation('scan');
  return (
    <ColorSchemeContext value="dark">
      <IconButton
        icon="flashlight"
        variant={scanner.isTorchOn ? 'primary' : 'scrim'}
        label={t(scanner.isTorchOn ? 'torch.turnOff' : 'torch.turnOn')}
        onPress={scanner.toggleTorch}
      />
    </ColorSchemeContext>
  );
}

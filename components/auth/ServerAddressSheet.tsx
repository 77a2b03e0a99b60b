import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { chooseServerUrl, useServerUrl } from '@/hooks/auth/useServerUrl';
import { formatServerUrl, parseServerUrl } from '@/utils/parse-server-url';

type ServerAddressSheetProps = { readonly isOpen: boolean; readonly onClose: () => void };

export function ServerAddressSheet({ isOpen, onClose }: ServerAddressSheetProps): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <Sheet isOpen={isOpen} title={t('server.title')} onClose={onClose}>
      <ServerAddressForm onSaved={onClose} />
    </Sheet>
  );
}

function ServerAddressForm({ onSaved }: { readonly onSaved: () => void }): ReactElement {
  const { t } = useTranslation('auth');
  const [text, setText] = useState(formatServerUrl(useServerUrl() ?? ''));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const serverUrl = parseServerUrl(text);

  function saveAddress(): void {
    setIsSubmitted(true);
    if (serverUrl === null) return;
    chooseServerUrl(serverUrl);
    onSaved();
  }

  return (
    <>
      <TextField
        label={t('server.address')}
        hint={t('server.hint')}
        warning={serverUrl?.startsWith('http://') ? t('server.unencrypted') : null}
        error={isSubmitted && serverUrl === null ? t('server.invalid') : null}
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveAddress}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Button label={t('server.save')} onPress={saveAddress} />
    </>
  );
}

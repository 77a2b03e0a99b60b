import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { useIsOnline } from '@/hooks/sync/useSyncStatus';

/** A button whose action needs the server. */
export function TransferButton(props: ButtonProps): ReactElement {
  const { t } = useTranslation();
  if (useIsOnline() || props.isLoading) return <Button {...props} />;
  return <Button {...props} icon="cloud-offline-outline" label={t('states.needsConnection')} isDisabled />;
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { useIsOnline } from '@/hooks/sync/useSyncStatus';

/** A button for a request that is never queued. Offline, it is disabled and says why. */
export function OnlineButton(props: ButtonProps): ReactElement {
  const { t } = useTranslation();
  if (useIsOnline() || props.isLoading) return <Button {...props} />;
  return <Button {...props} icon="cloud-offline-outline" label={t('states.needsConnection')} isDisabled />;
}

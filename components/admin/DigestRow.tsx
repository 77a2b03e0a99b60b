import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui/SwitchRow';
import { useProfile } from '@/hooks/useProfile';
import { useQueueChanges } from '@/hooks/useQueueChanges';

export function DigestRow(): ReactElement {
  const { t } = useTranslation('admin');
  const profile = useProfile();
  const { queueChanges } = useQueueChanges({ allowsOverlap: true });

  return (
    <SwitchRow
      icon="mail-outline"
      label={t('digest.label')}
      description={t('digest.hint')}
      isOn={profile.is_digest_enabled}
      onChange={(is_digest_enabled) =>
        void queueChanges({
          changes: [{ type: 'user_profiles.update', record_id: profile.id, payload: { is_digest_enabled } }],
        })
      }
    />
  );
}

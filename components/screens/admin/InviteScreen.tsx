import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InviteForm, type InviteValues } from '@/components/admin/InviteForm';
import { OneTimeCodeCard } from '@/components/admin/OneTimeCodeCard';
import { RecordFormLoader } from '@/components/admin/RecordFormLoader';
import { ShareCodeButtons } from '@/components/admin/ShareCodeButtons';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import type { Schemas } from '@/domain/rows';
import { navigateBack } from '@/utils/navigate-back';

/** `personId` gives an account to a person who is already on the list. */
export function InviteScreen({ personId }: { readonly personId?: string }): ReactElement {
  const { t } = useTranslation('admin');
  const [invitation, setInvitation] = useState<Schemas['Invitation'] | null>(null);

  if (invitation === null) {
    return (
      <RecordFormLoader<'user_profiles', InviteValues>
        table="user_profiles"
        id={personId}
        draftKey={`invite:${personId ?? 'new'}`}
      >
        {(props) => <InviteForm {...props} onInvited={setInvitation} />}
      </RecordFormLoader>
    );
  }
  return (
    <FormScreen
      title={t('invite.doneTitle')}
      footer={<ShareCodeButtons invitation={invitation} onDone={navigateBack} />}
    >
      <OneTimeCodeCard invitation={invitation} />
      {personId === undefined && (
        <Button variant="text" icon="add" label={t('invite.another')} onPress={() => setInvitation(null)} />
      )}
    </FormScreen>
  );
}

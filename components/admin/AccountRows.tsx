import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OneTimeCodeCard } from '@/components/admin/OneTimeCodeCard';
import { RoleChoices } from '@/components/admin/RoleChoices';
import { ShareCodeButtons } from '@/components/admin/ShareCodeButtons';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Sheet } from '@/components/ui/Sheet';
import { useAccount } from '@/context/AccountContext';
import type { ChangeInput } from '@/domain/changes/change';
import type { Role, Schemas, UserProfile } from '@/domain/rows';
import { useSheetSubject } from '@/hooks/admin/useSheetSubject';
import { useIsOnline } from '@/hooks/sync/useSyncStatus';
import { useAction } from '@/hooks/useAction';
import { useQueueChanges } from '@/hooks/useQueueChanges';
import { useToast } from '@/hooks/useToast';
import { getData } from '@/services/api/api-client';
import { requestConfirmation } from '@/store/feedback-store';

/** The role and the one-time code of an active account. */
export function AccountRows({ profile }: { readonly profile: UserProfile }): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const { api, userId } = useAccount();
  const toast = useToast();
  const isOnline = useIsOnline();
  const { queueChanges, isSaving } = useQueueChanges();
  const [chosenRole, setChosenRole] = useState<Role>(profile.role);
  const [isRoleSheetOpen, setIsRoleSheetOpen] = useState(false);
  const codeSheet = useSheetSubject<Schemas['Invitation']>();
  const { id, display_name: name } = profile;

  const createCode = useAction(async () => {
    codeSheet.open(await getData(api.POST('/users/{id}/one-time-code', { params: { path: { id } } })));
  });

  function openRoleSheet(): void {
    setChosenRole(profile.role);
    setIsRoleSheetOpen(true);
  }

  async function saveRole(): Promise<void> {
    if (chosenRole === profile.role) return setIsRoleSheetOpen(false);
    const demotion = {
      title: t('people.demoteTitle'),
      message: t('people.demoteMessage'),
      confirmLabel: t('people.saveRole'),
      isDestructive: true,
    };
    if (id === userId && !(await requestConfirmation(demotion))) return;
    const change: ChangeInput = {
      type: 'user_profiles.update',
      record_id: id,
      payload: { role: chosenRole },
    };
    if (!(await queueChanges({ changes: [change] }))) return;
    setIsRoleSheetOpen(false);
    toast.showSuccess(t('saved', { name }));
  }

  return (
    <>
      <ListGroup>
        <SettingsRow
          icon="shield-checkmark-outline"
          label={t('people.role')}
          description={t(`common:roles.${profile.role}`)}
          onPress={openRoleSheet}
        />
        <SettingsRow
          icon="key-outline"
          label={t('code.new')}
          description={isOnline ? t('code.newHint') : t('common:states.needsConnection')}
          isDisabled={!isOnline || createCode.isPending}
          onPress={() => void createCode.run()}
        />
      </ListGroup>
      <Sheet
        isOpen={isRoleSheetOpen}
        title={t('people.role')}
        subtitle={name}
        footer={<Button label={t('people.saveRole')} isLoading={isSaving} onPress={() => void saveRole()} />}
        onClose={() => setIsRoleSheetOpen(false)}
      >
        <RoleChoices selectedRole={chosenRole} onChange={setChosenRole} />
      </Sheet>
      {codeSheet.subject && (
        <Sheet
          isOpen={codeSheet.isOpen}
          title={t('code.new')}
          footer={<ShareCodeButtons invitation={codeSheet.subject} onDone={codeSheet.close} />}
          onClose={codeSheet.close}
        >
          <OneTimeCodeCard invitation={codeSheet.subject} />
        </Sheet>
      )}
    </>
  );
}

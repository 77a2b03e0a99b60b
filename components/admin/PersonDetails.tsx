import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountRows } from '@/components/admin/AccountRows';
import { PageHeading } from '@/components/checkout/PageHeading';
import { SyncStatePill } from '@/components/sync/SyncStatePill';
import { Avatar } from '@/components/ui/Avatar';
import { ListGroup } from '@/components/ui/ListGroup';
import { Pill } from '@/components/ui/Pill';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useAccount } from '@/context/AccountContext';
import { countRecordAssets } from '@/db/admin/record-usage';
import type { ChangeInput } from '@/domain/changes/change';
import type { UserProfile } from '@/domain/rows';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormat } from '@/hooks/useFormat';
import { useQueueChanges } from '@/hooks/useQueueChanges';
import { useToast } from '@/hooks/useToast';
import { requestConfirmation } from '@/store/feedback-store';

export function PersonDetails({ profile }: { readonly profile: UserProfile }): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const { id, display_name: name, email, staff_number, active } = profile;
  const isSelf = useAccount().userId === id;
  const toast = useToast();
  const { formatNumber } = useFormat();
  const { queueChanges } = useQueueChanges();
  const heldCount =
    useDatabaseQuery(['recordAssetCount', 'user_profiles', id], (reader) =>
      countRecordAssets(reader, 'user_profiles', id),
    ).data ?? 0;

  async function saveActive(isActive: boolean): Promise<void> {
    const change: ChangeInput = {
      type: 'user_profiles.update',
      record_id: id,
      payload: { active: isActive },
    };
    if (!(await queueChanges({ changes: [change] }))) return;
    toast.showSuccess(t(isActive ? 'people.reactivated' : 'people.deactivated', { name }));
  }

  async function deactivatePerson(): Promise<void> {
    const consequences = [
      t(email === null ? 'people.deactivatePerson' : 'people.deactivateAccount'),
      heldCount > 0 && t('people.deactivateHolder', { count: heldCount }),
    ];
    const isConfirmed = await requestConfirmation({
      title: t('people.deactivateTitle', { name }),
      message: consequences.filter(Boolean).join(' '),
      confirmLabel: t('people.deactivate'),
      isDestructive: true,
    });
    if (isConfirmed) await saveActive(false);
  }

  const pills = (
    <>
      {!active && <Pill tone="danger" label={t('people.inactive')} />}
      {isSelf && <Pill tone="brand" label={t('people.you')} />}
      {email === null && <Pill label={t('people.noAccount')} />}
      <SyncStatePill recordId={id} />
    </>
  );

  return (
    <ScreenScrollView>
      <PageHeading
        picture={<Avatar name={name} size={64} />}
        title={name}
        subtitleParts={[staff_number, email]}
        pills={pills}
      >
        <ListGroup>
          <SettingsRow
            icon="create-outline"
            label={t('people.edit')}
            onPress={() => router.push({ pathname: '/manage/people/edit', params: { id } })}
          />
          <SettingsRow
            icon="cube-outline"
            label={t('people.holdings')}
            value={formatNumber(heldCount)}
            onPress={() => router.push(`/person/${id}`)}
          />
          {active && email === null && (
            <SettingsRow
              icon="mail-outline"
              label={t('invite.existing')}
              description={t('invite.hint')}
              onPress={() => router.push({ pathname: '/manage/invite', params: { personId: id } })}
            />
          )}
        </ListGroup>
        {active && email !== null && <AccountRows profile={profile} />}
        {!isSelf && (
          <ListGroup>
            <SettingsRow
              icon="git-merge-outline"
              label={t('merge.action')}
              description={t('merge.actionHint')}
              onPress={() =>
                router.push({ pathname: '/manage/merge', params: { table: 'user_profiles', id } })
              }
            />
            {active ? (
              <SettingsRow
                icon="person-remove-outline"
                label={t('people.deactivate')}
                isDestructive
                onPress={() => void deactivatePerson()}
              />
            ) : (
              <SettingsRow
                icon="person-add-outline"
                label={t('people.reactivate')}
                tone="success"
                onPress={() => void saveActive(true)}
              />
            )}
          </ListGroup>
        )}
      </PageHeading>
    </ScreenScrollView>
  );
}

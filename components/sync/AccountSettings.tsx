import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DigestRow } from '@/components/admin/DigestRow';
import { LanguageRow } from '@/components/sync/LanguageRow';
import { Avatar } from '@/components/ui/Avatar';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/context/AccountContext';
import { useSignOut } from '@/hooks/auth/useSignOut';
import { usePermission, useProfile } from '@/hooks/useProfile';
import { formatServerUrl } from '@/utils/parse-server-url';

export function AccountSettings(): ReactElement {
  const { t } = useTranslation(['sync', 'auth', 'common']);
  const { serverUrl } = useAccount();
  const { display_name, email, role } = useProfile();
  const canManage = usePermission('manageOrganisation');
  const signOut = useSignOut();

  return (
    <>
      <SectionHeader title={t('settings.account')} />
      <ListGroup>
        <ListRow
          title={display_name}
          subtitle={`${t(`common:roles.${role}`)} · ${email ?? ''}`}
          leading={<Avatar name={display_name} tone="brand" size={36} />}
        />
        {canManage && (
          <SettingsRow
            icon="business-outline"
            label={t('settings.manage')}
            description={t('settings.manageDescription')}
            onPress={() => router.push('/manage')}
          />
        )}
        <LanguageRow />
        <DigestRow />
        <SettingsRow
          icon="key-outline"
          label={t('settings.changePassword')}
          onPress={() => router.push('/change-password')}
        />
        <SettingsRow
          icon="log-out-outline"
          label={t('auth:signOut.action')}
          isDestructive
          onPress={signOut}
        />
      </ListGroup>
      <Text variant="caption" tone="secondary" isCentered>
        {t('settings.server', { serverName: formatServerUrl(serverUrl) })}
      </Text>
    </>
  );
}

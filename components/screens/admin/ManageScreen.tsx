import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { StackScreen } from '@/components/ui/StackScreen';
import { countOrganisationRecords } from '@/db/admin/organisation-counts';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormat } from '@/hooks/useFormat';
import { useOrganisation, useTimeZone } from '@/hooks/useOrganisation';
import { getTimeZoneCity } from '@/utils/list-time-zones';

export function ManageScreen(): ReactElement {
  const { t } = useTranslation(['admin', 'templates']);
  const { formatNumber } = useFormat();
  const organisation = useOrganisation();
  const city = getTimeZoneCity(useTimeZone());
  const counts = useDatabaseQuery(['organisationCounts'], countOrganisationRecords).data;
  const formatCount = (count: number | undefined): string | undefined =>
    count === undefined ? undefined : formatNumber(count);

  return (
    <StackScreen title={t('manage.title')}>
      <ScreenScrollView>
        <ListGroup>
          <ListRow
            title={organisation?.name ?? ''}
            subtitle={t('organisation.summary', { city })}
            leading={<IconTile icon="business" size="large" />}
            hasChevron
            onPress={() => router.push('/manage/organisation')}
          />
        </ListGroup>

        <SectionHeader size="small" title={t('manage.team')} />
        <ListGroup>
          <SettingsRow
            icon="people-outline"
            tone="info"
            label={t('people.title')}
            value={formatCount(counts?.person_count)}
            onPress={() => router.push('/manage/people')}
          />
          <SettingsRow
            icon="mail-outline"
            tone="info"
            label={t('invite.title')}
            onPress={() => router.push('/manage/invite')}
          />
        </ListGroup>

        <SectionHeader size="small" title={t('manage.register')} />
        <ListGroup>
          <SettingsRow
            icon="location-outline"
            label={t('locations.title')}
            value={formatCount(counts?.location_count)}
            onPress={() => router.push('/manage/locations')}
          />
          <SettingsRow
            icon="pricetags-outline"
            label={t('categories.title')}
            value={formatCount(counts?.category_count)}
            onPress={() => router.push('/manage/categories')}
          />
          <SettingsRow
            icon="options-outline"
            label={t('templates:title')}
            onPress={() => router.push('/templates')}
          />
          <SettingsRow
            icon="wallet-outline"
            label={t('cost_centres.title')}
            value={formatCount(counts?.cost_centre_count)}
            onPress={() => router.push('/manage/cost-centres')}
          />
        </ListGroup>

        <SectionHeader size="small" title={t('manage.files')} />
        <ListGroup>
          <SettingsRow
            icon="download-outline"
            tone="success"
            label={t('manage.import')}
            description={t('manage.importHint')}
            onPress={() => router.push('/import')}
          />
          <SettingsRow
            icon="share-outline"
            tone="success"
            label={t('manage.export')}
            description={t('manage.exportHint')}
            onPress={() => router.push('/export')}
          />
          <SettingsRow
            icon="qr-code-outline"
            tone="success"
            label={t('manage.labels')}
            description={t('manage.labelsHint')}
            onPress={() => router.push('/labels')}
          />
        </ListGroup>
      </ScreenScrollView>
    </StackScreen>
  );
}

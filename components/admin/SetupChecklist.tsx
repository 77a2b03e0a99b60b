import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useAccount } from '@/context/AccountContext';
import { countOrganisationRecords, type OrganisationCounts } from '@/db/admin/organisation-counts';
import type { Reader } from '@/db/database';
import { findLocalValue, saveLocalValue } from '@/db/local-values';
import { useAction } from '@/hooks/useAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePermission } from '@/hooks/useProfile';

const HIDDEN_KEY = 'setup-checklist-hidden';

function listSteps(counts: OrganisationCounts) {
  return [
    { name: 'import', icon: 'document-text-outline', href: '/import', isDone: counts.has_assets },
    {
      name: 'locations',
      icon: 'business-outline',
      href: '/manage/locations',
      isDone: counts.location_count > 0,
    },
    { name: 'invite', icon: 'people-outline', href: '/manage/invite', isDone: counts.account_count > 1 },
  ] as const;
}

async function findCountsUnlessHidden(reader: Reader): Promise<OrganisationCounts | null> {
  return (await findLocalValue(reader, 'preferences', HIDDEN_KEY)) ? null : countOrganisationRecords(reader);
}

/** Shown to a supervisor until every step is done or they hide it. */
export function SetupChecklist(): ReactElement | null {
  const { t } = useTranslation('admin');
  const { database } = useAccount();
  const canManage = usePermission('manageOrganisation');
  const counts = useDatabaseQuery(['setupCounts'], findCountsUnlessHidden, { isEnabled: canManage }).data;
  const hide = useAction(() =>
    database.write((transaction) => saveLocalValue(transaction, 'preferences', HIDDEN_KEY, true)),
  );

  const steps = canManage && counts ? listSteps(counts) : [];
  const doneCount = steps.filter(({ isDone }) => isDone).length;
  if (doneCount === steps.length) return null;
  const progress = t('setup.progress', { doneCount, stepCount: steps.length });

  return (
    <View style={styles.checklist}>
      <SectionHeader
        title={t('setup.title')}
        action={{
          label: t('setup.hide'),
          accessibilityLabel: t('setup.hideLabel'),
          onPress: () => void hide.run(),
        }}
      />
      <ListGroup>
        <View style={styles.progress}>
          <Text variant="label" tone="secondary">
            {progress}
          </Text>
          <ProgressBar ratio={doneCount / steps.length} label={progress} />
        </View>
        {steps.map(({ name, icon, href, isDone }) => (
          <ListRow
            key={name}
            title={t(`setup.${name}`)}
            subtitle={t(isDone ? 'setup.done' : `setup.${name}Hint`)}
            subtitleTone={isDone ? 'success' : 'secondary'}
            leading={<IconTile icon={isDone ? 'checkmark' : icon} tone={isDone ? 'success' : 'brand'} />}
            hasChevron
            onPress={() => router.push(href)}
          />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  checklist: { gap: SPACING.md, paddingBottom: SPACING.sm },
  progress: { gap: SPACING.sm, padding: 14 },
});

import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LocationPickerSheet } from '@/components/pickers/LocationPickerSheet';
import { TakeHeading } from '@/components/stock/TakeHeading';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { ScreenList } from '@/components/ui/ScreenList';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Segmented } from '@/components/ui/Segmented';
import { StackScreen } from '@/components/ui/StackScreen';
import { SPACING } from '@/constants/layout';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { createRowReader } from '@/db/rows';
import { findActiveTakes } from '@/domain/stock/stock-handlers';
import { useTakes } from '@/hooks/stock/useTakes';
import { useAction } from '@/hooks/useAction';
import { usePermission } from '@/hooks/useProfile';
import { useToast } from '@/hooks/useToast';

const LIST_NAMES = ['active', 'ended'] as const;

export function StockTakesScreen(): ReactElement {
  const { t } = useTranslation(['stock', 'errors']);
  const account = useAccount();
  const { createUuid } = useServices();
  const { showInfo } = useToast();
  const canManage = usePermission('manageStock');
  const [listName, setListName] = useState<(typeof LIST_NAMES)[number]>('active');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const query = useTakes(listName === 'active');

  /** Opens the store's current take when it has one. */
  const takeStart = useAction(async (location_id: string) => {
    const [activeTake] = await account.database.read((reader) =>
      findActiveTakes(createRowReader(reader), location_id),
    );
    const takeId = activeTake?.id ?? createUuid();
    if (activeTake) {
      showInfo(t('errors:take_already_open'));
    } else {
      await account.queueChanges({
        changes: [{ type: 'stock_takes.insert', record_id: takeId, payload: { location_id } }],
      });
    }
    router.push(`/take/${takeId}`);
  });

  return (
    <StackScreen
      title={t('takes.title')}
      toolbar={
        <Segmented
          label={t('takes.title')}
          options={LIST_NAMES.map((value) => ({ value, label: t(`takes.${value}.label`) }))}
          value={listName}
          onChange={setListName}
        />
      }
      footer={
        canManage && (
          <Button
            icon="add"
            label={t('takes.start')}
            isLoading={takeStart.isPending}
            onPress={() => setIsPickerOpen(true)}
          />
        )
      }
    >
      <QueryState query={query}>
        {(takes) =>
          takes.length === 0 ? (
            <ScreenScrollView>
              <EmptyState
                icon="clipboard-outline"
                sideIcons={['cube-outline', 'barcode-outline']}
                title={t(`takes.${listName}.emptyTitle`)}
                message={t(`takes.${listName}.emptyMessage`)}
              />
            </ScreenScrollView>
          ) : (
            <ScreenList
              data={takes}
              keyExtractor={(take) => take.id}
              renderItem={({ item: take }) => (
                <Card style={styles.card} onPress={() => router.push(`/take/${take.id}`)}>
                  <TakeHeading take={take} />
                </Card>
              )}
              onEndReached={() => void query.fetchNextPage({ cancelRefetch: false })}
            />
          )
        }
      </QueryState>
      <LocationPickerSheet
        isOpen={isPickerOpen}
        title={t('takes.chooseStore')}
        isStoresOnly
        onSelect={takeStart.run}
        onClose={() => setIsPickerOpen(false)}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md },
});

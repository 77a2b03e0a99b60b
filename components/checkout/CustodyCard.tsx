import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import { hasOpenCheckOut } from '@/domain/checkout/apply-movement';
import type { Asset } from '@/domain/rows';
import { useDueStatus } from '@/hooks/checkout/useDueStatus';
import { useRow } from '@/hooks/useRow';

type CustodyCardProps = { readonly asset: Asset; readonly onExtend: () => void };

/** At the default text size. With less room the button moves below the holder. */
const MIN_HOLDER_WIDTH = 190;

/** Who has the asset and until when. Renders nothing unless it is checked out. */
export function CustodyCard({ asset, onExtend }: CustodyCardProps): ReactElement | null {
  const { t } = useTranslation('checkout');
  const holder = useRow('user_profiles', asset.holder_user_id).data;
  const location = useRow('locations', asset.location_id).data;
  const dueStatus = useDueStatus(asset.due_at);
  const { fontScale } = useWindowDimensions();
  if (!hasOpenCheckOut(asset)) return null;

  const isWithPerson = asset.holder_user_id !== null;
  const name = (isWithPerson ? holder?.display_name : location?.name) ?? '…';
  const holderPath = isWithPerson ? `/person/${asset.holder_user_id}` : `/location/${asset.location_id}`;

  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => router.push(holderPath)}
        style={[styles.holder, { flexBasis: MIN_HOLDER_WIDTH * fontScale }]}
      >
        {isWithPerson ? <Avatar name={name} size={44} /> : <IconTile icon="location-outline" tone="info" />}
        <View style={styles.text}>
          <Text variant="headline">
            {t(isWithPerson ? 'custody.withPerson' : 'custody.atLocation', { name })}
          </Text>
          <Text variant="caption" tone={dueStatus.tone === 'neutral' ? 'secondary' : dueStatus.tone}>
            {dueStatus.label}
          </Text>
          {holder?.active === false && <Pill label={t('person.deactivated')} />}
        </View>
      </Touchable>
      {asset.deleted_at === null && (
        <Button
          variant="secondary"
          size="small"
          label={t(asset.due_at === null ? 'extend.set' : 'extend.action')}
          onPress={onExtend}
          style={styles.button}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  // The holder takes the free width of a shared line. On a line of its own, the button fills it.
  holder: { flexGrow: 100, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  button: { flexGrow: 1 },
  text: { flex: 1, gap: 1 },
});

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text, type TextTone } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES, SPACING } from '@/constants/layout';
import type { AssetSummary } from '@/db/assets/asset-summaries';
import { isAssetEditable } from '@/domain/assets/is-asset-editable';
import type { Condition } from '@/domain/rows';
import { useFormat } from '@/hooks/useFormat';
import { useTheme } from '@/hooks/useTheme';

type AssetFactsProps = { readonly asset: AssetSummary; readonly onVerify: () => void };

type Fact = { label: string; value: string; tone?: TextTone; onPress?: () => void };

const CONDITION_TONES: Partial<Record<Condition, TextTone>> = { poor: 'warning', broken: 'danger' };

/** Condition, location and last verification. Each leads to where it is changed or explored. */
export function AssetFacts({ asset, onVerify }: AssetFactsProps): ReactElement {
  const { t } = useTranslation(['assets', 'common']);
  const { formatDate } = useFormat();
  const { colors } = useTheme();
  const isEditable = isAssetEditable(asset);
  const facts: Fact[] = [
    {
      label: t('fields.condition'),
      value: t(`common:conditions.${asset.condition}`),
      tone: CONDITION_TONES[asset.condition],
      onPress: isEditable ? () => router.push(`/asset/${asset.id}/edit`) : undefined,
    },
    {
      label: t('fields.location_id'),
      value: asset.location_name ?? t('common:values.notSet'),
      onPress: () => router.push(`/location/${asset.location_id}`),
    },
    {
      label: t('detail.lastVerified'),
      value: asset.last_verified_at === null ? t('detail.never') : formatDate(asset.last_verified_at),
      onPress: isEditable ? onVerify : undefined,
    },
  ];

  return (
    <Card style={styles.card}>
      <View style={styles.facts}>
        {facts.map(({ label, value, tone, onPress }) => (
          <Touchable
            key={label}
            role={onPress ? 'button' : 'group'}
            aria-label={t('common:form.labelWithValue', { label, value })}
            onPress={onPress}
            style={[styles.fact, { borderColor: colors.border }]}
          >
            <Text variant="caption" tone="secondary">
              {label}
            </Text>
            <Text variant="bodyStrong" tone={tone} numberOfLines={3}>
              {value}
            </Text>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.md },
  facts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm, overflow: 'hidden' },
  fact: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    // The first fact of each line has its separator clipped.
    borderLeftWidth: 1,
    marginLeft: -1,
  },
});

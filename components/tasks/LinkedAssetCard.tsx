import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AssetRow } from '@/components/assets/AssetRow';
import { ScanSheet } from '@/components/scan/ScanSheet';
import { Banner } from '@/components/ui/Banner';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES, SPACING } from '@/constants/layout';
import { useAccount } from '@/context/AccountContext';
import { findAssetSummary } from '@/db/assets/asset-summaries';
import { lookUpCode } from '@/db/scan/look-up-code';
import type { ScanFeedback } from '@/hooks/scan/useScanner';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

type LinkedAssetCardProps = { readonly assetId: string; readonly isScanOffered: boolean };

/** A task's asset. Scanning a label tells the user whether they are standing at the right one. */
export function LinkedAssetCard({ assetId, isScanOffered }: LinkedAssetCardProps): ReactElement | null {
  const { t } = useTranslation('tasks');
  const { database } = useAccount();
  const { data: asset } = useDatabaseQuery(['assetSummary', assetId], (reader) =>
    findAssetSummary(reader, assetId),
  );
  const [isScanning, setIsScanning] = useState(false);
  const [isConfirmed, setIsConfirmed] = useState(false);

  if (asset === undefined) return null;
  if (asset === null) return <Banner tone="neutral" message={t('asset.notArrived')} />;

  const checkCode = async (code: string): Promise<ScanFeedback> => {
    const { matches } = await database.read((reader) => lookUpCode(reader, code, ['asset']));
    const isLinkedAsset = matches.some(({ row }) => row.id === asset.id);
    setIsConfirmed(isLinkedAsset);
    if (isLinkedAsset) return { outcome: 'found', message: t('asset.confirmed') };
    return { outcome: 'unknown', message: t('asset.mismatch', { scanned: code, expected: asset.code }) };
  };
  const tone = isConfirmed ? 'success' : 'brand';

  return (
    <>
      <ListGroup>
        <AssetRow asset={asset} onPress={() => router.push(`/asset/${asset.id}`)} />
        {isScanOffered && (
          <Touchable onPress={() => setIsScanning(true)} style={styles.scanButton}>
            <Icon name={isConfirmed ? 'checkmark-circle' : 'scan-outline'} size={17} tone={tone} />
            <Text variant="labelStrong" tone={tone} style={styles.scanLabel}>
              {t(isConfirmed ? 'asset.confirmed' : 'asset.scanToConfirm')}
            </Text>
          </Touchable>
        )}
      </ListGroup>
      <ScanSheet
        isOpen={isScanning}
        title={t('asset.scanTitle', { code: asset.code })}
        onScan={checkCode}
        onClose={() => setIsScanning(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  scanButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  scanLabel: { flexShrink: 1 },
});

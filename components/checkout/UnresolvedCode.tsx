import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AssetRow } from '@/components/assets/AssetRow';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { listAssetSummaries, type AssetSummary } from '@/db/assets/asset-summaries';
import { lookUpCode } from '@/db/scan/look-up-code';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

type UnresolvedCodeProps = {
  readonly code: string;
  readonly onSelect: (asset: AssetSummary) => void;
  readonly onDismiss: () => void;
};

/** The assets that a scanned code may stand for. One that the user registers from here appears among them. */
export function UnresolvedCode({ code, onSelect, onDismiss }: UnresolvedCodeProps): ReactElement | null {
  const { t } = useTranslation('scan');
  const lookup = useDatabaseQuery(['unresolvedCode', code], async (reader) => {
    const { matches, nearMatches } = await lookUpCode(reader, code, ['asset']);
    const ids = [...matches, ...nearMatches].map(({ row }) => row.id);
    return { isUnknown: matches.length === 0, assets: await listAssetSummaries(reader, ids) };
  }).data;
  if (lookup === undefined) return null;
  const { isUnknown, assets } = lookup;

  return (
    <ListGroup>
      <ListRow
        title={t(isUnknown ? 'result.unknown' : 'result.chooseMatch')}
        code={code}
        subtitle={isUnknown && assets.length > 0 ? t('result.nearMatches') : null}
        leading={<IconTile icon="help" tone="warning" />}
        action={<IconButton variant="plain" icon="close" label={t('result.dismiss')} onPress={onDismiss} />}
      />
      {assets.map((asset) => (
        <AssetRow
          key={asset.id}
          asset={asset}
          thumbnailSize="medium"
          trailing={<Icon name="add-circle" size={24} tone="brand" />}
          onPress={() => onSelect(asset)}
        />
      ))}
      {isUnknown && (
        <ListRow
          title={t('result.register')}
          titleTone="brand"
          leading={<IconTile icon="add" />}
          onPress={() => router.push({ pathname: '/asset/new', params: { code, returnOnSave: '1' } })}
        />
      )}
    </ListGroup>
  );
}

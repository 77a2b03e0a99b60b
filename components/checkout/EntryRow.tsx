import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AssetRow } from '@/components/assets/AssetRow';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { getEntryCondition, needsRepair } from '@/domain/checkout/draft-entries';
import { includeItem, removeItem } from '@/domain/checkout/movement-draft';
import { useIsCompact } from '@/hooks/useIsCompact';
import type { AssetEntry, MovementEditor } from '@/hooks/useMovementEditor';
import { useProblemMessage } from '@/hooks/useProblemMessage';

type EntryRowProps = {
  readonly entry: AssetEntry;
  readonly editor: MovementEditor;
  readonly isRemovable: boolean;
  /** Makes an eligible row show its condition and open the condition picker. */
  readonly onConditionPress?: () => void;
};

/** One asset of a draft. An ineligible one says why and offers its fix. */
export function EntryRow({ entry, editor, isRemovable, onConditionPress }: EntryRowProps): ReactElement {
  const { t } = useTranslation(['checkout', 'common']);
  const getProblemMessage = useProblemMessage();
  const isCompact = useIsCompact();
  const { item, asset, problem } = entry;

  function removeEntry(): void {
    editor.updateDraft((draft) => removeItem(draft, asset.id));
  }

  function acceptEntry(): void {
    editor.updateDraft((draft) => includeItem(draft, item, asset));
  }

  function moveInstead(): void {
    if (isRemovable) removeEntry();
    router.push(`/move?assetId=${asset.id}`);
  }

  function renderFix(label: string, onPress: () => void): ReactElement {
    return (
      <Button
        variant="secondary"
        size="small"
        label={label}
        accessibilityLabel={`${label} ${asset.code}`}
        onPress={onPress}
      />
    );
  }

  function renderAction(): ReactElement | false {
    if (problem === 'already_checked_out') return renderFix(t('titles.transfer'), acceptEntry);
    if (problem === 'custody_conflict') return renderFix(t('batch.include'), acceptEntry);
    if (problem === 'not_checked_out') return renderFix(t('titles.move'), moveInstead);
    return (
      isRemovable && (
        <IconButton
          variant="plain"
          icon="close-circle"
          label={t('batch.remove', { code: asset.code })}
          onPress={removeEntry}
        />
      )
    );
  }

  if (problem !== null) {
    return (
      <AssetRow
        asset={asset}
        subtitle={null}
        leading={<IconTile icon="warning-outline" tone="warning" />}
        badge={null}
        action={!isCompact && renderAction()}
      >
        <Text variant="label" tone="warning">
          {getProblemMessage(problem, asset)}
        </Text>
        {isCompact && renderAction()}
      </AssetRow>
    );
  }

  const origin = asset.holder_name ?? asset.location_name;
  const condition = t(`common:conditions.${getEntryCondition(entry)}`);
  return (
    <AssetRow
      asset={asset}
      thumbnailSize="medium"
      subtitle={item.is_transfer ? t('batch.transferFrom', { name: origin }) : origin}
      badge={
        onConditionPress && (
          <Pill label={condition} icon="chevron-down" tone={needsRepair(entry) ? 'danger' : 'neutral'} />
        )
      }
      action={renderAction()}
      accessibilityLabel={t('checkIn.changeCondition', {
        description: asset.description,
        code: asset.code,
        condition,
      })}
      onPress={onConditionPress}
    >
      {asset.status === 'missing' && <Pill tone="success" label={t('batch.found')} />}
    </AssetRow>
  );
}

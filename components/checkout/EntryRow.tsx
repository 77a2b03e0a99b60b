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
import { useDueStatus } from '@/hooks/checkout/useDueStatus';
import type { AssetEntry, MovementEditor } from '@/hooks/checkout/useMovementEditor';
import { useProblemMessage } from '@/hooks/checkout/useProblemMessage';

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
  const { item, asset, problem } = entry;
  const dueStatus = useDueStatus(asset.due_at);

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

  function getFix(): { label: string; onPress: () => void } | null {
    if (problem === 'already_checked_out') return { label: t('titles.transfer'), onPress: acceptEntry };
    if (problem === 'custody_conflict') return { label: t('batch.include'), onPress: acceptEntry };
    if (problem === 'not_checked_out') return { label: t('titles.move'), onPress: moveInstead };
    return null;
  }

  const removeButton = isRemovable && (
    <IconButton
      variant="plain"
      icon="close-circle"
      label={t('batch.remove', { code: asset.code })}
      onPress={removeEntry}
    />
  );

  if (problem !== null) {
    const fix = getFix();
    return (
      <AssetRow
        asset={asset}
        subtitle={null}
        leading={<IconTile icon="warning-outline" tone="warning" />}
        badge={null}
        action={fix === null && removeButton}
        button={
          fix && (
            <Button
              {...fix}
              variant="secondary"
              size="small"
              accessibilityLabel={`${fix.label} ${asset.code}`}
            />
          )
        }
      >
        <Text variant="label" tone="warning">
          {getProblemMessage(problem, asset)}
        </Text>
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
      action={removeButton}
      accessibilityLabel={t('checkIn.changeCondition', {
        description: asset.description,
        code: asset.code,
        condition,
      })}
      onPress={onConditionPress}
    >
      {dueStatus.tone === 'danger' && (
        <Text variant="label" tone="danger">
          {dueStatus.label}
        </Text>
      )}
      {asset.status === 'missing' && <Pill tone="success" label={t('batch.found')} />}
    </AssetRow>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryRow } from '@/components/checkout/EntryRow';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import type { AssetEntry, MovementEditor } from '@/hooks/checkout/useMovementEditor';

type EntryListProps = {
  readonly editor: MovementEditor;
  readonly isRemovable: boolean;
  readonly onConditionPress?: (entry: AssetEntry) => void;
};

/** Limits what each scan renders again. */
const ROWS_PER_PAGE = 10;

/** The latest entries of a draft, and every ineligible one however old. */
export function EntryList({ editor, isRemovable, onConditionPress }: EntryListProps): ReactElement {
  const { t } = useTranslation('checkout');
  const [rowLimit, setRowLimit] = useState(ROWS_PER_PAGE);
  const shownEntries = editor.entries.filter(({ problem }, index) => index < rowLimit || problem !== null);
  const hiddenCount = editor.entries.length - shownEntries.length;

  return (
    <>
      <ListGroup>
        {shownEntries.map((entry) => (
          <EntryRow
            key={entry.asset.id}
            entry={entry}
            editor={editor}
            isRemovable={isRemovable}
            onConditionPress={onConditionPress && (() => onConditionPress(entry))}
          />
        ))}
      </ListGroup>
      {hiddenCount > 0 && (
        <Button
          variant="text"
          size="medium"
          label={t('batch.showMore', { count: hiddenCount })}
          onPress={() => setRowLimit(rowLimit * 5)}
        />
      )}
    </>
  );
}

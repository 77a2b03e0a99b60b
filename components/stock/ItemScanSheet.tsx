import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScanSheet } from '@/components/scan/ScanSheet';
import { Button } from '@/components/ui/Button';
import { useAccount } from '@/context/AccountContext';
import { lookUpCode } from '@/db/scan/look-up-code';
import type { StockItem } from '@/domain/rows';
import { isCodeTooLong, parseLocationLabel } from '@/domain/scan/match-code';
import type { ScanFeedback } from '@/hooks/scan/useScanner';
import { useAction } from '@/hooks/useAction';
import { usePermission } from '@/hooks/useProfile';

type ItemScanSheetProps = {
  readonly isOpen: boolean;
  readonly onSelect: (itemId: string) => void;
  readonly onClose: () => void;
  readonly onClosed?: () => void;
};

/**
 * Scans until a plain or GS1 code identifies exactly one stock item. An unknown code can be added as an item, which is
 * selected when its form returns to this screen.
 */
export function ItemScanSheet({ isOpen, onSelect, onClose, onClosed }: ItemScanSheetProps): ReactElement {
  const { t } = useTranslation('stock');
  const { database } = useAccount();
  const canManage = usePermission('manageStock');
  const isFocused = useIsFocused();
  const [addableCode, setAddableCode] = useState<string | null>(null);
  const itemFormCodeRef = useRef<string | null>(null);

  async function findItems(code: string): Promise<StockItem[]> {
    const { matches } = await database.read((reader) => lookUpCode(reader, code, ['stock_item']));
    return matches.map(({ row }) => row);
  }

  async function handleScan(code: string): Promise<ScanFeedback> {
    const [item, otherItem] = await findItems(code);
    const isAddable = item === undefined && parseLocationLabel(code) === null && !isCodeTooLong(code);
    setAddableCode(isAddable ? code : null);
    if (item === undefined) return { outcome: 'unknown', message: t('scan.unknown', { code }) };
    if (otherItem !== undefined) return { outcome: 'unknown', message: t('scan.ambiguous', { code }) };
    onSelect(item.id);
    return { outcome: 'found', message: item.name };
  }

  function openItemForm(code: string): void {
    itemFormCodeRef.current = code;
    onClose();
    router.push({ pathname: '/stock-item/new', params: { code } });
  }

  const addedItemSelection = useAction(async (code: string) => {
    const [item] = await findItems(code);
    if (item !== undefined) onSelect(item.id);
  });
  const handleFocus = useEffectEvent(() => {
    if (itemFormCodeRef.current !== null) void addedItemSelection.run(itemFormCodeRef.current);
    itemFormCodeRef.current = null;
  });
  useEffect(() => {
    if (isFocused) handleFocus();
  }, [isFocused]);

  return (
    <ScanSheet
      isOpen={isOpen}
      title={t('scan.title')}
      footer={
        canManage &&
        addableCode !== null && (
          <Button
            icon="add"
            label={t('scan.add', { code: addableCode })}
            onPress={() => openItemForm(addableCode)}
          />
        )
      }
      onScan={handleScan}
      onClose={onClose}
      onClosed={() => {
        setAddableCode(null);
        onClosed?.();
      }}
    />
  );
}

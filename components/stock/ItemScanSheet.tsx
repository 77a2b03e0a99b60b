import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScanSheet } from '@/components/scan/ScanSheet';
import { useAccount } from '@/context/AccountContext';
import { lookUpCode } from '@/db/scan/look-up-code';
import type { ScanFeedback } from '@/hooks/scan/useScanner';

type ItemScanSheetProps = {
  readonly isOpen: boolean;
  readonly onSelect: (itemId: string) => void;
  readonly onClose: () => void;
};

/** Scans until a plain or GS1 code identifies exactly one stock item. */
export function ItemScanSheet({ isOpen, onSelect, onClose }: ItemScanSheetProps): ReactElement {
  const { t } = useTranslation('stock');
  const { database } = useAccount();

  async function handleScan(code: string): Promise<ScanFeedback> {
    const { matches } = await database.read((reader) => lookUpCode(reader, code, ['stock_item']));
    const [match] = matches;
    if (match === undefined) return { outcome: 'unknown', message: t('scan.unknown', { code }) };
    if (matches.length > 1) return { outcome: 'unknown', message: t('scan.ambiguous', { code }) };
    onSelect(match.row.id);
    return { outcome: 'found', message: match.row.name };
  }

  return <ScanSheet isOpen={isOpen} title={t('scan.title')} onScan={handleScan} onClose={onClose} />;
}

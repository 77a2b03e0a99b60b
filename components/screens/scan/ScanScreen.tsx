import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkCodeSheet } from '@/components/scan/LinkCodeSheet';
import { LookupResult } from '@/components/scan/LookupResult';
import { Scanner } from '@/components/scan/Scanner';
import { useAccount } from '@/context/AccountContext';
import { lookUpCode, type CodeLookup, type CodeMatch, type MatchKind } from '@/db/scan/look-up-code';
import type { ScanFeedback } from '@/hooks/scan/useScanner';

const ROUTE_PREFIXES: Record<MatchKind, string> = {
  asset: '/asset',
  stock_item: '/stock-item',
  location: '/location',
};

/** Opens whatever a code stands for. The record replaces this screen, or going back would scan the label again. */
export function ScanScreen(): ReactElement {
  const { t } = useTranslation('scan');
  const { database } = useAccount();
  const [lookup, setLookup] = useState<CodeLookup | null>(null);
  const [linkedCode, setLinkedCode] = useState<string | null>(null);

  function openMatch({ kind, row }: CodeMatch): void {
    router.replace(`${ROUTE_PREFIXES[kind]}/${row.id}`);
  }

  async function scanCode(code: string): Promise<ScanFeedback> {
    const result = await database.read((reader) => lookUpCode(reader, code));
    const [match] = result.matches;
    if (match !== undefined && result.matches.length === 1) {
      openMatch(match);
      const name = match.kind === 'asset' ? match.row.description : match.row.name;
      return { outcome: 'found', message: t('result.opening', { name }) };
    }
    setLookup(result);
    return match === undefined
      ? { outcome: 'unknown', message: t('result.unknownCode', { code }) }
      : { outcome: 'flagged', message: t('result.matchCount', { count: result.matches.length }) };
  }

  return (
    <>
      <Scanner title={t('title')} onScan={scanCode}>
        {lookup && (
          <LookupResult
            lookup={lookup}
            onSelect={openMatch}
            onRegister={() => router.replace({ pathname: '/asset/new', params: { code: lookup.code } })}
            onLink={() => setLinkedCode(lookup.code)}
            onDismiss={() => setLookup(null)}
          />
        )}
      </Scanner>
      <LinkCodeSheet
        code={linkedCode}
        onLinked={(row) => openMatch({ kind: 'asset', row })}
        onClose={() => setLinkedCode(null)}
      />
    </>
  );
}

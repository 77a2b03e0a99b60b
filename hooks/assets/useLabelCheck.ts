import { useTranslation } from 'react-i18next';

import { useAccount } from '@/context/AccountContext';
import type { Reader } from '@/db/database';
import { LIMITS } from '@/domain/limits';
import type { Asset } from '@/domain/rows';
import { isCodeTooLong, parseLocationLabel } from '@/domain/scan/match-code';
import type { ScanFeedback } from '@/hooks/scan/useScanner';
import { useFailureMessage } from '@/hooks/useFailureMessage';

type OwnerQuery = (reader: Reader, code: string, assetId: string) => Promise<Asset | null>;

/** Returns a function that gives the reason why a scanned code cannot identify `assetId`, or null when it can. */
export function useLabelCheck(
  assetId: string,
  findOwner: OwnerQuery,
): (code: string) => Promise<ScanFeedback | null> {
  const { t } = useTranslation(['assets', 'scan']);
  const { database } = useAccount();
  const getFailureMessage = useFailureMessage();

  return async (code) => {
    if (parseLocationLabel(code) !== null) return { outcome: 'unknown', message: t('form.roomLabel') };
    if (isCodeTooLong(code)) {
      return { outcome: 'unknown', message: t('scan:result.tooLong', { limit: LIMITS.codeLength }) };
    }
    const owner = await database.read((reader) => findOwner(reader, code, assetId));
    if (owner === null) return null;
    const message = getFailureMessage({ error_code: 'duplicate_code', existing_asset: owner });
    return { outcome: 'repeated', message };
  };
}

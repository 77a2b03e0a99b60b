import type { Reader } from '@/db/database';
import { findRows } from '@/db/rows';
import { lookUpCode } from '@/db/scan/look-up-code';
import { getCodeKey } from '@/domain/assets/normalise-code';
import type { Asset } from '@/domain/rows';

/** The asset other than `assetId` that has `code`. A deleted asset has released its code. */
export async function findCodeOwner(reader: Reader, code: string, assetId: string): Promise<Asset | null> {
  const assets = await findRows(reader, 'assets', { code_key: getCodeKey(code), deleted_at: null });
  return assets.find(({ id }) => id !== assetId) ?? null;
}

/** An asset other than `assetId` that scanning `label` opens, also by an alternate code, a GTIN or a URL. */
export async function findLabelOwner(reader: Reader, label: string, assetId: string): Promise<Asset | null> {
  const { matches } = await lookUpCode(reader, label, ['asset']);
  return matches.find(({ row }) => row.id !== assetId)?.row ?? null;
}

/** An asset other than `assetId` that has `serialNumber`. */
export async function findSerialNumberOwner(
  reader: Reader,
  serialNumber: string,
  assetId: string,
): Promise<Asset | null> {
  const key = getCodeKey(serialNumber);
  if (key === '') return null;
  const { matches } = await lookUpCode(reader, serialNumber, ['asset']);
  return (
    matches.find(({ row }) => row.id !== assetId && getCodeKey(row.serial_number ?? '') === key)?.row ?? null
  );
}

import { diffAssets, editAsset } from '@/domain/assets/edit-asset';
import type { Asset } from '@/domain/rows';
import codeCases from '@/server/api/cases/codes.json';
import customCases from '@/server/api/cases/custom-values.json';
import movementCases from '@/server/api/cases/movements.json';

const asset = movementCases.base_asset as Asset;
const EDITED_AT = '2026-04-01T09:00:00.000Z';

it.each(codeCases.alternate_keys)(
  'alternate keys: $name',
  ({ serial_number, alternate_codes, expected_keys }) => {
    expect(editAsset(asset, { serial_number, alternate_codes }, EDITED_AT).alternate_keys).toEqual(
      expected_keys,
    );
  },
);

it.each(customCases.merge)('custom values: $name', ({ current, patch, expected }) => {
  expect(editAsset({ ...asset, custom: current }, { custom: patch }, EDITED_AT).custom).toEqual(expected);
});

it('finds no difference after an edit that repeats the current values', () => {
  expect(diffAssets(asset, editAsset(asset, { code: ` ${asset.code} ` }, EDITED_AT))).toBeNull();
});

import type { Asset, Movement, Schemas } from '@/domain/rows';
import fixture from '@/server/api/cases/movements.json';
import { applyToRows } from '@/tests/support/memory-rows';

type MovementCase = {
  name: string;
  asset: Partial<Asset>;
  payload: Omit<Schemas['MovementInsert'], 'asset_id'>;
  expected_asset?: Partial<Asset>;
  expected_movement?: Partial<Movement>;
  expected_error_code?: string;
};

const { stamp } = fixture;
const baseAsset = fixture.base_asset as Asset;
const cases = fixture.cases as MovementCase[];

function applyCase({ asset, payload }: MovementCase): ReturnType<typeof applyToRows> {
  return applyToRows(
    {
      assets: [{ ...baseAsset, ...asset }],
      locations: payload.to_location_id ? [{ id: payload.to_location_id }] : [],
      user_profiles: payload.to_user_id ? [{ id: payload.to_user_id }] : [],
    },
    {
      id: stamp.id,
      type: 'movements.insert',
      record_id: stamp.id,
      occurred_at: stamp.at,
      base_version: null,
      base_values: null,
      payload: { ...payload, asset_id: baseAsset.id },
    },
    { id: stamp.by_user_id, org_id: stamp.by_user_id, role: 'supervisor' },
  );
}

it.each(cases.filter((item) => !item.expected_error_code))('$name', async (item) => {
  const rows = await applyCase(item);

  expect(await rows.findRow('assets', baseAsset.id)).toMatchObject(item.expected_asset ?? {});
  expect(await rows.findRow('movements', stamp.id)).toMatchObject(item.expected_movement ?? {});
});

it.each(cases.filter((item) => item.expected_error_code))('$name', async (item) => {
  await expect(applyCase(item)).rejects.toMatchObject({ errorCode: item.expected_error_code });
});

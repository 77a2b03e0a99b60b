import { buildScanChange, buildUndoChange } from '@/domain/verification/build-scan-change';
import { setUpRunScenario } from '@/tests/integration/support/run-scenario';
import { buildAssetUpdate, buildMovementInsert } from '@/tests/support/build-changes';
import { buildRunStatusUpdate } from '@/tests/support/build-run-changes';

const scenario = setUpRunScenario();

it('restores the asset and the item, and removes the movements', async () => {
  const { officer, colleague, laptopId } = scenario;
  const runId = await scenario.createRun(scenario.id);
  const { condition, condition_at, last_verified_at } = await officer.getAsset(laptopId);
  const pendingItem = await officer.getItem(runId, laptopId);
  await officer.queueEarlier(
    10,
    buildScanChange(runId, laptopId),
    buildScanChange(runId, laptopId, { condition: 'poor' }),
  );
  await scenario.syncAll(officer);

  await officer.device.queueChanges(buildUndoChange(runId, laptopId));
  await officer.syncUnchanged();
  await colleague.device.sync();

  expect(await colleague.getAsset(laptopId)).toMatchObject({ condition, condition_at, last_verified_at });
  expect(await colleague.getItem(runId, laptopId)).toEqual(pendingItem);
  expect(await colleague.device.findRows('movements', { run_id: runId })).toEqual([]);
});

it('removes an unexpected item from every device', async () => {
  const { officer, colleague, laptopId, room2Id } = scenario;
  const runId = await scenario.createRun(room2Id);
  await officer.device.queueChanges(buildScanChange(runId, laptopId));
  await scenario.syncAll(officer);

  await officer.device.queueChanges(buildUndoChange(runId, laptopId));
  await officer.syncUnchanged();
  await colleague.device.sync();

  expect(await colleague.device.findRows('verification_items', { run_id: runId })).toEqual([]);
});

it('keeps a condition that was recorded after the scan', async () => {
  const { officer, laptopId } = scenario;
  const runId = await scenario.createRun(scenario.id);

  await officer.queueEarlier(10, buildScanChange(runId, laptopId, { condition: 'poor' }));
  await officer.device.queueChanges(
    buildAssetUpdate(laptopId, { condition: 'broken' }),
    buildUndoChange(runId, laptopId),
  );
  await officer.syncUnchanged();

  expect(await officer.getAsset(laptopId)).toMatchObject({ condition: 'broken' });
});

it('keeps a colleague’s scan of the same asset', async () => {
  const { officer, colleague, laptopId } = scenario;
  const runId = await scenario.createRun(scenario.id);
  await colleague.queueEarlier(20, buildScanChange(runId, laptopId, { condition: 'fair' }));
  await officer.queueEarlier(10, buildScanChange(runId, laptopId, { condition: 'broken' }));
  await scenario.syncAll(colleague, officer);

  await officer.device.queueChanges(buildUndoChange(runId, laptopId));
  await officer.syncUnchanged();

  const item = await officer.getItem(runId, laptopId);
  expect(item).toMatchObject({ result: 'found', by_user_id: colleague.device.account.userId });
  expect(await officer.getAsset(laptopId)).toMatchObject({ condition: 'fair', last_verified_at: item.at });
});

it('makes an asset missing again that an earlier run had marked missing', async () => {
  const { officer, chairId } = scenario;
  await officer.device.queueChanges(buildRunStatusUpdate(await scenario.createRun(scenario.id), 'submitted'));
  await scenario.syncAll(officer);
  const runId = await scenario.createRun(scenario.id);

  await officer.device.queueChanges(buildScanChange(runId, chairId), buildUndoChange(runId, chairId));
  await officer.syncUnchanged();

  expect(await officer.getAsset(chairId)).toMatchObject({ status: 'missing' });
});

it('marks the asset missing when a supervisor undoes a scan of a submitted run', async () => {
  const { supervisor, officer, chairId } = scenario;
  const runId = await scenario.createRun(scenario.id);
  await officer.device.queueChanges(
    buildScanChange(runId, chairId),
    buildRunStatusUpdate(runId, 'submitted'),
  );
  await scenario.syncAll(officer);

  await supervisor.device.queueChanges(buildUndoChange(runId, chairId));
  await supervisor.syncUnchanged();

  expect(await supervisor.getItem(runId, chairId)).toMatchObject({ result: 'missing' });
  expect(await supervisor.getAsset(chairId)).toMatchObject({ status: 'missing' });
});

it('keeps a move that preceded the scan in its room', async () => {
  const { officer, laptopId, room1Id, room2Id } = scenario;
  const runId = await scenario.createRun(scenario.id);
  const move = buildMovementInsert(await officer.getAsset(laptopId), {
    kind: 'move',
    to_location_id: room2Id,
  });
  await officer.queueEarlier(30, buildScanChange(runId, laptopId, { found_location_id: room1Id }));
  await officer.queueEarlier(20, move);
  await officer.queueEarlier(10, buildScanChange(runId, laptopId, { found_location_id: room2Id }));

  await officer.device.queueChanges(buildUndoChange(runId, laptopId));
  await officer.syncUnchanged();

  expect(await officer.getAsset(laptopId)).toMatchObject({ location_id: room2Id });
});

describe('a scan in the wrong room that was followed by a move', () => {
  let runId: string;

  beforeEach(async () => {
    const { officer, laptopId, room2Id } = scenario;
    runId = await scenario.createRun(scenario.id);
    await officer.queueEarlier(10, buildScanChange(runId, laptopId, { found_location_id: room2Id }));
  });

  it('moves the asset back and removes the move from its history', async () => {
    const { officer, laptopId, room1Id, room2Id } = scenario;
    await officer.queueMovement(laptopId, { kind: 'move', to_location_id: room2Id });
    await scenario.syncAll(officer);

    await officer.device.queueChanges(buildUndoChange(runId, laptopId));
    await officer.syncUnchanged();

    expect(await officer.getAsset(laptopId)).toMatchObject({ location_id: room1Id });
    expect(await officer.device.findRows('movements', { asset_id: laptopId })).toMatchObject([
      { kind: 'register' },
    ]);
  });

  it('marks the asset missing on submission', async () => {
    const { officer, laptopId, room2Id } = scenario;
    await officer.queueMovement(laptopId, { kind: 'move', to_location_id: room2Id });

    await officer.device.queueChanges(
      buildUndoChange(runId, laptopId),
      buildRunStatusUpdate(runId, 'submitted'),
    );
    await officer.syncUnchanged();

    expect(await officer.getItem(runId, laptopId)).toMatchObject({ result: 'missing' });
  });

  it('keeps a move that a colleague made', async () => {
    const { officer, colleague, laptopId, room2Id } = scenario;
    await colleague.queueMovement(laptopId, { kind: 'move', to_location_id: room2Id });
    await scenario.syncAll(officer, colleague);

    await officer.device.queueChanges(buildUndoChange(runId, laptopId));
    await officer.syncUnchanged();

    expect(await officer.getAsset(laptopId)).toMatchObject({ location_id: room2Id });
  });

  it('keeps the move when a colleague has verified the asset since', async () => {
    const { officer, colleague, laptopId, room2Id } = scenario;
    const move = buildMovementInsert(await officer.getAsset(laptopId), {
      kind: 'move',
      to_location_id: room2Id,
    });
    await officer.queueEarlier(5, move);
    await colleague.queueMovement(laptopId, { kind: 'verify' });
    await scenario.syncAll(officer, colleague);

    await officer.device.queueChanges(buildUndoChange(runId, laptopId));
    await officer.syncUnchanged();

    expect(await officer.getAsset(laptopId)).toMatchObject({ location_id: room2Id });
  });

  it('keeps the move when the asset has moved again', async () => {
    const { officer, laptopId, room2Id } = scenario;
    await officer.queueMovement(laptopId, { kind: 'move', to_location_id: room2Id });
    await officer.queueMovement(laptopId, { kind: 'move', to_location_id: scenario.id });

    await officer.device.queueChanges(buildUndoChange(runId, laptopId));
    await officer.syncUnchanged();

    expect(await officer.device.findRows('movements', { asset_id: laptopId, kind: 'move' })).toHaveLength(2);
  });
});

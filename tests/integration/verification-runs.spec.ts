import { lookUpCode } from '@/db/scan/look-up-code';
import { buildScanChange } from '@/domain/verification/build-scan-change';
import { setUpRunScenario } from '@/tests/integration/support/run-scenario';
import { buildAssetUpdate, buildMovementInsert } from '@/tests/support/build-changes';
import { buildRunStatusUpdate } from '@/tests/support/build-run-changes';

const scenario = setUpRunScenario();

describe('submission', () => {
  it('marks the unscanned asset missing and the scanned one found', async () => {
    const { officer, laptopId, chairId, room1Id } = scenario;
    const runId = await scenario.createRun(scenario.id);

    await officer.device.queueChanges(
      buildScanChange(runId, laptopId, { found_location_id: room1Id, lat: 1.5, lng: 2.5, accuracy_m: 6 }),
      buildRunStatusUpdate(runId, 'submitted'),
    );
    await officer.syncUnchanged();

    expect(await officer.getItem(runId, laptopId)).toMatchObject({
      result: 'found',
      lat: 1.5,
      is_scanned: true,
    });
    expect(await officer.getItem(runId, chairId)).toMatchObject({ result: 'missing' });
    expect(await officer.getAsset(chairId)).toMatchObject({ status: 'missing' });
  });

  it('does not mark missing an asset that was scanned in the run of another room', async () => {
    const { officer, laptopId, room1Id, room2Id } = scenario;
    const room1RunId = await scenario.createRun(room1Id);
    const room2RunId = await scenario.createRun(room2Id);

    await officer.device.queueChanges(
      buildScanChange(room2RunId, laptopId, { found_location_id: room2Id }),
      buildRunStatusUpdate(room1RunId, 'submitted'),
    );
    await officer.syncUnchanged();

    expect(await officer.getItem(room2RunId, laptopId)).toMatchObject({ result: 'unexpected' });
    expect(await officer.getItem(room1RunId, laptopId)).toMatchObject({ result: 'accounted_elsewhere' });
    expect(await officer.getAsset(laptopId)).toMatchObject({ status: 'available' });
  });

  it('accounts for an asset that was checked out after the run was created', async () => {
    const { officer, laptopId } = scenario;
    const runId = await scenario.createRun(scenario.id);

    await officer.queueMovement(laptopId, { kind: 'check_out', to_user_id: officer.device.account.userId });
    await officer.device.queueChanges(buildRunStatusUpdate(runId, 'submitted'));
    await officer.syncUnchanged();

    expect(await officer.getItem(runId, laptopId)).toMatchObject({ result: 'accounted_elsewhere' });
    expect(await officer.getAsset(laptopId)).toMatchObject({ status: 'checked_out' });
  });

  it('accepts the submissions of two offline officers', async () => {
    const { officer, colleague, laptopId, chairId } = scenario;
    const runId = await scenario.createRun(scenario.id);

    await officer.device.queueChanges(
      buildScanChange(runId, laptopId),
      buildRunStatusUpdate(runId, 'submitted'),
    );
    await colleague.device.queueChanges(
      buildScanChange(runId, chairId),
      buildRunStatusUpdate(runId, 'submitted'),
    );
    await scenario.syncAll(officer, colleague);

    expect(
      await officer.device.findRows('verification_items', { run_id: runId, result: 'found' }),
    ).toHaveLength(2);
  });
});

describe('scans', () => {
  it('turns missing into found when they arrive after the submission', async () => {
    const { officer, colleague, chairId } = scenario;
    const runId = await scenario.createRun(scenario.id);

    await colleague.queueEarlier(10, buildScanChange(runId, chairId));
    await officer.device.queueChanges(buildRunStatusUpdate(runId, 'submitted'));
    await scenario.syncAll(officer, colleague);

    expect(await officer.getItem(runId, chairId)).toMatchObject({ result: 'found' });
    expect(await officer.getAsset(chairId)).toMatchObject({ status: 'available' });
  });

  it('updates only the asset when they arrive after the run is closed', async () => {
    const { supervisor, officer, chairId } = scenario;
    const runId = await scenario.createRun(scenario.id);

    await officer.queueEarlier(10, buildScanChange(runId, chairId), buildRunStatusUpdate(runId, 'submitted'));
    await supervisor.device.queueChanges(
      buildRunStatusUpdate(runId, 'submitted'),
      buildRunStatusUpdate(runId, 'closed'),
    );
    await scenario.syncAll(supervisor, officer);

    expect(await officer.getItem(runId, chairId)).toMatchObject({ result: 'missing' });
    expect(await officer.getAsset(chairId)).toMatchObject({ status: 'available' });
  });

  it('makes one item of two officers’ scans of one asset', async () => {
    const { officer, colleague, laptopId } = scenario;
    const runId = await scenario.createRun(scenario.id);

    await officer.queueEarlier(10, buildScanChange(runId, laptopId, { note: 'Scratched lid' }));
    await colleague.device.queueChanges(buildScanChange(runId, laptopId));
    await scenario.syncAll(colleague, officer);

    expect(await officer.device.findRows('verification_items', { asset_id: laptopId })).toMatchObject([
      { result: 'found', note: 'Scratched lid', by_user_id: colleague.device.account.userId },
    ]);
  });

  it('restores the check-out of a missing asset', async () => {
    const { supervisor, officer, laptopId } = scenario;
    const holderId = officer.device.account.userId;
    const checkOut = buildMovementInsert(await officer.getAsset(laptopId), {
      kind: 'check_out',
      to_user_id: holderId,
    });
    await supervisor.queueEarlier(120, checkOut);
    const runId = await scenario.createRun(scenario.id, { includes_checked_out: true });
    await officer.device.queueChanges(buildRunStatusUpdate(runId, 'submitted'));
    expect(await officer.getAsset(laptopId)).toMatchObject({ status: 'missing' });

    await officer.device.queueChanges(buildScanChange(runId, laptopId));
    await officer.syncUnchanged();

    expect(await officer.getAsset(laptopId)).toMatchObject({
      status: 'checked_out',
      holder_user_id: holderId,
    });
  });

  it('keeps the position of a scan that is amended elsewhere', async () => {
    const { officer, laptopId } = scenario;
    const runId = await scenario.createRun(scenario.id);

    await officer.device.queueChanges(
      buildScanChange(runId, laptopId, { lat: 1, lng: 1 }),
      buildScanChange(runId, laptopId, { is_scanned: false, note: 'No charger', lat: 2, lng: 2 }),
    );
    await officer.syncUnchanged();

    expect(await officer.getItem(runId, laptopId)).toMatchObject({
      is_scanned: true,
      note: 'No charger',
      lat: 1,
    });
  });

  it('finds an asset by its serial number', async () => {
    const { officer, laptopId, serialNumber } = scenario;
    const runId = await scenario.createRun(scenario.id);

    const { matches } = await officer.device.account.database.read((reader) =>
      lookUpCode(reader, serialNumber),
    );
    await officer.device.queueChanges(...matches.map(({ row }) => buildScanChange(runId, row.id)));
    await officer.syncUnchanged();

    expect(await officer.getItem(runId, laptopId)).toMatchObject({ result: 'found' });
  });

  it('records the room of a misplaced asset without moving it', async () => {
    const { officer, laptopId, room1Id, room2Id } = scenario;
    const runId = await scenario.createRun(scenario.id);

    await officer.device.queueChanges(buildScanChange(runId, laptopId, { found_location_id: room2Id }));
    await officer.syncUnchanged();

    expect(await officer.getItem(runId, laptopId)).toMatchObject({
      result: 'found',
      registered_location_id: room1Id,
      found_location_id: room2Id,
    });
    expect(await officer.getAsset(laptopId)).toMatchObject({ location_id: room1Id });
  });

  it.each([
    ['without a condition', undefined],
    ['with another condition', 'fair' as const],
  ])('keeps "broken" when an earlier offline scan %s syncs', async (_, condition) => {
    const { officer, colleague, laptopId } = scenario;
    const runId = await scenario.createRun(scenario.id);

    await officer.queueEarlier(10, buildScanChange(runId, laptopId, { condition }));
    await colleague.device.queueChanges(buildAssetUpdate(laptopId, { condition: 'broken' }));
    await scenario.syncAll(colleague, officer);

    expect(await officer.getAsset(laptopId)).toMatchObject({ condition: 'broken' });
    expect(await officer.getItem(runId, laptopId)).toMatchObject({ result: 'found', condition: 'broken' });
  });
});

describe('review', () => {
  it('makes missing items pending on reopening, and leaves their assets missing', async () => {
    const { supervisor, chairId } = scenario;
    const runId = await scenario.createRun(scenario.id);

    await supervisor.device.queueChanges(
      buildRunStatusUpdate(runId, 'submitted'),
      buildRunStatusUpdate(runId, 'open'),
    );
    await supervisor.syncUnchanged();

    expect(await supervisor.getItem(runId, chairId)).toMatchObject({ result: 'pending' });
    expect(await supervisor.getAsset(chairId)).toMatchObject({ status: 'missing' });
  });

  it('accounts on closing for a missing asset that has turned up since the submission', async () => {
    const { supervisor, chairId, room2Id } = scenario;
    const runId = await scenario.createRun(scenario.id);

    await supervisor.device.queueChanges(buildRunStatusUpdate(runId, 'submitted'));
    await supervisor.queueMovement(chairId, { kind: 'move', to_location_id: room2Id });
    await supervisor.device.queueChanges(buildRunStatusUpdate(runId, 'closed'));
    await supervisor.syncUnchanged();

    expect(await supervisor.getItem(runId, chairId)).toMatchObject({ result: 'accounted_elsewhere' });
  });

  it('marks nothing missing when an open run is closed', async () => {
    const { supervisor, chairId } = scenario;
    const runId = await scenario.createRun(scenario.id);

    await supervisor.device.queueChanges(buildRunStatusUpdate(runId, 'closed'));
    await supervisor.syncUnchanged();

    expect(await supervisor.getAsset(chairId)).toMatchObject({ status: 'available' });
  });
});

import { randomUUID } from 'node:crypto';

import type { Schemas, VerificationItem } from '@/domain/rows';
import type { ScanValues } from '@/domain/verification/build-scan-change';
import { getItemId } from '@/domain/verification/verification-item';

import type { ApiSession, NewChange } from './api-session';
import type { DemoData } from './demo-data';
import { getDemoDueTime, getDemoTime } from './demo-time';
import { DEMO_POSITION } from './seed-organisation';
import { uploadDemoPhoto } from './upload-demo-photo';

type DemoScan = ScanValues & { asset_id: string };

function buildScan({ asset_id, registered_location_id }: VerificationItem): DemoScan {
  return { asset_id, found_location_id: registered_location_id };
}

function pushScans(
  session: ApiSession,
  runId: string,
  dayOffset: number,
  scans: readonly DemoScan[],
): Promise<void> {
  return session.pushChanges(
    scans.map((scan, index): NewChange => ({
      table: 'verification_items',
      op: 'insert',
      record_id: getItemId(runId, scan.asset_id),
      occurred_at: getDemoTime(dayOffset, 10, index),
      payload: { run_id: runId, ...DEMO_POSITION, accuracy_m: 5 + (index % 7), ...scan },
    })),
  );
}

function pushStatus(
  session: ApiSession,
  runId: string,
  dayOffset: number,
  status: Schemas['RunStatus'],
): Promise<void> {
  const occurred_at = getDemoTime(dayOffset, 15);
  return session.pushChanges([
    { table: 'verification_runs', op: 'update', record_id: runId, occurred_at, payload: { status } },
  ]);
}

/** Creates one run that is closed, one that waits for review, and two that are open. */
export async function seedVerification({ api, assets, getAssetId, locationIds }: DemoData): Promise<void> {
  const { officer, controller, supervisor } = api;

  /** Resolves to the run's id and to a scan of each expected asset, in code order. */
  async function createRun(
    dayOffset: number,
    payload: Schemas['VerificationRunInsert'],
  ): Promise<[string, DemoScan[]]> {
    const runId = randomUUID();
    await supervisor.pushChanges([
      {
        table: 'verification_runs',
        op: 'insert',
        record_id: runId,
        occurred_at: getDemoTime(dayOffset),
        payload,
      },
    ]);
    const items = (await supervisor.pullRows('verification_items')).filter(({ run_id }) => run_id === runId);
    return [
      runId,
      assets.flatMap(({ id }) => items.filter(({ asset_id }) => asset_id === id)).map(buildScan),
    ];
  }

  const [yardRunId, yardScans] = await createRun(-24, {
    name: 'Fleet check',
    location_id: locationIds['Depot yard'],
  });
  await pushScans(officer, yardRunId, -23, yardScans);
  await pushStatus(officer, yardRunId, -23, 'submitted');
  await pushStatus(supervisor, yardRunId, -22, 'closed');

  const [libraryRunId, libraryScans] = await createRun(-5, {
    name: 'Library annual audit',
    location_id: locationIds['Riverside library'],
    assignee_ids: [officer.profile.id],
  });
  const damagedChairId = assets.find(
    ({ id, description }) =>
      description.includes('chair') && libraryScans.some(({ asset_id }) => asset_id === id),
  )?.id as string;
  await pushScans(officer, libraryRunId, -4, [
    ...libraryScans.slice(0, -2).map((scan, index) => ({ ...scan, is_scanned: index !== 5 })),
    { asset_id: damagedChairId, condition: 'broken', note: 'The gas lift has failed.' },
    { asset_id: getAssetId('A-0011'), found_location_id: locationIds['Reading room'] },
  ]);
  await uploadDemoPhoto(officer, 'chair', {
    parent_type: 'verification',
    parent_id: getItemId(libraryRunId, damagedChairId),
    taken_at: getDemoTime(-4, 11),
  });
  await pushStatus(officer, libraryRunId, -4, 'submitted');

  const [floorRunId, floorScans] = await createRun(-2, {
    name: 'Civic centre, floor 2',
    location_id: locationIds['Floor 2'],
    assignee_ids: [officer.profile.id, controller.profile.id],
    due_at: getDemoDueTime(4),
  });
  await pushScans(officer, floorRunId, -1, [
    ...floorScans.filter((_, index) => index % 7 > 1),
    { asset_id: getAssetId('A-0015'), found_location_id: locationIds['Room 12'] },
  ]);

  await createRun(-1, {
    name: 'Workshop tools',
    location_id: locationIds.Workshop,
    due_at: getDemoDueTime(11),
  });
}

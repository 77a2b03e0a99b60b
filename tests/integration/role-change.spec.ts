import { randomUUID } from 'node:crypto';

import { signInDevice, syncDevices } from '@/tests/integration/support/devices';
import { createOrganisation } from '@/tests/support/go-server';
import { createProblemResponse } from '@/tests/support/test-network';

it('replays a queued change with the new role before the token is refreshed', async () => {
  const organisation = await createOrganisation();
  const supervisor = await signInDevice(organisation, 'supervisor');
  const promoted = await signInDevice(organisation, 'officer');
  const taskId = randomUUID();
  await supervisor.queueChanges(
    { type: 'user_profiles.update', record_id: promoted.account.userId, payload: { role: 'supervisor' } },
    {
      type: 'tasks.insert',
      record_id: taskId,
      payload: { title: 'Inspect', type: 'general', assignee_id: supervisor.account.userId },
    },
  );
  await syncDevices(supervisor, promoted);

  await promoted.queueChanges({ type: 'tasks.update', record_id: taskId, payload: { title: 'Repair' } });
  promoted.services.network.setInterceptor(async ({ url }, send) =>
    url.endsWith('/changes') ? createProblemResponse(503, 'service_unavailable') : send(),
  );
  await organisation.api.supervisor.insertRow('categories', { name: 'Drill' });
  await promoted.account.sync.syncNow();

  expect((await promoted.getRow('tasks', taskId)).title).toBe('Repair');
});

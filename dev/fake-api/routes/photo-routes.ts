import { RuleError } from '@/domain/changes/rule-error';
import { LIMITS } from '@/domain/limits';
import type { Photo } from '@/domain/rows';

import type { Caller } from '../accounts';
import type { Routes } from '../route';
import { getAccess, PHOTO_PARENT_TABLES } from '../visibility';

function findImageType(bytes: Uint8Array): string | null {
  if (bytes[0] === 0xff && bytes[1] === 0xd8) return 'image/jpeg';
  return bytes[0] === 0x89 && bytes[1] === 0x50 ? 'image/png' : null;
}

async function validateParent(caller: Caller, { parent_type, parent_id }: Photo): Promise<void> {
  const { store } = caller;
  if (parent_type === 'movement_batch') {
    if ((await store.findRows('movements', { batch_id: parent_id })).length === 0)
      throw new RuleError('unknown_reference');
  } else {
    const parent = store.findEntry(PHOTO_PARENT_TABLES[parent_type], parent_id);
    if (!parent || getAccess(caller, parent) === 'none') throw new RuleError('unknown_reference');
  }
  const isLimited = parent_type === 'asset' || parent_type === 'task_note';
  if (isLimited && (await store.findRows('photos', { parent_id })).length >= LIMITS.photoCount) {
    throw new RuleError('photo_limit_reached', { limit: LIMITS.photoCount });
  }
}

export const PHOTO_ROUTES: Routes = {
  'POST /photos': async ({ request, requireCaller }) => {
    const caller = await requireCaller();
    const form = (await request.formData()) as unknown as { get(name: string): unknown };
    const bytes = new Uint8Array(await (form.get('file') as Blob).arrayBuffer());
    if (findImageType(bytes) === null) throw new RuleError('invalid_image');
    const photo: Photo = {
      id: String(form.get('id')),
      parent_type: form.get('parent_type') as Photo['parent_type'],
      parent_id: String(form.get('parent_id')),
      taken_at: new Date(String(form.get('taken_at'))).toISOString(),
      is_signature: form.get('is_signature') === 'true',
      by_user_id: caller.actor.id,
    };
    await caller.store.write(caller.actor, photo.taken_at, async (rows) => {
      if (caller.store.findEntry('photos', photo.id)) return;
      await validateParent(caller, photo);
      caller.store.photoFiles.set(photo.id, bytes);
      await rows.putRows('photos', [photo]);
    });
    return Response.json(photo, { status: 201 });
  },

  /** The fake serves the full image for every size. */
  'GET /photos/{id}': async ({ id, requireCaller }) => {
    const caller = await requireCaller();
    const entry = caller.store.findEntry('photos', id);
    const bytes = caller.store.photoFiles.get(id);
    if (!entry || entry.isDeleted || !bytes || getAccess(caller, entry) !== 'current')
      throw new RuleError('not_found');
    return new Response(new Uint8Array(bytes), { headers: { 'Content-Type': findImageType(bytes) ?? '' } });
  },
};

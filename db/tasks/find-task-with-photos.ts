import type { Reader } from '@/db/database';
import { listPhotos, type ListedPhoto } from '@/db/photos/list-photos';
import { findRow } from '@/db/rows';
import type { Task } from '@/domain/rows';

/** Photos and signatures are oldest first. */
export type TaskWithPhotos = { task: Task; photos: ListedPhoto[]; signatures: ListedPhoto[] };

export async function findTaskWithPhotos(reader: Reader, id: string): Promise<TaskWithPhotos | null> {
  const task = await findRow(reader, 'tasks', id);
  if (task === null) return null;
  const photos = await listPhotos(reader, [id]);
  return {
    task,
    photos: photos.filter(({ is_signature }) => !is_signature),
    signatures: photos.filter(({ is_signature }) => is_signature),
  };
}

import { listPhotos, type ListedPhoto } from '@/db/photos/list-photos';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

/** The photos of one record, including those that wait for upload. Undefined until they are read. */
export function usePhotos(parentId: string): ListedPhoto[] | undefined {
  return useDatabaseQuery(['photos', parentId], (reader) => listPhotos(reader, [parentId])).data;
}

import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Photo } from '@/domain/rows';

import { requireData, type ApiSession } from './api-session';

/** The names of the files in `pictures/`. Each JPEG is an export of the SVG drawing beside it. */
export type PictureName =
  | 'chair'
  | 'desk'
  | 'drill'
  | 'generator'
  | 'label'
  | 'laptop'
  | 'monitor'
  | 'mower'
  | 'pickup'
  | 'printer'
  | 'projector'
  | 'pump'
  | 'radio'
  | 'seal'
  | 'tablet';

export function readPicture(name: PictureName): Promise<Buffer> {
  return readFile(path.join(__dirname, 'pictures', `${name}.jpg`));
}

export async function buildPhotoForm(
  name: PictureName,
  photo: Pick<Photo, 'parent_type' | 'parent_id'> & Partial<Photo>,
): Promise<FormData> {
  const form = new FormData();
  const fields = { id: randomUUID(), taken_at: new Date().toISOString(), ...photo };
  Object.entries(fields).forEach(([field, value]) => form.append(field, String(value)));
  form.append(
    'file',
    new File([new Uint8Array(await readPicture(name))], `${name}.jpg`, { type: 'image/jpeg' }),
  );
  return form;
}

export async function uploadDemoPhoto(
  { client }: ApiSession,
  name: PictureName,
  photo: Pick<Photo, 'parent_type' | 'parent_id'> & Partial<Photo>,
): Promise<Photo> {
  // The generated type describes the parts; openapi-fetch sends a FormData body as it is.
  return requireData(client.POST('/photos', { body: (await buildPhotoForm(name, photo)) as never }));
}

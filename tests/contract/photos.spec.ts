import { randomUUID } from 'node:crypto';

import type { ApiSession } from '@/dev/demo/api-session';
import { buildPhotoForm, uploadDemoPhoto } from '@/dev/demo/upload-demo-photo';
import { describeContract } from '@/tests/contract/support/describe-contract';
import { pullAsset, pushRefused, registerAsset } from '@/tests/contract/support/register';

describeContract('photos', (createOrganisation) => {
  let officer: ApiSession;
  let supervisor: ApiSession;
  let photo: { id: string; parent_type: 'asset'; parent_id: string };

  beforeAll(async () => {
    ({ officer, supervisor } = (await createOrganisation()).api);
  });

  beforeEach(async () => {
    photo = { id: randomUUID(), parent_type: 'asset', parent_id: (await registerAsset(officer)).id };
  });

  const pullPhotos = async () =>
    (await officer.pullRows('photos')).filter(({ parent_id }) => parent_id === photo.parent_id);
  const downloadPhoto = async ({ client }: ApiSession) =>
    (await client.GET('/photos/{id}', { params: { path: { id: photo.id } }, parseAs: 'arrayBuffer' }))
      .response;

  it('stores a repeated upload once', async () => {
    await uploadDemoPhoto(officer, 'laptop', photo);
    await uploadDemoPhoto(officer, 'laptop', photo);

    expect(await pullPhotos()).toHaveLength(1);
  });

  it('serves an uploaded photo as an image', async () => {
    await uploadDemoPhoto(officer, 'laptop', photo);

    expect((await downloadPhoto(officer)).headers.get('content-type')).toBe('image/jpeg');
  });

  it('hides a photo from another organisation', async () => {
    await uploadDemoPhoto(officer, 'laptop', photo);

    expect((await downloadPhoto((await createOrganisation()).api.supervisor)).status).toBe(404);
  });

  it('does not store a photo that was deleted before its upload arrived', async () => {
    await officer.pushChanges([{ table: 'photos', op: 'delete', record_id: photo.id }]);
    await uploadDemoPhoto(officer, 'laptop', photo);

    expect(await pullPhotos()).toEqual([]);
  });

  it('refuses to delete a photo of a disposed asset', async () => {
    await uploadDemoPhoto(officer, 'laptop', photo);
    const { id, custody_movement_id } = await pullAsset(supervisor, photo.parent_id);
    await supervisor.insertRow('movements', {
      asset_id: id,
      base_movement_id: custody_movement_id,
      kind: 'dispose',
      note: 'Sold',
    });

    const problem = await pushRefused(officer, { table: 'photos', op: 'delete', record_id: photo.id });

    expect(problem?.error_code).toBe('asset_disposed');
  });

  it('refuses a file that is not an image', async () => {
    const form = await buildPhotoForm('laptop', photo);
    form.set('file', new File(['plain text'], 'photo.jpg'));

    expect((await officer.client.POST('/photos', { body: form as never })).error?.error_code).toBe(
      'invalid_image',
    );
  });
});

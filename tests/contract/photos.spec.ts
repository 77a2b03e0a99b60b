import { randomUUID } from 'node:crypto';

import type { ApiSession } from '@/dev/demo/api-session';
import { buildPhotoForm, uploadDemoPhoto } from '@/dev/demo/upload-demo-photo';
import { describeContract } from '@/tests/contract/support/describe-contract';
import { registerAsset } from '@/tests/contract/support/register';

describeContract('photos', (createOrganisation) => {
  let officer: ApiSession;
  let photo: { id: string; parent_type: 'asset'; parent_id: string };

  beforeAll(async () => {
    ({ officer } = (await createOrganisation()).api);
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

  it('refuses a file that is not an image', async () => {
    const form = await buildPhotoForm('laptop', photo);
    form.set('file', new File(['plain text'], 'photo.jpg'));

    expect((await officer.client.POST('/photos', { body: form as never })).error?.error_code).toBe(
      'invalid_image',
    );
  });
});

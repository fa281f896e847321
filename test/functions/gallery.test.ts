import { expect, test } from 'vitest';

import { CLEAN_PHOTO, describePhoto, sidewaysPhoto } from '@test/support/photos';
import { createStudio, uniqueId } from '@test/support/studio';
import { checkedBalance, media, uploadPhoto } from '@test/support/visuals';

async function addPhoto(studio, person, requestId = uniqueId()) {
  const upload = await uploadPhoto(studio, person, await sidewaysPhoto(), 'front_hall.JPG');
  await person.call('addPhoto', { requestId, upload, projectId: null });
  return { upload, asset: await studio.get('assets', requestId) };
}

test('a photo is added once and free, upright, and the upload that held its location is removed', async () => {
  const studio = await createStudio();
  const { asset, upload } = await addPhoto(studio, studio.member);
  await addPhoto(studio, studio.member, asset.id);

  expect(await studio.list('assets')).toMatchObject([
    { kind: 'photo', title: 'Front hall', state: 'done' },
  ]);
  expect(await describePhoto(await media.read(asset.stillPath))).toEqual(CLEAN_PHOTO);
  await expect(media.read(upload.path)).rejects.toThrow('ENOENT');
  expect(await checkedBalance(studio)).toBe(100);
});

test("a colleague's upload can be neither taken nor removed", async () => {
  const studio = await createStudio();
  const upload = await uploadPhoto(studio, studio.owner);

  await expect(studio.member.call('prepareSource', { upload })).rejects.toThrow('not yours');
  expect(await media.read(upload.path)).toHaveLength(upload.sizeBytes);
});

test('only its maker or a studio owner moves or deletes an asset, and its files go with it', async () => {
  const studio = await createStudio();
  const { owner, member } = studio;
  const { id: projectId } = await studio.add('projects', { name: 'Canal Loft' });
  const owners = { assetId: (await addPhoto(studio, owner)).asset.id };
  const { asset } = await addPhoto(studio, member);

  await expect(member.call('deleteAsset', owners)).rejects.toThrow('Only its maker');
  await expect(member.call('moveAsset', { ...owners, projectId })).rejects.toThrow(
    'Only its maker',
  );

  await member.call('moveAsset', { assetId: asset.id, projectId });
  expect(await studio.get('assets', asset.id)).toMatchObject({ projectId });
  await owner.act('record.delete', { collection: 'projects', id: projectId });
  expect(await studio.get('assets', asset.id)).toMatchObject({ projectId: null });

  await owner.call('deleteAsset', { assetId: asset.id });
  expect(await studio.get('assets', asset.id)).toBeNull();
  await expect(media.read(asset.thumbnailPath)).rejects.toThrow('ENOENT');
});

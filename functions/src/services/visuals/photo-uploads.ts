import { randomUUID } from 'node:crypto';

import { mediaPath } from '@domain/contracts/paths';
import { PHOTOS_PER_STUDIO_PER_DAY } from '@domain/limits/visuals';
import { ASSET_TYPES, BLANK_ASSET, photoTitle } from '@domain/rules/assets';
import { countOf } from '@domain/rules/words';
import type { StoredFile } from '@domain/schemas/fields';
import type { NewAsset } from '@domain/schemas/visuals';
import type { Jpeg } from '@server/ports/imaging';
import { requireMedia } from '@server/services/media/require-media';
import { collectionRef, created, requireRecord } from '@server/services/store/records';
import type { StudioContext } from '@server/services/studio/context';
import { spendAllowance } from '@server/services/studio/spend-allowance';
import { assetFiles } from '@server/services/visuals/asset-files';
import { locateSource, readPhoto } from '@server/services/visuals/read-source';
import { wasRequested } from '@server/services/visuals/submit-job';

/** Reads an upload, and removes it whatever happens, since it may say where it was taken. */
async function takeUpload(context: StudioContext, upload: StoredFile): Promise<Jpeg> {
  const media = requireMedia(context.ports);
  const path = await locateSource(context, upload);
  try {
    await spendAllowance(context, {
      key: 'photos',
      max: PHOTOS_PER_STUDIO_PER_DAY,
      per: 'day',
      refusal: `A studio can add ${countOf(PHOTOS_PER_STUDIO_PER_DAY, 'photo')} a day. Try again tomorrow.`,
    });
    return await readPhoto(context.ports, path);
  } finally {
    await media.remove(path);
  }
}

export async function prepareSource(context: StudioContext, { upload }: { upload: StoredFile }) {
  const { bytes } = await takeUpload(context, upload);
  const path = mediaPath(context.studio.id, context.me.id, randomUUID(), 'photo.jpg');
  await requireMedia(context.ports).write(path, bytes, ASSET_TYPES.photo.mime);
  return { path };
}

type NewPhoto = { requestId: string; upload: StoredFile; projectId: string | null };

export async function addPhoto(context: StudioContext, { requestId, upload, projectId }: NewPhoto) {
  const { studio, me, ports } = context;
  if (await wasRequested(context, requestId))
    return requireMedia(ports).remove(await locateSource(context, upload));

  const still = await takeUpload(context, upload);
  if (projectId) await requireRecord(context, 'projects', projectId);

  const asset: NewAsset = {
    ...BLANK_ASSET,
    ...(await assetFiles(ports, studio.id, requestId).saveResult('photo', { still })),
    kind: 'photo',
    state: 'done',
    title: photoTitle(upload.name),
    createdBy: me.id,
    projectId,
  };
  await collectionRef(studio.id, 'assets')
    .doc(requestId)
    .set({ ...asset, ...created(ports.now()) });
}

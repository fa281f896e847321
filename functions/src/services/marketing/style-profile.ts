import { randomUUID } from 'node:crypto';

import { Refusal } from '@domain/contracts/errors';
import { isOwnMediaPath, mediaPath } from '@domain/contracts/paths';
import { NO_LOGO, type StyleProfile } from '@domain/schemas/style-profile';
import { prepareLogo } from '@server/services/marketing/prepare-logo';
import { requireMedia } from '@server/services/media/require-media';
import { studioRef, touched } from '@server/services/store/records';
import type { StudioContext } from '@server/services/studio/context';

export async function setStyleProfile({ studio }: StudioContext, changes: Partial<StyleProfile>) {
  const fields = Object.entries(changes).map(([field, value]) => [`styleProfile.${field}`, value]);
  await studioRef(studio.id).update({ ...Object.fromEntries(fields), ...touched() });
}

async function storeLogo({ studio, me, ports }: StudioContext, uploadPath: string) {
  if (!isOwnMediaPath(uploadPath, studio.id, me.id))
    throw new Refusal('permission-denied', 'That file is not yours.');

  const media = requireMedia(ports);
  const upload = await media.read(uploadPath);
  await media.remove(uploadPath);

  const { png, ...look } = await prepareLogo(upload);
  const logoPath = mediaPath(studio.id, 'style', randomUUID(), 'logo.png');
  await media.write(logoPath, png, 'image/png');
  return { logoPath, ...look };
}

export async function setStudioLogo(
  context: StudioContext,
  { uploadPath }: { uploadPath: string | null },
) {
  const earlierPath = context.studio.styleProfile.logoPath;
  await setStyleProfile(
    context,
    uploadPath === null ? NO_LOGO : await storeLogo(context, uploadPath),
  );
  if (earlierPath) await context.ports.media?.remove(earlierPath);
}

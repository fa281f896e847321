import type { StudioFields } from '@domain/schemas/studio';
import { studioRef, touched } from '@server/services/store/records';
import type { StudioContext } from '@server/services/studio/context';

export async function updateStudio({ studio }: StudioContext, fields: StudioFields) {
  await studioRef(studio.id).update({ ...fields, ...touched() });
}

export async function hideFirstSteps({ studio }: StudioContext) {
  await studioRef(studio.id).update({ showsFirstSteps: false, ...touched() });
}

import { randomUUID } from 'node:crypto';

import { z } from 'zod';

import { Refusal } from '@domain/contracts/errors';
import { mediaPath } from '@domain/contracts/paths';
import { NAME_MAX_CHARS } from '@domain/limits';
import type { StoredFile } from '@domain/schemas/fields';
import { attachmentsAtHand } from '@server/services/assistant/records/attachments-at-hand';
import { lookUp } from '@server/services/assistant/records/look-up';
import { requestActions } from '@server/services/assistant/tools/request-actions';
import { defineTool } from '@server/services/assistant/tools/tool';
import type { Turn } from '@server/services/assistant/turn';
import { linkTo } from '@server/services/assistant/wording/markdown';
import { readWholeFile } from '@server/services/media/read-whole-file';
import { requireMedia } from '@server/services/media/require-media';

/** A file belongs to one record, so the document gets its own copy. */
async function copyOf({ ports, studio, me }: Turn, file: StoredFile): Promise<StoredFile> {
  const media = requireMedia(ports);
  const path = mediaPath(studio.id, me.id, randomUUID(), file.name);
  try {
    await media.write(path, await readWholeFile(ports, file), file.mime);
  } catch {
    throw new Refusal('unavailable', `${file.name} could not be copied, so nothing was filed.`);
  }
  return { ...file, path };
}

export const fileAttachments = defineTool({
  description: "Save the files that the user attached as a project's documents.",
  access: 'members',
  effect: 'changes',
  input: z.object({ project: z.string() }),
  async run(turn, input) {
    const project = await lookUp(turn, 'projects', input.project);
    const files = attachmentsAtHand(turn);
    if (files.length === 0)
      throw new Refusal('failed-precondition', 'Attach the file first, and I will file it.');

    const wishes = files.map(async (file) => {
      const name = file.name.slice(0, NAME_MAX_CHARS);
      const fields = { name, projectId: project.id, file: await copyOf(turn, file) };
      return {
        payload: { collection: 'documents' as const, fields },
        done: (id: string) =>
          `I filed ${linkTo(turn, 'documents', { id, name })} under ${linkTo(turn, 'projects', project)}.`,
      };
    });
    return requestActions(turn, 'record.create', 'documents', await Promise.all(wishes));
  },
});

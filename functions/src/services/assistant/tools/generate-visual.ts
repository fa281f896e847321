import { z } from 'zod';

import { Refusal } from '@domain/contracts/errors';
import { DEFAULT_STYLE_PRESET } from '@domain/rules/assets';
import { JOB_KINDS, STYLE_PRESET_NAMES } from '@domain/schemas/visuals';
import { attachmentsAtHand } from '@server/services/assistant/records/attachments-at-hand';
import { idOf } from '@server/services/assistant/records/look-up';
import { requestActions } from '@server/services/assistant/tools/request-actions';
import { defineTool } from '@server/services/assistant/tools/tool';

export const generateVisual = defineTool({
  description:
    'Propose a render of the attached photo, or an image, video or 3D world. It costs credits, so it starts only after approval.',
  access: 'members',
  effect: 'changes',
  input: z.object({
    kind: z.enum(JOB_KINDS),
    prompt: z.string(),
    style: z.enum(STYLE_PRESET_NAMES).optional(),
    project: z.string().optional(),
  }),
  async run(turn, { kind, prompt, style, project }) {
    const photo = attachmentsAtHand(turn).find(({ mime }) => mime.startsWith('image/'));
    if (kind === 'render' && !photo) {
      throw new Refusal(
        'failed-precondition',
        'A render starts from a photo. Attach one, or ask for an image instead.',
      );
    }

    const source = photo && kind !== 'image' ? { path: photo.path } : null;
    const needsStyle = kind === 'render' || !source;
    const payload = {
      kind,
      source,
      prompt,
      stylePreset: style ?? (needsStyle ? DEFAULT_STYLE_PRESET : null),
      projectId: (await idOf(turn, 'projects', project)) ?? null,
    };
    return requestActions(turn, 'asset.generate', 'assets', [{ payload }]);
  },
});

import { z } from 'zod';

import { PROMPT_MAX_CHARS } from '@domain/limits/visuals';
import { idField, recordShape, storedFileSchema, textField } from '@domain/schemas/fields';

export const JOB_KINDS = ['render', 'image', 'video', 'world3d'] as const;
export type JobKind = (typeof JOB_KINDS)[number];

export const ASSET_KINDS = [...JOB_KINDS, 'photo'] as const;
export type AssetKind = (typeof ASSET_KINDS)[number];

export const STYLE_PRESET_NAMES = [
  'scandinavian',
  'japandi',
  'mediterranean',
  'industrial',
  'golden_hour',
  'evening',
  'ink_sketch',
  'watercolour',
] as const;
export type StylePreset = (typeof STYLE_PRESET_NAMES)[number];

export const assetSchema = z.object({
  ...recordShape,
  createdBy: idField,
  kind: z.enum(ASSET_KINDS),
  title: z.string(),
  prompt: z.string(),
  stylePreset: z.enum(STYLE_PRESET_NAMES).nullable(),
  projectId: idField.nullable(),
  state: z.enum(['queued', 'running', 'done', 'failed']),
  error: z.string().nullable(),
  creditCost: z.int(),
  /** When the sweep gives up on the job. Null once it has ended. */
  expiresAt: z.number().nullable(),
  sourcePath: z.string().nullable(),
  /** A JPEG, an MP4 or a GLB, by kind. */
  resultPath: z.string().nullable(),
  /** A full-size JPEG of any finished asset: the picture itself, a video's poster, a world's view. */
  stillPath: z.string().nullable(),
  thumbnailPath: z.string().nullable(),
  /** Width over height. */
  aspect: z.number().positive().nullable(),
  /** Made without a trained model, and labelled so wherever it shows. */
  isPreview: z.boolean(),
});
export type Asset = z.infer<typeof assetSchema>;
export type NewAsset = Omit<Asset, keyof typeof recordShape>;

/** A gallery picture, the photo that an earlier job began with, or a file of the requester's own. */
const jobSourceSchema = z.union([
  z.object({ assetId: idField }),
  z.object({ sourceOfAssetId: idField }),
  storedFileSchema.pick({ path: true }),
]);
export type JobSource = z.infer<typeof jobSourceSchema>;

/** A video or a world can take its source as it is, with no style. */
export function mayKeepLook({ kind, source }: { kind: JobKind; source: JobSource | null }) {
  return kind !== 'render' && source !== null;
}

export const jobRequestSchema = z
  .object({
    kind: z.enum(JOB_KINDS),
    source: jobSourceSchema.nullable(),
    prompt: textField(PROMPT_MAX_CHARS),
    stylePreset: z.enum(STYLE_PRESET_NAMES).nullable(),
    projectId: idField.nullable(),
  })
  .superRefine(({ kind, source, prompt, stylePreset }, context) => {
    const refuse = (field: string, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });

    if (kind === 'render' && !source) refuse('source', 'Choose a photo to render');
    if (kind === 'image' && source) refuse('source', 'An image is made from words alone');
    if (kind !== 'render' && !source && !prompt) refuse('prompt', 'Describe what you want to see');
    if (!stylePreset && !mayKeepLook({ kind, source })) refuse('stylePreset', 'Choose a style');
  });
export type JobRequest = z.infer<typeof jobRequestSchema>;

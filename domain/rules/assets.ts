import { sentenceCase } from '@domain/rules/words';
import type { Member } from '@domain/schemas/studio';
import type { Asset, AssetKind, StylePreset } from '@domain/schemas/visuals';

const TITLE_MAX_CHARS = 60;
const JPEG = { mime: 'image/jpeg', extension: 'jpg' };

export const DEFAULT_STYLE_PRESET: StylePreset = 'scandinavian';

export const ASSET_TYPES: Record<AssetKind, { noun: string; mime: string; extension: string }> = {
  render: { noun: 'render', ...JPEG },
  image: { noun: 'image', ...JPEG },
  photo: { noun: 'photo', ...JPEG },
  video: { noun: 'video', mime: 'video/mp4', extension: 'mp4' },
  world3d: { noun: '3D world', mime: 'model/gltf-binary', extension: 'glb' },
};

export const BLANK_ASSET = {
  prompt: '',
  stylePreset: null,
  projectId: null,
  error: null,
  creditCost: 0,
  expiresAt: null,
  sourcePath: null,
  resultPath: null,
  stillPath: null,
  thumbnailPath: null,
  aspect: null,
  isPreview: false,
} satisfies Partial<Asset>;

function toTitle(text: string) {
  const characters = [...sentenceCase(text).replace(/\s+/g, ' ').trim()];
  if (characters.length <= TITLE_MAX_CHARS) return characters.join('');
  const start = characters.slice(0, TITLE_MAX_CHARS - 1).join('');
  return `${start.replace(/ \S*$/, '')}…`;
}

/** The prompt's first clause or, without one, the style and the kind: "Japandi render". */
export function jobTitle({
  kind,
  prompt,
  stylePreset,
}: Pick<Asset, 'kind' | 'prompt' | 'stylePreset'>) {
  const [firstClause = ''] = prompt.split(/[,.;:](?:\s|$)|\n/);
  return toTitle(firstClause) || toTitle(`${stylePreset ?? ''} ${ASSET_TYPES[kind].noun}`.trim());
}

export function photoTitle(fileName: string) {
  return toTitle(fileName.replace(/\.\w+$/, '')) || 'Photo';
}

export function isUnderWay({ state }: Pick<Asset, 'state'>) {
  return state === 'queued' || state === 'running';
}

/** Whether someone may delete an asset or move it to another project. */
export function mayManageAsset(asset: Asset, member: Member) {
  return asset.createdBy === member.id || member.role === 'owner';
}

import { DEFAULT_STYLE_PRESET } from '@domain/rules/assets';
import { type Asset, type JobKind, type JobRequest, mayKeepLook } from '@domain/schemas/visuals';

export function blankRequest(kind: JobKind, projectId: string | null): JobRequest {
  return { kind, source: null, prompt: '', stylePreset: DEFAULT_STYLE_PRESET, projectId };
}

/** A job that starts from an asset's picture, and keeps its look where the kind allows. */
export function requestFromPicture(asset: Asset, kind: JobKind): JobRequest {
  const source = kind === 'image' ? null : { assetId: asset.id };
  const request = { ...blankRequest(kind, asset.projectId), source };
  return mayKeepLook(request) ? { ...request, stylePreset: null } : request;
}

/** The request that would make an asset again. A photo's is its first render. */
export function repeatRequest(asset: Asset): JobRequest {
  const { id, kind, prompt, stylePreset, projectId, sourcePath } = asset;
  if (kind === 'photo') return requestFromPicture(asset, 'render');
  const source = sourcePath ? { sourceOfAssetId: id } : null;
  return { kind, source, prompt, stylePreset, projectId };
}

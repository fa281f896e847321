import type { StylePreset } from '@domain/schemas/visuals';

export type Size = { width: number; height: number };
export type Jpeg = Size & { bytes: Buffer };

/** `seed` differs for each job, so that a variation varies. */
export type ImageBrief = Size & { prompt: string; stylePreset: StylePreset; seed: number };
export type RenderBrief = ImageBrief & { photo: Jpeg };
export type VideoBrief = Size & { prompt: string; startImage: Jpeg; seconds: number; fps: number };

export type DepthMap = Size & {
  /** Each pixel's distance from the camera's plane, row by row, in any unit. */
  depth: ArrayLike<number>;
  /** The focal length in this map's pixels, where the engine knows it. */
  focalPx: number | null;
};

type ImagingEngine<Request, Result> = {
  /** True where no trained model makes the result, which is then labelled a local preview. */
  isPreview: boolean;
  make(request: Request, timeoutMs: number): Promise<Result>;
};

export type ImagingPorts = {
  /** Answers a JPEG, PNG or WebP, as `imageEngine` does. */
  renderEngine?: ImagingEngine<RenderBrief, Uint8Array>;
  imageEngine?: ImagingEngine<ImageBrief, Uint8Array>;
  /** Answers an MP4. */
  videoEngine?: ImagingEngine<VideoBrief, Uint8Array>;
  depthEngine?: ImagingEngine<Jpeg, DepthMap>;
};

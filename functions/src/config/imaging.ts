import {
  createDepthEngine,
  createImageEngine,
  createRenderEngine,
  createVideoEngine,
} from '@server/adapters/imaging-engines';
import { type Environment, readEngine } from '@server/config/environment';
import type { ImagingPorts } from '@server/ports/imaging';

export function configureImaging(environment: Environment): ImagingPorts {
  const [render, image, video, depth] = ['RENDER', 'IMAGE', 'VIDEO', 'DEPTH'].map((job) =>
    readEngine(environment, job),
  );
  return {
    ...(render && { renderEngine: createRenderEngine(render) }),
    ...(image && { imageEngine: createImageEngine(image) }),
    ...(video && { videoEngine: createVideoEngine(video) }),
    ...(depth && { depthEngine: createDepthEngine(depth) }),
  };
}

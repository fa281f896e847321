import type { ImagingPorts } from '@server/ports/imaging';

/** Loads its code at first use, so that functions which make no picture start without sharp. */
function preview<Request, Result>(load: () => Promise<(request: Request) => Promise<Result>>) {
  return { isPreview: true, make: async (request: Request) => (await load())(request) };
}

export function imagingStandIns(): ImagingPorts {
  const stills = () => import('@dev/stand-ins/imaging/stills');
  return {
    renderEngine: preview(async () => (await stills()).renderPhoto),
    imageEngine: preview(async () => (await stills()).drawInterior),
    videoEngine: preview(
      async () => (await import('@dev/stand-ins/imaging/camera-move')).filmCameraMove,
    ),
    depthEngine: preview(
      async () => (await import('@dev/stand-ins/imaging/room-depth')).estimateRoomDepth,
    ),
  };
}

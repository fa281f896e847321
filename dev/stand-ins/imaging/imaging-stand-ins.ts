import type { ImagingPorts, Size } from '@server/ports/imaging';

/** Loads its code at first use, so that functions which make no picture start without sharp. */
function preview<Request, Result>(load: () => Promise<(request: Request) => Promise<Result>>) {
  return { isPreview: true, make: async (request: Request) => (await load())(request) };
}

/** A `scale` below 1 makes pictures and films smaller than asked for, and far sooner. */
export function imagingStandIns(scale = 1): ImagingPorts {
  const stills = () => import('@dev/stand-ins/imaging/stills');
  function scaled<Brief extends Size, Result>(make: (brief: Brief) => Result) {
    return (brief: Brief) =>
      make({ ...brief, width: brief.width * scale, height: brief.height * scale });
  }

  return {
    renderEngine: preview(async () => scaled((await stills()).renderPhoto)),
    imageEngine: preview(async () => scaled((await stills()).drawInterior)),
    videoEngine: preview(async () =>
      scaled((await import('@dev/stand-ins/imaging/camera-move')).filmCameraMove),
    ),
    depthEngine: preview(
      async () => (await import('@dev/stand-ins/imaging/room-depth')).estimateRoomDepth,
    ),
  };
}

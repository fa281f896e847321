import { MathUtils, PerspectiveCamera, WebGLRenderer } from 'three';
import { OrbitControls } from 'three/addons/controls/OrbitControls.js';
import { GLTFLoader } from 'three/addons/loaders/GLTFLoader.js';

import { onArrowKeys } from '@/utils/arrow-keys';

/** How much of the picture shows at once. The rest is there to look around in. */
const VIEW_SHARE = 0.68;
/** A swing moves the camera as well as turning it, and so can go this much further than a turn. */
const SWING_REACH = 1.25;
/** The camera swings about a point this far ahead, so that near things shift against far ones. */
const PIVOT_M = 1.3;
const CLOSEST_TO_PIVOT_M = 0.5;
const KEY_STEP_RAD = 0.04;

function createControls(camera: PerspectiveCamera, canvas: HTMLCanvasElement) {
  const controls = Object.assign(new OrbitControls(camera, canvas), {
    enablePan: false,
    // Negative, so that the room follows the finger.
    rotateSpeed: -0.12,
    minDistance: CLOSEST_TO_PIVOT_M,
    maxDistance: PIVOT_M,
  });
  controls.target.set(0, 0, -PIVOT_M);
  controls.update();
  return controls;
}

/** A world holds only what its picture saw, so the view must never reach its rim. */
function keepWithin(
  viewpoint: PerspectiveCamera,
  camera: PerspectiveCamera,
  controls: OrbitControls,
) {
  camera.fov = viewpoint.fov;
  camera.zoom = Math.max(1, camera.aspect / viewpoint.aspect) / VIEW_SHARE;
  camera.updateProjectionMatrix();

  const slope = Math.tan(MathUtils.degToRad(viewpoint.fov / 2));
  const spareAngle = (whole: number, shown: number) =>
    SWING_REACH * (Math.atan(slope * whole) - Math.atan((slope * shown) / camera.zoom));
  controls.maxAzimuthAngle = spareAngle(viewpoint.aspect, camera.aspect);
  controls.minAzimuthAngle = -controls.maxAzimuthAngle;
  controls.maxPolarAngle = Math.PI / 2 + spareAngle(1, 1);
  controls.minPolarAngle = Math.PI / 2 - spareAngle(1, 1);
  controls.update();
}

/** Draws a world's GLB from its own viewpoint, whenever the view changes, until `signal` ends it. */
export async function showWorld(canvas: HTMLCanvasElement, url: string, signal: AbortSignal) {
  const { scene, cameras } = await new GLTFLoader().loadAsync(url);
  const [viewpoint] = cameras;
  if (!(viewpoint instanceof PerspectiveCamera)) throw new Error('The world has no viewpoint');
  if (signal.aborted) return;

  const renderer = new WebGLRenderer({ canvas, antialias: true });
  const camera = new PerspectiveCamera();
  const controls = createControls(camera, canvas);
  const draw = () => renderer.render(scene, camera);
  controls.addEventListener('change', draw);

  const resizing = new ResizeObserver(() => {
    const { clientWidth, clientHeight } = canvas;
    if (clientHeight === 0) return;
    renderer.setPixelRatio(devicePixelRatio);
    renderer.setSize(clientWidth, clientHeight, false);
    camera.aspect = clientWidth / clientHeight;
    keepWithin(viewpoint, camera, controls);
    draw();
  });
  resizing.observe(canvas);

  const { onKeyDown } = onArrowKeys((right, down) => {
    controls.rotateLeft(right * KEY_STEP_RAD);
    controls.rotateUp(down * KEY_STEP_RAD);
  });
  canvas.addEventListener('keydown', onKeyDown, { signal });

  signal.addEventListener('abort', () => {
    resizing.disconnect();
    controls.dispose();
    renderer.dispose();
  });
}

import type { DepthMap, Jpeg } from '@server/ports/imaging';
import { worldMesh } from '@server/services/visuals/world-mesh';

/** A GLB of the picture draped over its depth, with the camera that took it. */
export async function buildWorld(picture: Jpeg, depthMap: DepthMap) {
  const { Document, NodeIO } = await import('@gltf-transform/core');
  const aspect = picture.width / picture.height;
  const { positions, uvs, indices, verticalFov } = worldMesh(depthMap, aspect);

  const gltf = new Document();
  const buffer = gltf.createBuffer();
  const accessor = () => gltf.createAccessor().setBuffer(buffer);

  // The picture holds its own light. Emitting it shows it alike in any viewer, with no extension.
  const material = gltf
    .createMaterial('Picture')
    .setBaseColorFactor([0, 0, 0, 1])
    .setEmissiveFactor([1, 1, 1])
    .setEmissiveTexture(gltf.createTexture().setImage(picture.bytes).setMimeType('image/jpeg'));
  const surface = gltf
    .createPrimitive()
    .setAttribute('POSITION', accessor().setType('VEC3').setArray(positions))
    .setAttribute('TEXCOORD_0', accessor().setType('VEC2').setArray(uvs))
    .setIndices(accessor().setArray(indices))
    .setMaterial(material);
  const camera = gltf.createCamera().setYFov(verticalFov).setAspectRatio(aspect);

  const scene = gltf
    .createScene()
    .addChild(gltf.createNode('Room').setMesh(gltf.createMesh().addPrimitive(surface)))
    .addChild(gltf.createNode('Viewpoint').setCamera(camera));
  gltf.getRoot().setDefaultScene(scene);
  return new NodeIO().writeBinary(gltf);
}

import type { IconName } from '@/constants/icons';
import type { AssetKind, JobKind } from '@domain/schemas/visuals';

export const ASSET_ICONS: Record<AssetKind, IconName> = {
  render: 'color-wand-outline',
  image: 'image-outline',
  video: 'film-outline',
  world3d: 'cube-outline',
  photo: 'camera-outline',
};

export const JOB_TEXTS: Record<
  JobKind,
  Record<'name' | 'purpose' | 'example' | 'preview', string>
> = {
  render: {
    name: 'Photo→Render',
    purpose: 'Restyle a photo of a room',
    example: 'Brighter, with warm oak and linen',
    preview: 'your photo in the colours and light of the style, whatever the prompt says',
  },
  image: {
    name: 'Image',
    purpose: 'Picture a room from words',
    example: 'Living room with a green sofa, arched windows and an oak floor',
    preview: 'a room drawn from the colours, materials and kind of room that you name',
  },
  video: {
    name: 'Video',
    purpose: 'A five-second camera move',
    example: 'Pan slowly to the right',
    preview: 'a push in, a pull back, a tilt or a pan over one picture',
  },
  world3d: {
    name: '3D World',
    purpose: 'A room to look around in',
    example: 'Dining room with timber beams and a stone floor',
    preview: 'one picture folded into the shape of a room',
  },
};

import { GalleryScreen } from '@/screens/visuals/GalleryScreen';

export default function GalleryRoute() {
  return <GalleryScreen />;
}

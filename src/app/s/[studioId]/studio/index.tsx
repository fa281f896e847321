import { deferredScreen } from '@/screens/system/deferred-screen';

const GalleryScreen = deferredScreen('GalleryScreen');

export default function GalleryRoute() {
  return <GalleryScreen />;
}

import { useRouteId } from '@/hooks/use-route-id';
import { deferredScreen } from '@/screens/system/deferred-screen';

const AssetScreen = deferredScreen('AssetScreen');

export default function AssetRoute() {
  return <AssetScreen id={useRouteId()} />;
}

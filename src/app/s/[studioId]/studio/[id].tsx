import { useRouteId } from '@/hooks/use-route-id';
import { AssetScreen } from '@/screens/visuals/AssetScreen';

export default function AssetRoute() {
  return <AssetScreen id={useRouteId()} />;
}

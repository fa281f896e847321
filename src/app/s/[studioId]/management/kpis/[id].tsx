import { FIGURE_NAMES } from '@/constants/kpi-figures';
import { useRouteId } from '@/hooks/use-route-id';
import { deferredScreen } from '@/screens/system/deferred-screen';

const ManagementStartScreen = deferredScreen('ManagementStartScreen');
const FigureScreen = deferredScreen('FigureScreen');

export default function FigureRoute() {
  const id = useRouteId();
  const name = FIGURE_NAMES.find((known) => known === id);
  return name ? <FigureScreen name={name} /> : <ManagementStartScreen />;
}

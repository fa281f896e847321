import { FIGURE_NAMES } from '@/constants/kpi-figures';
import { useRouteId } from '@/hooks/use-route-id';
import { ManagementStartScreen } from '@/screens/finance/ManagementStartScreen';
import { FigureScreen } from '@/screens/kpis/FigureScreen';

export default function FigureRoute() {
  const id = useRouteId();
  const name = FIGURE_NAMES.find((known) => known === id);
  return name ? <FigureScreen name={name} /> : <ManagementStartScreen />;
}

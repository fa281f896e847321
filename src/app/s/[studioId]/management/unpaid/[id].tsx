import { useRouteId } from '@/hooks/use-route-id';
import { ManagementStartScreen } from '@/screens/finance/ManagementStartScreen';
import { UnpaidScreen } from '@/screens/kpis/UnpaidScreen';
import { AGE_BANDS } from '@domain/queries/invoices';

export default function UnpaidRoute() {
  const id = useRouteId();
  const band = AGE_BANDS.find((known) => known.id === id);
  return band ? <UnpaidScreen band={band} /> : <ManagementStartScreen />;
}

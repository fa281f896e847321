import { useRouteId } from '@/hooks/use-route-id';
import { deferredScreen } from '@/screens/system/deferred-screen';
import { AGE_BANDS } from '@domain/queries/invoices';

const ManagementStartScreen = deferredScreen('ManagementStartScreen');
const UnpaidScreen = deferredScreen('UnpaidScreen');

export default function UnpaidRoute() {
  const id = useRouteId();
  const band = AGE_BANDS.find((known) => known.id === id);
  return band ? <UnpaidScreen band={band} /> : <ManagementStartScreen />;
}

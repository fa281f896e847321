import { useRouteId } from '@/hooks/use-route-id';
import { deferredScreen } from '@/screens/system/deferred-screen';

const DocumentFormScreen = deferredScreen('DocumentFormScreen');

export default function EditDocumentRoute() {
  return <DocumentFormScreen id={useRouteId()} />;
}

import { useRouteId } from '@/hooks/use-route-id';
import { DocumentFormScreen } from '@/screens/projects/DocumentFormScreen';

export default function EditDocumentRoute() {
  return <DocumentFormScreen id={useRouteId()} />;
}

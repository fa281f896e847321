import { ManagementStartScreen } from '@/screens/finance/ManagementStartScreen';

export default function InvoicesRoute() {
  return <ManagementStartScreen />;
}

import { ManagementStartScreen } from '@/screens/finance/ManagementStartScreen';

export default function ManagementRoute() {
  return <ManagementStartScreen />;
}

import { NewDeadlineScreen } from '@/screens/planning/NewDeadlineScreen';

export default function NewDeadlineRoute() {
  return <NewDeadlineScreen />;
}

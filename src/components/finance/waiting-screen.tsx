import { Screen } from '@/components/layout/screen';
import { Loaded } from '@/components/ui/loaded';
import type { LoadState } from '@/hooks/use-records';

type WaitingScreenProps = { title: string; load: LoadState };

/** Stands in for a form until the values that it starts from are there. */
export function WaitingScreen({ title, load }: WaitingScreenProps) {
  return (
    <Screen title={title} backTo="management">
      <Loaded load={load} />
    </Screen>
  );
}

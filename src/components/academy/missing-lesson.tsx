import { Screen } from '@/components/layout/screen';
import { EmptyState } from '@/components/ui/empty-state';

export function MissingLesson() {
  return (
    <Screen title="Not found" backTo="academy">
      <EmptyState
        icon="help-circle-outline"
        message="The Academy has nothing at this link. Go back to see the courses."
      />
    </Screen>
  );
}

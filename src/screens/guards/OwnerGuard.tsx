import type { ReactNode } from 'react';

import { Screen } from '@/components/layout/screen';
import { EmptyState } from '@/components/ui/empty-state';
import { useStudio } from '@/hooks/use-studio';

type OwnerGuardProps = { children: ReactNode };

export function OwnerGuard({ children }: OwnerGuardProps) {
  const { isStudioOwner } = useStudio();
  if (isStudioOwner) return children;
  return (
    <Screen title="No access" backTo="">
      <EmptyState icon="lock-closed-outline" message="This is for studio owners." />
    </Screen>
  );
}

import type { ErrorBoundaryProps } from 'expo-router';

import { CentredPage } from '@/components/layout/centred-page';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  return (
    <CentredPage title="Something went wrong" message="Your saved work is safe.">
      <Notice message={error.message} />
      <Button label="Try again" onPress={retry} />
    </CentredPage>
  );
}

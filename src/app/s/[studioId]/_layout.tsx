import { useLocalSearchParams } from 'expo-router';

import { StudioFrame } from '@/components/layout/studio-frame';
import { SessionGuard } from '@/screens/guards/SessionGuard';
import { StudioGuard } from '@/screens/guards/StudioGuard';

export default function StudioLayout() {
  const { studioId } = useLocalSearchParams<{ studioId: string }>();
  return (
    <SessionGuard>
      <StudioGuard key={studioId} studioId={studioId}>
        <StudioFrame />
      </StudioGuard>
    </SessionGuard>
  );
}

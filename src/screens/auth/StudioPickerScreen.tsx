import { type Href, router } from 'expo-router';

import { CentredPage } from '@/components/layout/centred-page';
import { Button } from '@/components/ui/button';
import { RowCard } from '@/components/ui/row-card';
import { useStudioName } from '@/hooks/auth/use-studio-name';
import { useTask } from '@/hooks/use-task';
import { signOut, useSessionStore } from '@/stores/session-store';
import { studioPath } from '@domain/contracts/paths';

type StudioChoiceProps = { userId: string; studioId: string };

function StudioChoice({ userId, studioId }: StudioChoiceProps) {
  const name = useStudioName(userId, studioId);
  return (
    <RowCard
      icon="business-outline"
      title={name ?? 'Studio'}
      onPress={() => router.replace(studioPath(studioId) as Href)}
    />
  );
}

export function StudioPickerScreen() {
  const profile = useSessionStore((state) => state.profile);
  const leaving = useTask(signOut);
  const hasStudios = Boolean(profile?.studioIds.length);

  return (
    <CentredPage
      title={hasStudios ? 'Choose a studio' : 'You are not in a studio yet'}
      message={hasStudios ? undefined : 'Ask your studio owner for an invite'}
    >
      {profile?.studioIds.map((studioId) => (
        <StudioChoice key={studioId} userId={profile.id} studioId={studioId} />
      ))}
      <Button look="text" label="Sign out" onPress={leaving.run} isBusy={leaving.isBusy} />
    </CentredPage>
  );
}

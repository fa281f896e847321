import { type Href, router, useFocusEffect } from 'expo-router';

import { AccountFooter } from '@/components/auth/account-footer';
import { CentredPage } from '@/components/layout/centred-page';
import { WaitingInviteCard } from '@/components/people/waiting-invite-card';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { RowCard } from '@/components/ui/row-card';
import { Text } from '@/components/ui/text';
import { useStudioName } from '@/hooks/auth/use-studio-name';
import { useWaitingInvites } from '@/hooks/auth/use-waiting-invites';
import { useSessionStore } from '@/stores/session-store';
import { closeStudio } from '@/stores/studio-sync';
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
  const { invites, checking } = useWaitingInvites();
  const hasChoices = Boolean(profile?.studioIds.length) || invites.length > 0;
  useFocusEffect(closeStudio);

  return (
    <CentredPage
      title={hasChoices ? 'Choose a studio' : 'You are not in a studio yet'}
      message={hasChoices ? undefined : 'Ask your studio owner for an invite'}
      below={<AccountFooter />}
    >
      {invites.map((invite) => (
        <WaitingInviteCard key={invite.studioId} invite={invite} onDeclined={checking.run} />
      ))}
      {profile?.studioIds.map((studioId) => (
        <StudioChoice key={studioId} userId={profile.id} studioId={studioId} />
      ))}
      {checking.error ? <Notice message={checking.error} /> : null}
      {!hasChoices && (
        <Text tone="soft" className="-mt-3">
          Or set up your own, and invite your team
        </Text>
      )}
      <Button
        look={hasChoices ? 'outline' : 'solid'}
        icon="add"
        label="Create a studio"
        onPress={() => router.replace('/studios/new')}
      />
      <Button
        look="text"
        label="Check for invites"
        onPress={checking.run}
        isBusy={checking.isBusy}
        className="-my-2"
      />
    </CentredPage>
  );
}

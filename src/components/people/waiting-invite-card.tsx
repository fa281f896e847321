import { type Href, router } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useTask } from '@/hooks/use-task';
import { askToConfirm } from '@/stores/dialog-store';
import { call } from '@/stores/server-calls';
import { studioPath } from '@domain/contracts/paths';
import type { WaitingInvite } from '@domain/contracts/people';

type WaitingInviteCardProps = { invite: WaitingInvite; onDeclined: () => Promise<void> };

export function WaitingInviteCard({ invite, onDeclined }: WaitingInviteCardProps) {
  const { studioId, studioName, inviterName, role } = invite;

  const accepting = useTask(async () => {
    await call('acceptInvite', { studioId });
    router.replace(studioPath(studioId) as Href);
  });
  const declining = useTask(async () => {
    const isConfirmed = await askToConfirm({
      title: 'Decline this invite?',
      message: `To join ${studioName} later, you will need a new one.`,
      confirmLabel: 'Decline invite',
      isDestructive: true,
    });
    if (isConfirmed) await call('declineInvite', { studioId }).then(onDeclined);
  });

  return (
    <Notice
      accent="lavender"
      icon="mail-open-outline"
      message={`${inviterName} invited you to join ${studioName} as a studio ${role}.`}
    >
      <View className="flex-row gap-3">
        <Button
          look="outline"
          label="Decline"
          onPress={declining.run}
          isBusy={declining.isBusy}
          className="flex-1"
        />
        <Button
          label="Accept"
          onPress={accepting.run}
          isBusy={accepting.isBusy}
          className="flex-1"
        />
      </View>
    </Notice>
  );
}

import { Screen } from '@/components/layout/screen';
import { DepartureForm } from '@/components/people/departure-form';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useGo } from '@/hooks/use-go';
import { useRecords } from '@/hooks/use-records';
import { useStudio } from '@/hooks/use-studio';
import { showToast } from '@/services/feedback/toast';
import { call } from '@/stores/server-calls';
import { departFrom } from '@/stores/session-store';
import { studioOwnerIds } from '@domain/rules/approval';
import { lastOwnerMessage } from '@domain/rules/membership';

export function LeaveStudioScreen() {
  const { studio, me } = useStudio();
  const otherOwnerId = studioOwnerIds(useRecords('members')).find((id) => id !== me.id);
  const go = useGo();

  async function leave(heirId: string) {
    await departFrom(me.id, studio.id, () => call('leaveStudio', { heirId }));
    showToast(`You left ${studio.name}`);
  }

  return (
    <Screen title="Leave studio" backTo="settings">
      {otherOwnerId ? (
        <DepartureForm
          leaverId={me.id}
          defaultHeirId={otherOwnerId}
          buttonLabel="Leave this studio"
          question={{
            title: `Leave ${studio.name}?`,
            message: 'You lose access at once, and need a new invite to come back.',
            confirmLabel: 'Leave',
          }}
          onDepart={leave}
        />
      ) : (
        <Notice accent="gold" message={lastOwnerMessage(studio.name)}>
          <Button look="outline" label="Open members" onPress={() => go.to('settings/members')} />
        </Notice>
      )}
    </Screen>
  );
}

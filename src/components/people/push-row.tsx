import { ChoiceRow } from '@/components/ui/choice-row';
import { GroupRow } from '@/components/ui/row-group';
import { useStudio } from '@/hooks/use-studio';
import { useTask } from '@/hooks/use-task';
import { appServices } from '@/services/app-services';
import { requireOnline } from '@/stores/connection-store';
import { turnPushOff, turnPushOn, usePushStore } from '@/stores/push-store';
import { Refusal } from '@domain/contracts/errors';

const ROW = { icon: 'notifications-outline', title: 'Push notifications' } as const;
const BLOCKED = 'This device blocks them. The Notifications inbox still works.';

export function PushRow() {
  const { me } = useStudio();
  const status = usePushStore((state) => state.status);
  const switching = useTask(async (isOn: boolean) => {
    requireOnline();
    if (!isOn) return turnPushOff(me.id);
    if (!(await turnPushOn(me.id)))
      throw new Refusal(
        'permission-denied',
        'Allow notifications for Lintel on this device first.',
      );
  });

  if (!appServices().pushGateway)
    return (
      <GroupRow {...ROW} caption="Not set up in this build. The Notifications inbox still works." />
    );
  return (
    <ChoiceRow
      {...ROW}
      kind="switch"
      caption={status === 'refused' ? BLOCKED : 'Approvals, finished tasks and mentions.'}
      isOn={status === 'on'}
      onChange={switching.run}
    />
  );
}

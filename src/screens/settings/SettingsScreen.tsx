import { router } from 'expo-router';

import { Screen } from '@/components/layout/screen';
import { SettingsLink } from '@/components/people/settings-link';
import { StudioSettings } from '@/components/people/studio-settings';
import { WorkingSettings } from '@/components/people/working-settings';
import { Avatar } from '@/components/ui/avatar';
import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { useStudio } from '@/hooks/use-studio';
import { useTask } from '@/hooks/use-task';
import { isOnline } from '@/stores/connection-store';
import { askToConfirm } from '@/stores/dialog-store';
import { signOut } from '@/stores/session-store';

async function signOutWithCare() {
  const isSafe =
    isOnline() ||
    (await askToConfirm({
      title: 'Sign out while offline?',
      message: 'Drafts on this device are erased, and you cannot sign in until you reconnect.',
      confirmLabel: 'Sign out anyway',
      isDestructive: true,
    }));
  if (isSafe) await signOut();
}

export function SettingsScreen() {
  const { me, isStudioOwner } = useStudio();
  const leaving = useTask(signOutWithCare);

  return (
    <Screen title="Settings">
      <RowGroup>
        <SettingsLink
          page="profile"
          leading={<Avatar name={me.name} />}
          title={me.name}
          caption={me.email}
        />
      </RowGroup>
      <WorkingSettings />
      <StudioSettings />
      <Section title="Leaving">
        <RowGroup>
          <GroupRow icon="log-out-outline" title="Sign out" onPress={leaving.run} />
          <SettingsLink page="leave" icon="exit-outline" title="Leave studio" tone="red" />
          {isStudioOwner && (
            <SettingsLink
              page="delete-studio"
              icon="trash-outline"
              title="Delete studio"
              tone="red"
            />
          )}
          <GroupRow
            icon="person-remove-outline"
            title="Delete account"
            tone="red"
            onPress={() => router.push('/delete-account')}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}

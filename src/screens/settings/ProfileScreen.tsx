import { Screen } from '@/components/layout/screen';
import { NameForm } from '@/components/people/name-form';
import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { useStudio } from '@/hooks/use-studio';
import { useTask } from '@/hooks/use-task';
import { sendPasswordReset } from '@/services/auth/email-sign-in';
import { showToast } from '@/services/feedback/toast';
import { useSessionStore } from '@/stores/session-store';

export function ProfileScreen() {
  const { studio, me } = useStudio();
  const hasPassword = useSessionStore((state) => state.account?.providerIds.includes('password'));
  const resetting = useTask(async () => {
    await sendPasswordReset(me.email);
    showToast(`A link is on its way to ${me.email}`);
  });

  return (
    <Screen title="Profile" backTo="settings">
      <NameForm name={me.name} submitLabel="Save" onSaved={() => showToast('Name saved')} />
      <Section title="Account">
        <RowGroup>
          <GroupRow icon="mail-outline" label="Email" title={me.email} />
          <GroupRow icon="business-outline" label={studio.name} title={`Studio ${me.role}`} />
          {hasPassword && (
            <GroupRow
              icon="key-outline"
              title="Change password"
              caption="Emails you a link to choose a new one."
              onPress={resetting.run}
            />
          )}
        </RowGroup>
      </Section>
    </Screen>
  );
}

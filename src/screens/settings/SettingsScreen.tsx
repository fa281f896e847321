import { Screen } from '@/components/layout/screen';
import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { useGo } from '@/hooks/use-go';
import { useStudio } from '@/hooks/use-studio';
import { useTask } from '@/hooks/use-task';
import { signOut } from '@/stores/session-store';

export function SettingsScreen() {
  const { isStudioOwner } = useStudio();
  const go = useGo();
  const leaving = useTask(signOut);

  return (
    <Screen title="Settings">
      <RowGroup>
        {isStudioOwner && (
          <GroupRow
            icon="options-outline"
            title="Autonomy"
            onPress={() => go.to('settings/autonomy')}
          />
        )}
        <GroupRow icon="log-out-outline" title="Sign out" onPress={leaving.run} />
      </RowGroup>
    </Screen>
  );
}

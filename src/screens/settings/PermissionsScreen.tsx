import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import { Screen } from '@/components/layout/screen';
import { PermissionRow } from '@/components/people/permission-row';
import { PushRow } from '@/components/people/push-row';
import { Button } from '@/components/ui/button';
import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { useTask } from '@/hooks/use-task';
import { DEVICE_PERMISSIONS } from '@/services/device/permissions';

export function PermissionsScreen() {
  const opening = useTask(openSettings);
  return (
    <Screen title="Permissions" backTo="settings">
      <RowGroup>
        <PushRow />
        {DEVICE_PERMISSIONS.map((permission) => (
          <PermissionRow key={permission.name} permission={permission} />
        ))}
        <GroupRow
          icon="images-outline"
          title="Photos and files"
          caption="No permission is needed. Lintel sees only those that you pick."
        />
      </RowGroup>
      {Platform.OS === 'web' ? (
        <Text variant="caption">
          To allow something that is blocked, open the site settings beside the address bar.
        </Text>
      ) : (
        <Button look="outline" label="Open system settings" onPress={opening.run} />
      )}
    </Screen>
  );
}

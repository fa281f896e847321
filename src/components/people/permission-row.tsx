import { useAppState } from '@react-native-community/hooks';
import { useEffect, useState } from 'react';

import { Button } from '@/components/ui/button';
import { GroupRow } from '@/components/ui/row-group';
import { Tag } from '@/components/ui/tag';
import { useTask } from '@/hooks/use-task';
import type { DevicePermission, PermissionState } from '@/services/device/device-permission';
import { sentenceCase } from '@domain/rules/words';

const USES = {
  microphone: { icon: 'mic-outline', caption: 'Only while you hold the mic.' },
  camera: { icon: 'camera-outline', caption: 'For photos of rooms and sites.' },
} as const;

type PermissionRowProps = { permission: DevicePermission };

export function PermissionRow({ permission: { name, read, request } }: PermissionRowProps) {
  const [state, setState] = useState<PermissionState>();
  const appState = useAppState();
  const asking = useTask(() => request().then(read).then(setState));

  // Read again on coming back from the system's settings.
  useEffect(() => void read().then(setState, console.warn), [read, appState]);

  const marks = {
    granted: <Tag label="Allowed" accent="teal" />,
    denied: <Tag label="Blocked" accent="red" />,
    prompt: <Button look="text" label="Allow" onPress={asking.run} className="-my-1 -mr-3" />,
  };
  return <GroupRow {...USES[name]} title={sentenceCase(name)} trailing={state && marks[state]} />;
}

import { createElement } from 'react';

import { TARGET_SCREENS } from '@/screens/notifications/target-screens';
import { DeadEndScreen } from '@/screens/system/DeadEndScreen';
import { idField } from '@domain/schemas/fields';

type TargetScreenProps = { collection: string; id: string };

export function TargetScreen({ collection, id }: TargetScreenProps) {
  const screen = TARGET_SCREENS.get(collection);
  if (!screen || !idField.safeParse(id).success) return <DeadEndScreen reason="notFound" />;
  return createElement(screen, { key: id, id });
}

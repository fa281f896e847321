import { createElement } from 'react';

import { TARGET_SCREENS } from '@/screens/notifications/target-screens';
import { DeadEndScreen } from '@/screens/system/DeadEndScreen';

type TargetScreenProps = { collection: string; id: string };

export function TargetScreen({ collection, id }: TargetScreenProps) {
  const screen = TARGET_SCREENS.get(collection);
  return screen ? createElement(screen, { id }) : <DeadEndScreen reason="notFound" />;
}

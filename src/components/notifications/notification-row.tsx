import { View } from 'react-native';

import { RowCard } from '@/components/ui/row-card';
import type { IconName } from '@/constants/icons';
import type { Accent } from '@/constants/theme';
import { useStudio } from '@/hooks/use-studio';
import { formatMoment } from '@domain/rules/dates';
import { joinFacts } from '@domain/rules/words';
import type { StudioNotification } from '@domain/schemas/notification';

const KINDS: Record<StudioNotification['type'], { label: string; icon: IconName; accent: Accent }> =
  {
    approval_needed: { label: 'Approval', icon: 'hand-left-outline', accent: 'gold' },
    task_done: { label: 'Finished', icon: 'checkmark-done-outline', accent: 'teal' },
    mention: { label: 'Mention', icon: 'at-outline', accent: 'lavender' },
    assigned: { label: 'Assigned', icon: 'person-add-outline', accent: 'lavender' },
    changed: { label: 'Update', icon: 'create-outline', accent: 'sky' },
    alert: { label: 'Alert', icon: 'alert-circle-outline', accent: 'red' },
  };

type NotificationRowProps = {
  notification: StudioNotification;
  isSelected: boolean;
  onPress: () => void;
};

export function NotificationRow({ notification, isSelected, onPress }: NotificationRowProps) {
  const { studio, today } = useStudio();
  const { type, title, body, read, createdAt } = notification;
  const { label, icon, accent } = KINDS[type];

  return (
    <RowCard
      icon={icon}
      accent={read ? 'soft' : accent}
      eyebrow={joinFacts(label, formatMoment(studio.timeZone, createdAt, today))}
      title={title}
      caption={body}
      isSelected={isSelected}
      trailing={
        !read && (
          <View role="img" aria-label="Unread" className="size-2.5 rounded-full bg-lavender" />
        )
      }
      onPress={onPress}
    />
  );
}

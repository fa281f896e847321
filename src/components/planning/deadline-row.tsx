import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useDeadlineCaption } from '@/hooks/planning/use-deadline-caption';
import { useToggleDeadline } from '@/hooks/planning/use-toggle-deadline';
import { useGo } from '@/hooks/use-go';
import { useStudio } from '@/hooks/use-studio';
import { deadlineAccent } from '@/utils/deadline-accent';
import { pressOnSpace } from '@/utils/press-on-space';
import { describeDue } from '@domain/rules/deadline-words';
import type { Deadline } from '@domain/schemas/projects';

type DeadlineRowProps = {
  deadline: Deadline;
  hidesProject?: boolean;
  hidesDate?: boolean;
  isSelected?: boolean;
};

/** A tick box that completes the deadline, beside a button that opens it. */
export function DeadlineRow({ deadline, hidesProject, hidesDate, isSelected }: DeadlineRowProps) {
  const { id, title, done } = deadline;
  const { today } = useStudio();
  const caption = useDeadlineCaption(deadline, hidesProject);
  const toggling = useToggleDeadline(deadline);
  const go = useGo();
  const accent = deadlineAccent(deadline, today);

  return (
    <View
      className={`flex-row rounded-2xl border ${isSelected ? 'border-lavender/35 bg-lavender/10' : 'border-hairline bg-card'}`}
    >
      <Pressable
        role="checkbox"
        aria-label={title}
        aria-checked={done}
        {...pressOnSpace(() => void toggling.run())}
        className="w-14 items-center justify-center active:opacity-60"
      >
        <Icon name={done ? 'checkmark-circle' : 'ellipse-outline'} tone={accent} size={26} />
      </Pressable>
      <Pressable
        role="button"
        aria-current={isSelected || undefined}
        onPress={() => go.toRecord('deadlines', id)}
        className="flex-1 flex-row items-center gap-3 py-3 pr-4 active:opacity-70"
      >
        <View className="flex-1">
          <Text
            variant="title"
            tone={done ? 'soft' : 'ink'}
            numberOfLines={2}
            className={done ? 'line-through' : undefined}
          >
            {title}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {!hidesDate && (
              <Text variant="caption" tone={accent}>{`${describeDue(deadline, today)} · `}</Text>
            )}
            {caption}
          </Text>
        </View>
        <Icon name="chevron-forward" tone="faint" size={18} />
      </Pressable>
    </View>
  );
}

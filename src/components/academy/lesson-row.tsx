import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { GroupRow } from '@/components/ui/row-group';
import { useTask } from '@/hooks/use-task';
import { pressOnSpace } from '@/utils/press-on-space';
import { lessonMinutes } from '@domain/rules/academy';
import { joinFacts } from '@domain/rules/words';
import type { Lesson } from '@domain/schemas/academy';

type LessonRowProps = {
  lesson: Lesson;
  isDone: boolean;
  onTick: (isDone: boolean) => Promise<void>;
  onOpen: () => void;
};

export function LessonRow({ lesson, isDone, onTick, onOpen }: LessonRowProps) {
  const ticking = useTask(() => onTick(!isDone));

  return (
    <View className="flex-row items-center pl-2">
      <Pressable
        role="checkbox"
        aria-label={lesson.title}
        aria-checked={isDone}
        {...pressOnSpace(ticking.run)}
        className="size-11 items-center justify-center active:opacity-60"
      >
        <Icon
          name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
          tone={isDone ? 'teal' : 'faint'}
          size={26}
        />
      </Pressable>
      <View className="flex-1">
        <GroupRow
          title={lesson.title}
          caption={joinFacts(lesson.video ? 'Video' : 'Reading', `${lessonMinutes(lesson)} min`)}
          onPress={onOpen}
        />
      </View>
    </View>
  );
}

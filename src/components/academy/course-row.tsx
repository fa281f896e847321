import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/progress-bar';
import { RowCard } from '@/components/ui/row-card';
import type { ListedCourse } from '@/constants/academy/courses';
import { useGo } from '@/hooks/use-go';
import { courseProgress, lessonMinutes } from '@domain/rules/academy';
import { sumOf } from '@domain/rules/sum';
import { countOf, joinFacts } from '@domain/rules/words';

type CourseRowProps = { course: ListedCourse; doneIds: string[]; isSelected: boolean };

export function CourseRow({ course, doneIds, isSelected }: CourseRowProps) {
  const go = useGo();
  const { lessons } = course;
  const { doneCount, percent, nextLesson } = courseProgress(course, doneIds);
  const minutes = sumOf(lessons, lessonMinutes);

  return (
    <RowCard
      icon={course.icon}
      accent={course.accent}
      eyebrow={joinFacts(countOf(lessons.length, 'lesson'), `${minutes} min`)}
      title={course.title}
      caption={nextLesson ? `${doneCount} of ${lessons.length} done` : 'Completed'}
      isSelected={isSelected}
      onPress={() => go.to(`academy/${course.id}`)}
    >
      <View className="pt-2">
        <ProgressBar label="Course progress" percent={percent} />
      </View>
    </RowCard>
  );
}

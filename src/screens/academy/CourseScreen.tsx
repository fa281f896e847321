import { LessonRow } from '@/components/academy/lesson-row';
import { MissingLesson } from '@/components/academy/missing-lesson';
import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { COURSES } from '@/constants/academy/courses';
import { useLessonProgress } from '@/hooks/academy/use-lesson-progress';
import { useGo } from '@/hooks/use-go';
import { courseProgress } from '@domain/rules/academy';
import { countOf } from '@domain/rules/words';

type CourseScreenProps = { id: string };

export function CourseScreen({ id }: CourseScreenProps) {
  const go = useGo();
  const { doneIds, setDone } = useLessonProgress();
  const course = COURSES.find((each) => each.id === id);
  if (!course) return <MissingLesson />;

  const { doneCount, percent, nextLesson } = courseProgress(course, doneIds);
  const open = (lessonId: string) => go.to(`academy/${id}/${lessonId}`);

  return (
    <Screen eyebrow="Course" title={course.title} backTo="academy">
      <Card>
        <Text>{course.summary}</Text>
        <ProgressBar label="Course progress" percent={percent} />
        <Text variant="caption">
          {doneCount} of {countOf(course.lessons.length, 'lesson')} done
        </Text>
        {nextLesson && (
          <Button
            label={doneCount > 0 ? 'Continue course' : 'Start course'}
            onPress={() => open(nextLesson.id)}
          />
        )}
      </Card>
      <Section title="Lessons">
        <RowGroup>
          {course.lessons.map((lesson) => (
            <LessonRow
              key={lesson.id}
              lesson={lesson}
              isDone={doneIds.includes(lesson.id)}
              onTick={(isDone) => setDone(lesson.id, isDone)}
              onOpen={() => open(lesson.id)}
            />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}

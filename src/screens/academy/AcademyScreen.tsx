import { ContinueCard } from '@/components/academy/continue-card';
import { CourseRow } from '@/components/academy/course-row';
import { Screen } from '@/components/layout/screen';
import { Loaded } from '@/components/ui/loaded';
import { Section } from '@/components/ui/section';
import { COURSES } from '@/constants/academy/courses';
import { useLessonProgress } from '@/hooks/academy/use-lesson-progress';
import { useStudioRoute } from '@/hooks/use-studio-route';

export function AcademyScreen() {
  const { doneIds, load } = useLessonProgress();
  const selectedId = useStudioRoute()[1];

  return (
    <Screen title="Academy">
      <Loaded load={load} skeletonRows={2}>
        <ContinueCard doneIds={doneIds} />
      </Loaded>
      <Section title="Courses">
        {COURSES.map((course) => (
          <CourseRow
            key={course.id}
            course={course}
            doneIds={doneIds}
            isSelected={course.id === selectedId}
          />
        ))}
      </Section>
    </Screen>
  );
}

import type { Course, Lesson, LessonProgress } from '@domain/schemas/academy';

const WORDS_PER_MINUTE = 180;

/** The lessons that are ticked, the latest first. */
export function doneLessonIds(progress: readonly LessonProgress[]) {
  return progress
    .filter(({ done }) => done)
    .sort((a, b) => b.updatedAt - a.updatedAt)
    .map(({ lessonId }) => lessonId);
}

export function courseProgress({ lessons }: Course, doneIds: readonly string[]) {
  const open = lessons.filter(({ id }) => !doneIds.includes(id));
  const doneCount = lessons.length - open.length;
  return { doneCount, percent: (100 * doneCount) / lessons.length, nextLesson: open[0] };
}

/** The first open lesson of the course last worked on, or else of the first unfinished course. */
export function lessonToContinue(courses: readonly Course[], doneIds: readonly string[]) {
  const begun = doneIds.flatMap((doneId) =>
    courses.filter(({ lessons }) => lessons.some(({ id }) => id === doneId)),
  );
  for (const course of [...begun, ...courses]) {
    const { nextLesson } = courseProgress(course, doneIds);
    if (nextLesson) return { course, lesson: nextLesson };
  }
  return null;
}

export function lessonMinutes({ text, video }: Lesson) {
  return Math.ceil(text.split(/\s+/).length / WORDS_PER_MINUTE + (video?.durationSec ?? 0) / 60);
}

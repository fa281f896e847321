import { usePagedRecords } from '@/hooks/use-paged-records';
import { useStudio } from '@/hooks/use-studio';
import { saveLessonTick } from '@/stores/save-lesson-tick';
import { doneLessonIds } from '@domain/rules/academy';

/** Far more than there are lessons, so one page holds all of a user's ticks. */
const PAGE_SIZE = 200;

export function useLessonProgress() {
  const { me } = useStudio();
  const { records, load } = usePagedRecords(
    'lessonProgress',
    { where: [['userId', '==', me.id]] },
    PAGE_SIZE,
  );

  function setDone(lessonId: string, done: boolean) {
    const isFirst = !records.some((record) => record.lessonId === lessonId);
    return saveLessonTick({ lessonId, done, isFirst });
  }

  return { doneIds: doneLessonIds(records), setDone, load };
}

import { createDocument, updateDocument } from '@/services/records/write-record';
import { requireOnline } from '@/stores/connection-store';
import { requireOpenStudio } from '@/stores/copy-store';
import { collectionPath } from '@domain/collections';
import { lessonProgressId } from '@domain/schemas/academy';

type Tick = { lessonId: string; done: boolean; isFirst: boolean };

export async function saveLessonTick({ lessonId, done, isFirst }: Tick) {
  requireOnline();
  const { userId, studioId } = requireOpenStudio();
  const path = `${collectionPath(studioId, 'lessonProgress')}/${lessonProgressId(userId, lessonId)}`;
  await (isFirst
    ? createDocument(path, { userId, lessonId, done })
    : updateDocument(path, { done }));
}

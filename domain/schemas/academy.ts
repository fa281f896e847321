import { z } from 'zod';

import { idField, recordShape } from '@domain/schemas/fields';

export type Lesson = {
  /** Unique across courses, and never reused: progress is stored under it. */
  id: string;
  title: string;
  /** Markdown. Under a video, it says in words what the video shows. */
  text: string;
  /** `media` is a file bundled with the app. */
  video?: { media: number; durationSec: number };
};

export type Course = { id: string; title: string; summary: string; lessons: Lesson[] };

export const lessonProgressSchema = z.object({
  ...recordShape,
  userId: idField,
  lessonId: idField,
  done: z.boolean(),
});
export type LessonProgress = z.infer<typeof lessonProgressSchema>;

/** The rules require this id, so a user has one document a lesson. */
export function lessonProgressId(userId: string, lessonId: string) {
  return `${userId}_${lessonId}`;
}

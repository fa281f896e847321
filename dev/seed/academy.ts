import type { Demo } from '@dev/seed/demo';
import { lessonProgressId } from '@domain/schemas/academy';

const DONE_LESSONS = {
  nora: [
    'assistant-questions',
    'assistant-chores',
    'assistant-approvals',
    'assistant-voice',
    'fees-rate',
  ],
  tomas: ['assistant-questions', 'assistant-chores'],
};

export async function seedAcademy({ addAll }: Demo) {
  await addAll(
    'lessonProgress',
    Object.entries(DONE_LESSONS).flatMap(([userId, lessonIds]) =>
      lessonIds.map((lessonId) => ({
        id: lessonProgressId(userId, lessonId),
        userId,
        lessonId,
        done: true,
      })),
    ),
  );
}

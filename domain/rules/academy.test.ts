import { expect, test } from 'vitest';

import { courseProgress, doneLessonIds, lessonToContinue } from '@domain/rules/academy';

const course = (id) => ({ id, lessons: [1, 2, 3, 4].map((number) => ({ id: id + number })) });
const courses = [course('a'), course('b')];

test('progress counts only the ticks of that course', () => {
  expect(courseProgress(courses[0], ['a1', 'b1', 'a3', 'withdrawn'])).toEqual({
    doneCount: 2,
    percent: 50,
    nextLesson: { id: 'a2' },
  });
});

test('a lesson whose tick was taken back is open again', () => {
  const progress = [
    { lessonId: 'a1', done: true, updatedAt: 1 },
    { lessonId: 'a2', done: false, updatedAt: 3 },
    { lessonId: 'b1', done: true, updatedAt: 2 },
  ];
  expect(doneLessonIds(progress)).toEqual(['b1', 'a1']);
});

test.each([
  [[], 'a1'],
  [['b1', 'a1'], 'b2'],
  [['a3'], 'a1'],
  [['b4', 'b3', 'b2', 'b1', 'a1'], 'a2'],
  [['a4', 'a3', 'a2', 'a1'], 'b1'],
  [['a1', 'a2', 'a3', 'a4', 'b1', 'b2', 'b3', 'b4'], undefined],
])('after %j, Continue opens %s', (doneIds, lessonId) => {
  expect(lessonToContinue(courses, doneIds)?.lesson.id).toBe(lessonId);
});

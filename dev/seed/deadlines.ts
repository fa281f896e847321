import type { Demo } from '@dev/seed/demo';

const OPEN = [
  ['Joinery details', 'tanner-row', -2, 'nora'],
  ['Counter stone sample', 'moreau-bakery', -1, 'tomas'],
  ['Mock-up room review', 'saltmarsh', 1, 'nora'],
  ['Lighting layout', 'moreau-bakery', 3, 'tomas'],
  ['Planning submission', 'mill-lane', 4, 'priya'],
  ['Renew indemnity insurance', null, 6, 'nora'],
  ['Fire strategy sign-off', 'saltmarsh', 10, 'callum'],
  ['Return fabric samples', null, 10, 'tomas'],
  ['Bat survey report', 'mill-lane', 13, 'priya'],
  ['Roof inspection', 'tanner-row', 18, 'nora'],
  ['Shopfront consent', 'moreau-bakery', 21, 'tomas'],
  ['Tender package', 'saltmarsh', 33, 'nora'],
  ['Practical completion', 'tanner-row', 95, 'nora'],
] as const;

const DONE = [
  ['Steelwork inspection', 'tanner-row', -3, 'nora'],
  ['Client presentation', 'moreau-bakery', -9, 'tomas'],
  ['Measured survey', 'mill-lane', -45, 'priya'],
  ['Final certificate', 'kiln-yard', -30, 'nora'],
] as const;

export function seedDeadlines({ addAll, day }: Demo) {
  return addAll(
    'deadlines',
    [...OPEN, ...DONE].map(([title, projectId, dueIn, ownerId], index) => ({
      id: `deadline-${index}`,
      title,
      projectId,
      dueAt: day(dueIn),
      ownerId,
      done: index >= OPEN.length,
    })),
  );
}

import type { Demo } from '@dev/seed/demo';

const PHASES = [
  ['Schematic Design', 15],
  ['Design Development', 20],
  ['Construction Documents', 40],
  ['Procurement', 5],
  ['Construction', 20],
] as const;

const PROJECTS = [
  ['tanner-row', 'Tanner Row House', 'whitlock', 'active', [100, 100, 100, 100, 35], 330, 'nora'],
  ['saltmarsh', 'Saltmarsh Hotel', 'adeyemi', 'active', [100, 100, 60, 0, 0], 240, 'nora'],
  ['moreau-bakery', 'Moreau Bakery', 'moreau', 'active', [100, 80, 10, 0, 0], 120, 'tomas'],
  ['mill-lane', 'Mill Lane Barn', 'kjaer', 'active', [90, 15, 0, 0, 0], 70, 'priya'],
  ['kiln-yard', 'Kiln Yard Gallery', 'castellan', 'done', [100, 100, 100, 100, 100], 380, 'nora'],
] as const;

export async function seedProjects({ addAll, ago, day }: Demo) {
  await addAll(
    'projects',
    PROJECTS.map(([id, name, clientId, status, percents, daysAgo, ownerId]) => ({
      id,
      name,
      clientId,
      status,
      ownerId,
      dealId: id,
      createdAt: ago(daysAgo),
      phases: PHASES.map(([phase, share], index) => ({
        id: `phase-${index}`,
        name: phase,
        share,
        percent: percents[index] ?? 0,
      })),
    })),
  );
  await addAll('deadlines', [
    { title: 'Planning submission', projectId: 'mill-lane', dueAt: day(4), ownerId: 'priya' },
    { title: 'Joinery details', projectId: 'tanner-row', dueAt: day(-2) },
  ]);
}

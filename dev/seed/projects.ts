import { seedDeadlines } from '@dev/seed/deadlines';
import type { Demo } from '@dev/seed/demo';
import { seedProjectFiles } from '@dev/seed/project-files';
import { templatePhases } from '@domain/rules/project-templates';

const PROJECTS = [
  ['tanner-row', 'Tanner Row House', 'whitlock', 'active', [100, 100, 100, 100, 35], 330, 'nora'],
  ['saltmarsh', 'Saltmarsh Hotel', 'adeyemi', 'active', [100, 100, 60, 0, 0], 240, 'nora'],
  ['moreau-bakery', 'Moreau Bakery', 'moreau', 'active', [100, 80, 10, 0, 0], 120, 'tomas'],
  ['mill-lane', 'Mill Lane Barn', 'kjaer', 'active', [90, 15, 0, 0, 0], 70, 'priya'],
  ['kiln-yard', 'Kiln Yard Gallery', 'castellan', 'done', [100, 100, 100, 100, 100], 380, 'nora'],
] as const;

const SITES = {
  'tanner-row': '14 Tanner Row, Bath',
  saltmarsh: '2 The Quay, Lymington',
  'moreau-bakery': '61 Corn Street, Bristol',
  'mill-lane': 'Mill Lane, Bruton',
  'kiln-yard': 'Kiln Yard, Frome',
};

export async function seedProjects(demo: Demo) {
  const { addAll, ago } = demo;
  await addAll('projects', [
    ...PROJECTS.map(([id, name, clientId, status, percents, daysAgo, ownerId]) => ({
      id,
      name,
      clientId,
      status,
      ownerId,
      dealId: id,
      siteAddress: SITES[id],
      createdAt: ago(daysAgo),
      phases: templatePhases('aia').map((phase, index) => ({
        ...phase,
        percent: percents[index] ?? 0,
      })),
    })),
    {
      id: 'paragon-flat',
      name: 'Paragon Flat',
      status: 'archived',
      ownerId: 'callum',
      siteAddress: '5 The Paragon, Bath',
      createdAt: ago(395),
      phases: templatePhases('interior').map((phase) => ({ ...phase, percent: 100 })),
    },
  ]);
  await Promise.all([seedDeadlines(demo), seedProjectFiles(demo)]);
}

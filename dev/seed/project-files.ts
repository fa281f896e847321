import type { Demo } from '@dev/seed/demo';
import { drawPlan } from '@dev/seed/plan-drawing';
import { drawSitePicture } from '@dev/seed/site-pictures';
import { mediaPath } from '@domain/contracts/paths';
import { requireMedia } from '@server/services/media/require-media';

const PLANS = [
  [
    'tanner-row',
    'Ground floor plan, rev C',
    12,
    'nora',
    ['Kitchen', 'Garden room', 'Hall', 'Sitting room'],
  ],
  [
    'tanner-row',
    'First floor plan, rev B',
    40,
    'callum',
    ['Bedroom', 'Bathroom', 'Landing', 'Study'],
  ],
  ['saltmarsh', 'Typical suite', 6, 'nora', ['Bedroom', 'Terrace', 'Lobby', 'Bathroom']],
  ['moreau-bakery', 'Shop layout', 9, 'tomas', ['Bakehouse', 'Store', 'Counter', 'Café']],
  [
    'mill-lane',
    'Measured survey',
    45,
    'priya',
    ['Threshing floor', 'Byre', 'Tack room', 'Cart shed'],
  ],
] as const;

const NOTES = [
  [
    'tanner-row',
    3,
    'nora',
    ['lintel', 'rafters'],
    'Steel lintel is in over the garden opening, with 150 mm bearing each side. Props stay until Jürgen has seen the padstones. Rafters are up on the extension.',
  ],
  [
    'tanner-row',
    17,
    'callum',
    [],
    'Met Helen and the contractor. Agreed to move the rooflight 300 mm east to clear the purlin. No change to cost.',
  ],
  [
    'moreau-bakery',
    5,
    'tomas',
    ['studs'],
    'Trial partition set out for the bakehouse. The floor falls 25 mm towards the street, so the counter plinth needs scribing.',
  ],
] as const;

export async function seedProjectFiles({ add, ago, day, ports, studio }: Demo) {
  async function store(
    ownerId: string,
    recordId: string,
    name: string,
    mime: string,
    bytes: Buffer,
  ) {
    const path = mediaPath(studio.id, ownerId, recordId, name);
    await requireMedia(ports).write(path, bytes, mime);
    return { path, name, mime, sizeBytes: bytes.length };
  }

  const documents = PLANS.map(async ([projectId, name, daysAgo, ownerId, rooms], index) => {
    const id = `document-${index}`;
    const file = await store(
      ownerId,
      id,
      `${name}.pdf`,
      'application/pdf',
      await drawPlan(name, rooms),
    );
    await add('documents', { id, projectId, name, file, ownerId, createdAt: ago(daysAgo) });
  });
  const notes = NOTES.map(async ([projectId, daysAgo, ownerId, scenes, text], index) => {
    const id = `note-${index}`;
    const photos = await Promise.all(
      scenes.map(async (scene) =>
        store(ownerId, id, `${scene}.jpg`, 'image/jpeg', await drawSitePicture(scene)),
      ),
    );
    await add('notes', {
      id,
      projectId,
      day: day(-daysAgo),
      text,
      photos,
      ownerId,
      createdAt: ago(daysAgo),
    });
  });
  await Promise.all([...documents, ...notes]);
}

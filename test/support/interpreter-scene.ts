import { expect } from 'vitest';

import { interpret } from '@server/services/assistant/interpreter/interpret';
import type { Scene } from '@server/services/assistant/interpreter/scene';
import { memorySchema, type Request } from '@server/services/assistant/memory';

const me = { id: 'freya', name: 'Freya Lund', role: 'owner', active: true };
const SCENE = {
  studio: { name: 'Lund', timeZone: 'Europe/Dublin', currency: 'EUR' },
  me,
  members: [me, { id: 'will', name: 'Will Ashby', role: 'member', active: true }],
  today: '2026-10-13',
  memory: memorySchema.parse({}),
  hasAttachments: false,
  leads: [
    { id: 'lead', name: 'Gate Lodge', status: 'new', source: '', createdAt: 0 },
    { id: 'other', name: 'Salt Store', status: 'new', source: '', createdAt: 0 },
  ],
  contacts: [{ id: 'june', name: 'June Carver', company: '', email: 'june@carver.example' }],
  deals: [
    {
      id: 'deal',
      title: 'Hotel spa',
      stage: 'proposal',
      value: 100,
      currency: 'EUR',
      contactId: 'june',
      expectedClose: null,
    },
  ],
  projects: [
    {
      id: 'project',
      name: 'Glebe House',
      clientId: 'june',
      status: 'active',
      phases: [{ id: 'one', name: 'Detailing', percent: 0 }],
    },
  ],
  deadlines: [
    {
      id: 'deadline',
      title: 'Fire certificate',
      projectId: 'project',
      dueAt: '2026-10-08',
      done: false,
    },
  ],
  documents: [],
} as unknown as Scene;

export function stepsOf(text: string, pins: Request['pins'] = []) {
  const { steps } = interpret({ text, pins }, SCENE);
  expect(steps.length).toBeGreaterThan(0);
  return steps;
}

export function changesIn(text: string) {
  return stepsOf(text).filter(
    (step) => typeof step !== 'string' && !/^(find|describe|show|brief)/.test(step.tool),
  );
}

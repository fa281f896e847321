import { expect } from 'vitest';

import { interpret } from '@server/services/assistant/interpreter/interpret';
import { type Step } from '@server/services/assistant/interpreter/respond';
import { isChange, type Scene } from '@server/services/assistant/interpreter/scene';
import {
  memorySchema,
  type Request,
  withoutOpenQuestions,
} from '@server/services/assistant/memory';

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

/** Several messages make one conversation, of which the last is answered. */
export function stepsOf(said: string | string[], pins: Request['pins'] = []) {
  let { memory } = SCENE;
  let steps: Step[] = [];
  for (const text of [said].flat()) {
    const read = interpret({ text, pins }, { ...SCENE, memory });
    memory = { ...withoutOpenQuestions(memory), ...read.memory };
    steps = read.steps;
  }
  expect(steps.length).toBeGreaterThan(0);
  return steps;
}

export function changesIn(said: string | string[]) {
  return stepsOf(said).filter(isChange);
}

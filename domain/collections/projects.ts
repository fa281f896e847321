import type { CollectionSpec } from '@domain/collections/spec';
import { formatDay } from '@domain/rules/dates';
import { formatBytes, joinFacts, sentenceCase } from '@domain/rules/words';
import {
  type DeadlineFields,
  deadlineFields,
  deadlineSchema,
  type DocumentFields,
  documentFields,
  documentSchema,
  type NoteFields,
  noteFields,
  noteSchema,
  type ProjectFields,
  projectFields,
  projectSchema,
} from '@domain/schemas/projects';

export const projectsCollections = {
  projects: {
    schema: projectSchema,
    noun: 'project',
    titleField: 'name',
    readers: 'members',
    caching: 'whole',
    route: 'projects',
    links: [
      { field: 'clientId', to: 'contacts', onDelete: 'unlink' },
      { field: 'dealId', to: 'deals', onDelete: 'unlink' },
    ],
    editable: {
      fields: projectFields,
      blank: (): ProjectFields => ({
        name: '',
        clientId: null,
        dealId: null,
        status: 'active',
        siteAddress: '',
        phases: [],
      }),
      labels: {
        name: 'Name',
        clientId: 'Client',
        dealId: 'Deal',
        status: 'Status',
        siteAddress: 'Site address',
        phases: 'Phases',
      },
      formats: {
        status: (project: ProjectFields) => sentenceCase(project.status),
        phases: (project: ProjectFields) =>
          project.phases
            .map(({ name, percent, share }) => `${name}: ${percent}% done, ${share}% of the fee`)
            .join('\n'),
      },
    },
  },
  deadlines: {
    schema: deadlineSchema,
    noun: 'deadline',
    titleField: 'title',
    readers: 'members',
    caching: 'whole',
    route: 'planning',
    links: [{ field: 'projectId', to: 'projects', onDelete: 'unlink' }],
    editable: {
      fields: deadlineFields,
      blank: (): DeadlineFields => ({ title: '', projectId: null, dueAt: '', done: false }),
      labels: { title: 'Title', projectId: 'Project', dueAt: 'Due', done: 'Status' },
      formats: {
        dueAt: (deadline: DeadlineFields) => formatDay(deadline.dueAt),
        done: (deadline: DeadlineFields) => (deadline.done ? 'Done' : 'Open'),
      },
    },
  },
  documents: {
    schema: documentSchema,
    noun: 'document',
    titleField: 'name',
    readers: 'members',
    caching: 'whole',
    route: 'projects/documents',
    links: [{ field: 'projectId', to: 'projects', onDelete: 'delete' }],
    editable: {
      fields: documentFields,
      blank: (): Partial<DocumentFields> => ({ name: '' }),
      labels: { name: 'Name', projectId: 'Project', file: 'File' },
      formats: {
        file: ({ file }: DocumentFields) => joinFacts(file.name, formatBytes(file.sizeBytes)),
      },
    },
  },
  notes: {
    schema: noteSchema,
    noun: 'site note',
    titleField: 'text',
    readers: 'members',
    caching: 'paged',
    route: 'projects/notes',
    links: [{ field: 'projectId', to: 'projects', onDelete: 'delete' }],
    editable: {
      fields: noteFields,
      blank: (): NoteFields => ({ projectId: '', day: '', text: '', photos: [] }),
      labels: { projectId: 'Project', day: 'Date', text: 'Note', photos: 'Photos' },
      formats: {
        day: (note: NoteFields) => formatDay(note.day),
        photos: (note: NoteFields) => note.photos.map(({ name }) => name).join('\n'),
      },
    },
  },
} as const satisfies Record<string, CollectionSpec>;

import type { IconName } from '@/constants/icons';
import type { WholeCollection } from '@domain/collections';
import type { Mention } from '@domain/schemas/conversations';

export const MENTION_KINDS = {
  member: { collection: 'members', heading: 'Colleagues', icon: 'person-circle-outline' },
  project: { collection: 'projects', heading: 'Projects', icon: 'business-outline' },
  client: { collection: 'contacts', heading: 'Clients', icon: 'person-outline' },
  lead: { collection: 'leads', heading: 'Leads', icon: 'flash-outline' },
  deal: { collection: 'deals', heading: 'Deals', icon: 'briefcase-outline' },
} as const satisfies Record<
  Mention['type'],
  { collection: WholeCollection; heading: string; icon: IconName }
>;

export const EXAMPLE_PROMPTS = [
  'Brief me',
  'What is due this week?',
  'How many leads do I have?',
  'What can you do?',
];

import type { Role } from '@domain/schemas/studio';

export const ROLE_CAPTIONS: Record<Role, string> = {
  owner: 'Also sees finance, approves mail, and manages the members and the studio.',
  member: 'Works with clients, projects, visuals and the assistant. Sees no finance.',
};

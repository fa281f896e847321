import { archiveArea } from '@server/handlers/archive';
import type { AnyArea } from '@server/handlers/area';
import { assistantArea } from '@server/handlers/assistant';
import { conversationsArea } from '@server/handlers/conversations';
import { coreArea } from '@server/handlers/core';
import { crmArea } from '@server/handlers/crm';
import { financeArea } from '@server/handlers/finance';
import { marketingArea } from '@server/handlers/marketing';
import { peopleArea } from '@server/handlers/people';
import { projectsArea } from '@server/handlers/projects';
import { visualsArea } from '@server/handlers/visuals';

export const AREAS: AnyArea[] = [
  coreArea,
  assistantArea,
  conversationsArea,
  crmArea,
  financeArea,
  marketingArea,
  peopleArea,
  projectsArea,
  visualsArea,
  archiveArea,
];

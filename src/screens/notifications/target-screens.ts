import type { ComponentType } from 'react';

import { ActionScreen } from '@/screens/actions/ActionScreen';
import { ConversationScreen } from '@/screens/assistant/ConversationScreen';
import { ContactScreen } from '@/screens/crm/ContactScreen';
import { DealScreen } from '@/screens/crm/DealScreen';
import { LeadScreen } from '@/screens/crm/LeadScreen';
import { InvoiceScreen } from '@/screens/finance/InvoiceScreen';
import { PieceScreen } from '@/screens/marketing/PieceScreen';
import { DeadlineScreen } from '@/screens/planning/DeadlineScreen';
import { DocumentScreen } from '@/screens/projects/DocumentScreen';
import { NoteScreen } from '@/screens/projects/NoteScreen';
import { ProjectScreen } from '@/screens/projects/ProjectScreen';
import { AssetScreen } from '@/screens/visuals/AssetScreen';
import type { CollectionName } from '@domain/collections';

type DetailScreen = ComponentType<{ id: string }>;

/** The records that open beside the inbox when it is wide. Any other target opens in its own section. */
export const TARGET_SCREENS: ReadonlyMap<string, DetailScreen> = new Map<
  CollectionName,
  DetailScreen
>([
  ['actions', ActionScreen],
  ['conversations', ConversationScreen],
  ['leads', LeadScreen],
  ['contacts', ContactScreen],
  ['deals', DealScreen],
  ['projects', ProjectScreen],
  ['documents', DocumentScreen],
  ['notes', NoteScreen],
  ['deadlines', DeadlineScreen],
  ['assets', AssetScreen],
  ['marketingPieces', PieceScreen],
  ['invoices', InvoiceScreen],
]);

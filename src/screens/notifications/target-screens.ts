import type { ComponentType } from 'react';

import { ActionScreen } from '@/screens/actions/ActionScreen';
import { LeadScreen } from '@/screens/crm/LeadScreen';
import type { CollectionName } from '@domain/collections';

type DetailScreen = ComponentType<{ id: string }>;

/** The records that open beside the inbox when it is wide. Any other target opens in its own section. */
export const TARGET_SCREENS: ReadonlyMap<string, DetailScreen> = new Map<
  CollectionName,
  DetailScreen
>([
  ['actions', ActionScreen],
  ['leads', LeadScreen],
]);

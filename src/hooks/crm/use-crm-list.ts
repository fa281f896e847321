import { useEffectEvent, useLayoutEffect } from 'react';

import { useStudioRoute } from '@/hooks/use-studio-route';
import { useViewState } from '@/hooks/use-view-state';
import { CRM_LISTS, type CrmList } from '@domain/schemas/crm';

/** The list that shows. It follows the open record, so that a link to a deal shows it among the deals. */
export function useCrmList() {
  const [list, setList] = useViewState<CrmList>('crm/list', 'leads');
  const [, routePart] = useStudioRoute();
  const routeList = CRM_LISTS.find((name) => name === routePart);
  const follow = useEffectEvent(setList);

  useLayoutEffect(() => {
    if (routeList) follow(routeList);
  }, [routeList]);

  return [list, setList] as const;
}

import type { ComponentProps } from 'react';

import { GroupRow } from '@/components/ui/row-group';
import { useGo } from '@/hooks/use-go';
import { useIsWide } from '@/hooks/use-is-wide';
import { useStudioRoute } from '@/hooks/use-studio-route';

type SettingsLinkProps = ComponentProps<typeof GroupRow> & { page: string };

/** A row that opens `settings/{page}`, and is marked while that shows beside the list. */
export function SettingsLink({ page, ...row }: SettingsLinkProps) {
  const go = useGo();
  const isWide = useIsWide();
  const [, openPage] = useStudioRoute();
  return (
    <GroupRow
      {...row}
      isSelected={isWide && openPage === page}
      onPress={() => go.to(`settings/${page}`)}
    />
  );
}

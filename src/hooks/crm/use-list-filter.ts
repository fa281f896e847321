import { useStudio } from '@/hooks/use-studio';
import { useViewState } from '@/hooks/use-view-state';
import type { CrmList } from '@domain/schemas/crm';

type Choices<Status> = { search: string; isMineOnly: boolean; status?: Status };

const NO_CHOICES = { search: '', isMineOnly: false };

/** A list's search, its "Mine" switch, and its status or stage. */
export function useListFilter<Status = never>(list: CrmList) {
  const { me } = useStudio();
  const [choices, setChoices] = useViewState<Choices<Status>>(`crm/${list}`, NO_CHOICES);
  return {
    ...choices,
    ownerId: choices.isMineOnly ? me.id : undefined,
    change: (part: Partial<Choices<Status>>) => setChoices({ ...choices, ...part }),
    clear: () => setChoices(NO_CHOICES),
  };
}

export type ListFilter = Omit<ReturnType<typeof useListFilter<never>>, 'status'>;

import { useStudio } from '@/hooks/use-studio';
import { useViewStore } from '@/stores/view-store';

/** Like `useState`, for a list's search or filter, which must outlive a rotation that moves the list. */
export function useViewState<T>(name: string, initial: T) {
  const { studio, me } = useStudio();
  const key = `${me.id}/${studio.id}/${name}`;
  const stored = useViewStore((state) => state[key]) as T | undefined;
  return [
    stored === undefined ? initial : stored,
    (value: T) => useViewStore.setState({ [key]: value }),
  ] as const;
}

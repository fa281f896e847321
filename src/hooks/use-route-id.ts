import { useLocalSearchParams } from 'expo-router';

/** The `[id]` of a record's route. */
export function useRouteId() {
  return useLocalSearchParams<{ id: string }>().id;
}

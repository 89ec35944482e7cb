import { useLocalSearchParams } from 'expo-router';

/** The `[id]` in the screen's address, shaped as an endpoint's `params`. */
export function useRouteId(): { id: string } {
  return { id: useLocalSearchParams<{ id: string }>().id };
}

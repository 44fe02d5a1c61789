import { useNavigationState, useRoute } from '@react-navigation/native';

/**
 * A tab skips its queries while this is false, so that a sale logged elsewhere does not pay for
 * the period that it shows. Unlike `useIsFocused`, it stays true under the sale form.
 */
export function useIsTabSelected(): boolean {
  const route = useRoute();
  return useNavigationState(state => state.routes[state.index]?.key === route.key);
}

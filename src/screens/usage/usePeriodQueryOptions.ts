import { useIsFocused } from '@react-navigation/native';

/**
 * Makes a query run only while its screen is focused, because every request invalidates it, and
 * again at each focus, because a period moves at midnight.
 */
export function usePeriodQueryOptions() {
  return { skip: !useIsFocused(), refetchOnMountOrArgChange: true };
}

import type { Dashboard } from '../../api/schema';
import { useOfflineClock } from '../../hooks/useOfflineClock';
import { getLocalEnd } from '../../utils/events';

/** Omits the polls and events that have ended while the app is offline. */
export function useCurrentItems(dashboard: Dashboard | undefined) {
  const { hasPassedOffline } = useOfflineClock();
  return {
    polls: dashboard?.polls.filter(({ closesAt }) => !hasPassedOffline(closesAt)) ?? [],
    events: dashboard?.events.filter((event) => !hasPassedOffline(getLocalEnd(event))) ?? [],
  };
}

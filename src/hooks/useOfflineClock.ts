import dayjs from 'dayjs';
import { useEffect, useReducer } from 'react';
import { selectIsOnline } from '../reducers/connectivity';
import { useAppSelector } from './useStore';

const RENDER_INTERVAL_MS = 15_000;

/**
 * Re-renders as time passes, which keeps a countdown current. Online, the server decides what has
 * ended, because the phone's clock can be wrong.
 */
export function useOfflineClock() {
  const isOnline = useAppSelector(selectIsOnline);
  const [, renderAgain] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    const timer = setInterval(renderAgain, RENDER_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return {
    hasPassedOffline: (instant: dayjs.ConfigType) => !isOnline && dayjs().isAfter(instant),
  };
}

import dayjs from 'dayjs';
import { useEffect, useState } from 'react';
import { useGetOwnMuteQuery } from '../api/discussions';
import type { Mute } from '../api/schema';

// Timers pause while the phone sleeps, so one timeout for the whole mute would fire late.
const MAX_TIMEOUT_MS = 30_000;

/** Returns `mute` until its end time and null afterwards, with or without a connection. */
export function useUnexpiredMute(mute: Mute | null | undefined): Mute | null {
  const [checkedAt, setCheckedAt] = useState(Date.now);
  const unexpiredMute = mute && dayjs(checkedAt).isBefore(mute.until) ? mute : null;

  useEffect(() => {
    if (!unexpiredMute) return undefined;
    const timeoutMs = Math.min(dayjs(unexpiredMute.until).diff(), MAX_TIMEOUT_MS);
    const timer = setTimeout(() => setCheckedAt(Date.now()), timeoutMs);
    return () => clearTimeout(timer);
  }, [checkedAt, unexpiredMute]);

  return unexpiredMute;
}

export function useActiveMute(communityId: string): Mute | null {
  return useUnexpiredMute(useGetOwnMuteQuery(communityId).currentData);
}

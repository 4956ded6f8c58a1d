import dayjs from 'dayjs';
import { useGetOwnMuteQuery } from '../api/discussions';
import type { Mute } from '../api/schema';

/** Ignores a cached mute that has ended. */
export function useActiveMute(communityId: string): Mute | null {
  const { currentData: mute } = useGetOwnMuteQuery(communityId);
  return mute && dayjs().isBefore(mute.until) ? mute : null;
}

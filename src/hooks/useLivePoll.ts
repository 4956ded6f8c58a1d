import { useGetPollQuery } from '../api/polls';
import { selectIsPollCurrent } from '../reducers/socket';
import { useAppSelector } from './useStore';
import { useWatchedCounts } from './useWatchedCounts';

/** Queries a poll and follows its turnout. A poll that the socket has sent needs no request. */
export function useLivePoll(pollId: string) {
  const isCurrent = useAppSelector((state) => selectIsPollCurrent(state, pollId));
  const query = useGetPollQuery(pollId, { refetchOnMountOrArgChange: !isCurrent });
  useWatchedCounts('poll.updated', query.currentData?.communityId, pollId);
  return query;
}

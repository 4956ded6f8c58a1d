import type { PollDetail } from '../../api/schema';
import { usePrint } from '../../hooks/usePrint';

export function usePrintBlankBallot(poll: PollDetail) {
  return usePrint(`/polls/${poll.id}/blank-ballot`, poll.question).print;
}

import type { PollDetail, PollResults } from '../../../api/schema';
import { i18n } from '../../../i18n';
import { getKindDefinition } from '../kinds';
import type { Verdict } from '../results/verdicts';

/** Below quorum, "No quorum" replaces a decision but only precedes a summary such as the median. */
export function listVerdicts(poll: PollDetail, results: PollResults): Verdict[] {
  if (results.ballotCount === 0) {
    return [
      {
        style: 'undecided',
        title: i18n.t('results.noVotes'),
        detail: i18n.t('results.noVotesMessage'),
      },
    ];
  }
  const { buildVerdict, listRows } = getKindDefinition(poll.kind).result;
  const verdict = buildVerdict(poll, results, listRows(poll, results));
  if (results.quorumReached !== false) return [verdict];

  const noQuorumVerdict: Verdict = {
    style: 'undecided',
    title: i18n.t('results.noQuorum'),
    detail: i18n.t(poll.meetingId ? 'meetingVotes.noQuorumDetail' : 'results.noQuorumDetail'),
  };
  return verdict.style === 'summary' ? [noQuorumVerdict, verdict] : [noQuorumVerdict];
}

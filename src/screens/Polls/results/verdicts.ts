import type { PollDetail, PollResults, RankedTally } from '../../../api/schema';
import { i18n } from '../../../i18n';
import { formatNumber, formatPercent } from '../../../i18n/formatNumbers';
import { joinDetails } from '../../../i18n/joinDetails';
import { sumNumbers } from '../../../utils/numbers';
import { formatEstimate, getOptionLabel } from '../pollOptions';
import { getDecidingRound, listResultRows } from './resultRows';

export type Verdict = {
  style: 'winner' | 'summary' | 'passed' | 'failed' | 'undecided';
  title: string;
  detail: string;
};

function describeWinners(poll: PollDetail, results: PollResults, winnerIds: string[]): Verdict {
  const [winnerId] = winnerIds;
  const labels = joinDetails(...winnerIds.map((id) => getOptionLabel(poll, id)));
  if (!winnerId) {
    return {
      style: 'undecided',
      title: i18n.t('results.noWinner'),
      detail: i18n.t('results.noWinnerDetail'),
    };
  }
  if (winnerIds.length > 1) {
    return { style: 'undecided', title: i18n.t('results.tie'), detail: labels };
  }
  const winnerRow = listResultRows(poll, results).find(({ id }) => id === winnerId);
  return { style: 'winner', title: labels, detail: winnerRow?.valueText ?? '' };
}

function describeRankedWin({ rounds }: RankedTally): string {
  const { voteCounts, tieBreak } = getDecidingRound(rounds);
  const counts = Object.values(voteCounts);
  const votes = Math.max(...counts);
  if (tieBreak?.roundNumber === null) return i18n.t('results.tiedByLot', { votes });
  if (tieBreak) return i18n.t('results.tiedByRound', { votes, round: tieBreak.roundNumber });
  return i18n.t('results.rankedWin', { round: rounds.length, votes, count: sumNumbers(counts) });
}

function describeTally(poll: PollDetail, results: PollResults): Verdict {
  const { tally, ballotCount } = results;
  switch (tally.kind) {
    case 'yes_no':
    case 'yes_no_abstain':
      return {
        style: tally.passed ? 'passed' : 'failed',
        title: tally.passed ? i18n.t('results.passed') : i18n.t('results.notPassed'),
        detail: i18n.t(`results.thresholds.${tally.threshold}`),
      };
    case 'ranked':
      return {
        style: 'winner',
        title: getOptionLabel(poll, tally.winnerId ?? ''),
        detail: describeRankedWin(tally),
      };
    case 'likert':
      return {
        style: 'summary',
        title: i18n.t('results.agreeShare', {
          share: formatPercent(tally.agreeCount / ballotCount),
        }),
        detail: i18n.t('results.disagreeShare', {
          share: formatPercent(tally.disagreeCount / ballotCount),
        }),
      };
    case 'numeric_estimate':
      return {
        style: 'summary',
        title: formatEstimate(poll, tally.median ?? 0),
        detail: i18n.t('results.median', {
          minimum: formatNumber(tally.minimum ?? 0),
          maximum: formatNumber(tally.maximum ?? 0),
        }),
      };
    case 'open_text':
      return {
        style: 'summary',
        title: i18n.t('results.answerCount', { count: ballotCount }),
        detail: i18n.t('pollKinds.open_text.hint'),
      };
    default:
      return describeWinners(poll, results, tally.winnerIds);
  }
}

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
  const verdict = describeTally(poll, results);
  if (results.quorumReached !== false) return [verdict];

  const noQuorumVerdict: Verdict = {
    style: 'undecided',
    title: i18n.t('results.noQuorum'),
    detail: i18n.t('results.noQuorumDetail'),
  };
  return verdict.style === 'summary' ? [noQuorumVerdict, verdict] : [noQuorumVerdict];
}

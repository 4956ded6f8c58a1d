import type { MeetingDetail, PollDetail, PollSummary } from '../../api/schema';
import { i18n } from '../../i18n';
import { formatPercent } from '../../i18n/formatNumbers';
import { joinDetails } from '../../i18n/joinDetails';

/** The first ballot, in the app or on paper, locks a poll's wording. */
export function hasBallots(poll: PollDetail): boolean {
  return poll.ballotCount > 0 || poll.issuedPaperCount > 0;
}

/** Prefers the results, so that the turnout agrees with the counts beside it. */
export function getTurnout({ results, ballotCount }: PollDetail): number {
  return results ? results.ballotCount + results.spoiledCount : ballotCount;
}

export function formatTurnout(poll: PollSummary, ballotCount = poll.ballotCount): string {
  const { electorate, eligibleCount } = poll;
  const key = electorate === 'households' ? 'electorates.householdTurnout' : 'polls.turnout';
  return i18n.t(key, { ballotCount, eligibleCount });
}

export function describeAttendance({
  presentCount,
  proxyCount,
  quorumCount,
}: Pick<MeetingDetail, 'presentCount' | 'proxyCount' | 'quorumCount'>): string {
  return joinDetails(
    i18n.t('attendance.presentTotal', { presentCount }),
    proxyCount > 0 && i18n.t('attendance.proxyTotal', { proxyCount }),
    quorumCount !== null && i18n.t('attendance.quorumRule', { quorumCount }),
  );
}

export function describeQuorum(poll: PollDetail): string | undefined {
  if (poll.meetingVote && poll.status !== 'draft') {
    const { proxyCount } = poll.meetingVote;
    return describeAttendance({
      presentCount: poll.eligibleCount - proxyCount,
      proxyCount,
      quorumCount: poll.quorumCount,
    });
  }
  if (poll.requiredBallotCount !== null) {
    return i18n.t('quorum.countRule', { count: poll.requiredBallotCount });
  }
  if (poll.quorumPercent === null) return undefined;
  return i18n.t('results.quorumRule', { share: formatPercent(poll.quorumPercent / 100) });
}

/** For a meeting's poll, which has voters only if the chair opened it. */
export function describeCancellation({ eligibleCount }: { eligibleCount: number }): string {
  return eligibleCount > 0 ? i18n.t('polls.cancelled') : i18n.t('meetingVotes.notHeld');
}

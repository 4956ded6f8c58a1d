import dayjs from 'dayjs';
import type { MeetingDetail, VoteSummary } from '../../api/schema';
import { i18n } from '../../i18n';

const CHECK_IN_LEAD_HOURS = 2;

/** People arrive before the start, because the chair waits for a quorum. */
export function isCheckInTime({ status, startsAt }: MeetingDetail): boolean {
  const isImminent = dayjs().add(CHECK_IN_LEAD_HOURS, 'hour').isAfter(startsAt);
  return status === 'in_progress' || (status === 'planned' && isImminent);
}

export function isActiveMeeting({ status }: MeetingDetail): boolean {
  return status === 'planned' || status === 'in_progress';
}

export function listVotes({ items }: MeetingDetail): VoteSummary[] {
  return items.flatMap(({ votes }) => votes);
}

export function getCurrentIndex({ items, currentItemId }: MeetingDetail): number {
  return items.findIndex(({ id }) => id === currentItemId);
}

export function hasPendingAmendment(motion: VoteSummary, votes: VoteSummary[]): boolean {
  return votes.some(
    ({ motionId, status }) =>
      motionId === motion.id && status !== 'closed' && status !== 'cancelled',
  );
}

/** A motion waits for its amendments, and the amendments of a withdrawn motion lapse. */
export function canOpenVote(vote: VoteSummary, votes: VoteSummary[]): boolean {
  const hasLapsed = votes.some(({ id, isAmendable }) => id === vote.motionId && !isAmendable);
  const waitsForCount = votes.some(
    ({ motionId, status }) => motionId && motionId === vote.motionId && status === 'counting',
  );
  return (
    vote.status === 'draft' && !hasLapsed && !waitsForCount && !hasPendingAmendment(vote, votes)
  );
}

export function describeVoteType({
  kind,
  motionId,
  isAmended,
}: Pick<VoteSummary, 'kind' | 'motionId' | 'isAmended'>): string {
  if (motionId) return i18n.t('amendments.name');
  if (isAmended) return i18n.t('amendments.amendedMotion');
  const isMotion = kind === 'yes_no' || kind === 'yes_no_abstain';
  return isMotion ? i18n.t('meetingVotes.motion') : i18n.t(`pollKinds.${kind}.name`);
}

export function areRulesLocked(meeting: MeetingDetail): boolean {
  return listVotes(meeting).some(({ eligibleCount }) => eligibleCount > 0);
}

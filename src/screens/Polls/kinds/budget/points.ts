import type { PollDetail } from '../../../../api/schema';
import { i18n } from '../../../../i18n';
import { parseNonNegativeInteger } from '../../../../utils/numbers';
import type { BallotDraft } from '../../ballots/ballotDraft';

/** Returns undefined if the typed text is not a whole number. An empty field is zero points. */
export function readPoints(draft: BallotDraft, optionId: string): number | undefined {
  return parseNonNegativeInteger(draft.pointTexts[optionId]?.trim() || '0').value;
}

export function sumPoints(poll: PollDetail, draft: BallotDraft): number {
  return poll.options.reduce((sum, { id }) => sum + (readPoints(draft, id) ?? 0), 0);
}

export function formatRemainingPoints(remaining: number): string {
  return remaining < 0
    ? i18n.t('ballots.pointsOver', { count: -remaining })
    : i18n.t('ballots.pointsLeft', { count: remaining });
}

import type { PollDetail } from '../../../../api/schema';
import { parseNonNegativeInteger } from '../../../../utils/numbers';
import type { BallotDraft } from '../../ballots/ballotDraft';

/** Returns undefined if the typed text is not a whole number. An empty field is zero points. */
export function readPoints(draft: BallotDraft, optionId: string): number | undefined {
  return parseNonNegativeInteger(draft.pointTexts[optionId]?.trim() || '0').value;
}

export function sumPoints(poll: PollDetail, draft: BallotDraft): number {
  return poll.options.reduce((sum, { id }) => sum + (readPoints(draft, id) ?? 0), 0);
}

import type { PollDetail } from '../../../api/schema';
import { i18n } from '../../../i18n';
import { joinDetails } from '../../../i18n/joinDetails';
import { formatOption, getOptionLabel } from '../pollOptions';
import type { Answer } from './ballotDraft';

/** Has no answer while the draft is incomplete. `errorMessage` says why, unless that is obvious. */
export type AnswerResult = { answer?: Answer; errorMessage?: string };

export function requireEveryOption(
  poll: PollDetail,
  entries: object,
  answer: Answer,
): AnswerResult {
  const count = poll.options.filter(({ id }) => !(id in entries)).length;
  return count === 0 ? { answer } : { errorMessage: i18n.t('ballots.unanswered', { count }) };
}

/** One line per answered option, in the poll's order. */
export function formatEntries<Value>(
  poll: PollDetail,
  entries: Record<string, Value>,
  formatValue: (value: Value) => string,
): string {
  const lines = poll.options.flatMap((option) => {
    const value = entries[option.id];
    return value === undefined ? [] : joinDetails(formatOption(option), formatValue(value));
  });
  return lines.join('\n');
}

export function formatSelection(poll: PollDetail, optionIds: string[]): string {
  return joinDetails(...optionIds.map((id) => getOptionLabel(poll, id)));
}

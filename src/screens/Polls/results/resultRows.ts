import type { Feedback, PollDetail } from '../../../api/schema';
import { i18n } from '../../../i18n';
import { formatNumber, formatPercent } from '../../../i18n/formatNumbers';
import { joinDetails } from '../../../i18n/joinDetails';
import { getShare } from '../../../utils/numbers';
import type { Availability } from '../ballots/ballotDraft';

/** One line of a result, for both the charts and the shared summary. */
export type ResultRow = { id: string; label: string; valueText: string; share: number };

export function formatVotes(count: number, total: number): string {
  return joinDetails(i18n.t('results.voteCount', { count }), formatPercent(getShare(count, total)));
}

export function formatChoiceCount(choice: Availability | Feedback['vote'], count: number): string {
  return `${i18n.t(`ballots.choices.${choice}`)}\u00a0${formatNumber(count)}`;
}

export function formatResultRow({ label, valueText }: ResultRow): string {
  return i18n.t('results.row', { label, value: valueText });
}

export function listCountRows(
  poll: PollDetail,
  counts: Record<string, number>,
  total: number,
  formatCount: typeof formatVotes,
): ResultRow[] {
  const rows = poll.options.flatMap(({ id, label }) => {
    const count = counts[id];
    return count === undefined
      ? []
      : { id, label, valueText: formatCount(count, total), share: getShare(count, total) };
  });
  return rows.sort((first, second) => second.share - first.share);
}

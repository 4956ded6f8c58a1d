import type { PollDetail } from '../../../api/schema';
import { i18n } from '../../../i18n';
import { isolateDirection, isRtlText } from '../../../utils/text';
import { getOptionLabel } from '../pollOptions';
import type { Verdict } from '../results/verdicts';

type SeatOutcome = { seatCount: number; electedIds: string[]; tiedIds: string[] };

const MAX_TITLE_NAME_COUNT = 3;

/** Hermes has no Intl.ListFormat. */
export function formatOptionNames(poll: PollDetail, optionIds: string[]): string {
  const names = optionIds
    .map((id) => getOptionLabel(poll, id))
    .map((name) => (i18n.dir() === 'rtl' || isRtlText(name) ? isolateDirection(name) : name));
  if (names.length < 2) return names.join('');
  const others = names.slice(0, -1).join(i18n.t('seats.nameSeparator'));
  return i18n.t('seats.names', { others, last: names.at(-1) });
}

function describeVacancies(poll: PollDetail, { seatCount, electedIds, tiedIds }: SeatOutcome) {
  if (tiedIds.length === 0) return i18n.t('seats.unfilled');
  const isLastSeat = seatCount - electedIds.length === 1;
  const names = formatOptionNames(poll, tiedIds);
  return i18n.t(isLastSeat ? 'seats.tiedForLastSeat' : 'seats.tiedForSeats', { names });
}

/** `winDetail` appears below the winners' names, if all seats are filled. */
export function buildSeatVerdict(
  poll: PollDetail,
  outcome: SeatOutcome,
  winDetail?: string,
): Verdict {
  const { seatCount, electedIds } = outcome;
  const style = electedIds.length > 0 ? 'winner' : 'undecided';
  const summary = i18n.t('seats.filled', { filled: electedIds.length, total: seatCount });
  if (electedIds.length < seatCount) {
    return { style, title: summary, detail: describeVacancies(poll, outcome) };
  }
  const names = formatOptionNames(poll, electedIds);
  if (seatCount > MAX_TITLE_NAME_COUNT) return { style, title: summary, detail: names };
  return { style, title: names, detail: winDetail ?? summary };
}

import type {
  Feedback,
  MotionAnswer,
  MotionTally,
  PollDetail,
  PollResults,
  Round,
} from '../../../api/schema';
import { i18n } from '../../../i18n';
import { formatNumber, formatPercent } from '../../../i18n/formatNumbers';
import { joinDetails } from '../../../i18n/joinDetails';
import { getShare, sumNumbers } from '../../../utils/numbers';
import type { Availability } from '../ballots/ballotDraft';
import { getLikertLabel, getOptionLabel, MAX_SCORE } from '../pollOptions';

/** One line of a result, for both the charts and the shared summary. */
export type ResultRow = { id: string; label: string; valueText: string; share: number };

/** Omits the round that follows a tie of the last two options, in which the winner is alone. */
export function listContestedRounds(rounds: Round[]): Round[] {
  return rounds.filter((round) => Object.keys(round.voteCounts).length > 1);
}

export function getDecidingRound(rounds: Round[]): Round {
  return listContestedRounds(rounds).at(-1) ?? { voteCounts: {}, exhaustedCount: 0 };
}

function formatVotes(count: number, total: number): string {
  return joinDetails(i18n.t('results.voteCount', { count }), formatPercent(getShare(count, total)));
}

function formatPoints(count: number, total: number): string {
  return joinDetails(
    i18n.t('results.pointCount', { count }),
    formatPercent(getShare(count, total)),
  );
}

function formatChoiceCount(choice: Availability | Feedback['vote'], count: number): string {
  return `${i18n.t(`ballots.choices.${choice}`)} ${formatNumber(count)}`;
}

function listCountRows(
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

function listMotionRows(tally: MotionTally, ballotCount: number): ResultRow[] {
  const counts = { yes: tally.yesCount, no: tally.noCount, abstain: tally.abstainCount };
  const choices: MotionAnswer['choice'][] =
    tally.kind === 'yes_no' ? ['yes', 'no'] : ['yes', 'no', 'abstain'];
  return choices.map((id) => ({
    id,
    label: i18n.t(`ballots.choices.${id}`),
    valueText: formatNumber(counts[id]),
    share: getShare(counts[id], ballotCount),
  }));
}

export function listResultRows(poll: PollDetail, { tally, ballotCount }: PollResults): ResultRow[] {
  const buildRow = (id: string, share: number, ...details: string[]) => ({
    id,
    share,
    label: getOptionLabel(poll, id),
    valueText: joinDetails(...details),
  });

  switch (tally.kind) {
    case 'single_choice':
    case 'multiple_choice':
    case 'approval':
      return listCountRows(poll, tally.voteCounts, ballotCount, formatVotes);
    case 'ranked': {
      const { voteCounts } = getDecidingRound(tally.rounds);
      return listCountRows(poll, voteCounts, sumNumbers(Object.values(voteCounts)), formatVotes);
    }
    case 'budget':
      return listCountRows(poll, tally.points, tally.totalPoints, formatPoints);
    case 'yes_no':
    case 'yes_no_abstain':
      return listMotionRows(tally, ballotCount);
    case 'scoring':
      return tally.options.map(({ optionId, mean }) =>
        buildRow(
          optionId,
          (mean ?? 0) / MAX_SCORE,
          i18n.t('results.mean', { mean: formatNumber(mean ?? 0, 2) }),
        ),
      );
    case 'likert':
      return tally.distribution.map((count, index) => ({
        id: String(index + 1),
        label: getLikertLabel(index + 1),
        valueText: formatVotes(count, ballotCount),
        share: getShare(count, ballotCount),
      }));
    case 'date':
      return tally.slots.map((slot) =>
        buildRow(
          slot.optionId,
          getShare(slot.yesCount, ballotCount),
          formatChoiceCount('yes', slot.yesCount),
          formatChoiceCount('maybe', slot.maybeCount),
          formatChoiceCount('no', slot.noCount),
        ),
      );
    case 'feature_feedback':
      return tally.options.map((option) =>
        buildRow(
          option.optionId,
          getShare(option.upCount, ballotCount),
          formatChoiceCount('up', option.upCount),
          formatChoiceCount('down', option.downCount),
        ),
      );
    case 'numeric_estimate':
    case 'open_text':
      return [];
  }
}

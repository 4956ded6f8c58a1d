import type { StvTally } from '../../../../api/schema';
import { i18n } from '../../../../i18n';
import { listCountRows, type ResultRow } from '../../results/resultRows';
import type { Verdict } from '../../results/verdicts';
import { buildSeatVerdict } from '../../seats/seatVerdict';
import type { PollOf } from '../definition';
import { findExclusionIndex, listWinnersBelowQuota } from './stages';

/** The final totals of the options that were not excluded. */
export function listStvRows(
  poll: PollOf<'ranked'>,
  tally: StvTally,
  ballotCount: number,
): ResultRow[] {
  const finalTotals = tally.stages.at(-1)?.voteTotals ?? {};
  const rows = listCountRows(poll, finalTotals, ballotCount, (count) =>
    i18n.t('results.voteCount', { count }),
  );
  return rows.filter(({ id }) => findExclusionIndex(tally, id) === tally.stages.length);
}

export function buildStvVerdict(
  poll: PollOf<'ranked'>,
  tally: StvTally,
  ballotCount: number,
): Verdict {
  const outcome = { seatCount: poll.config.seatCount, electedIds: tally.winnerIds, tiedIds: [] };
  if (listWinnersBelowQuota(tally).length > 0) return buildSeatVerdict(poll, outcome);
  const quotaDetail = i18n.t('seats.stv.eachNeeded', { quota: tally.quota, total: ballotCount });
  return buildSeatVerdict(poll, outcome, quotaDetail);
}

import type { RankedTally } from '../../../../api/schema';
import { i18n } from '../../../../i18n';
import { formatNumber } from '../../../../i18n/formatNumbers';
import { joinDetails } from '../../../../i18n/joinDetails';
import { sumNumbers } from '../../../../utils/numbers';
import { LABEL_OPTIONS } from '../../editor/optionEditors';
import { getOptionLabel } from '../../pollOptions';
import { formatVotes, listCountRows } from '../../results/resultRows';
import { checkSeatCount, parseSeatCount, readSeatCount } from '../../seats/seatValues';
import type { PollKindDefinition } from '../definition';
import { RankedBallot } from './RankedBallot';
import { RankedResult } from './RankedResult';
import { getDecidingRound, listLotDraws } from './rounds';
import { listStvLotDraws } from './stages';
import { buildStvVerdict, listStvRows } from './stvSummary';

function describeRankedWin({ rounds }: RankedTally): string {
  const { voteCounts, tieBreak } = getDecidingRound(rounds);
  const counts = Object.values(voteCounts);
  const votes = Math.max(...counts);
  if (tieBreak?.roundNumber === null) return i18n.t('results.tiedByLot', { votes });
  if (tieBreak) return i18n.t('results.tiedByRound', { votes, round: tieBreak.roundNumber });
  return i18n.t('results.rankedWin', { round: rounds.length, votes, count: sumNumbers(counts) });
}

export const rankedKind: PollKindDefinition<'ranked'> = {
  icon: 'podium',
  group: 'decide',
  editor: {
    options: LABEL_OPTIONS,
    checkConfig: checkSeatCount,
    buildConfig: ({ kind, seatCount }) => ({ kind, seatCount: parseSeatCount(seatCount) }),
    readConfig: readSeatCount,
  },
  ballot: {
    Fields: RankedBallot,
    buildAnswer: (_poll, { optionIds }) =>
      optionIds.length > 0 ? { answer: { kind: 'ranked', optionIds } } : {},
    readAnswer: ({ optionIds }) => ({ optionIds }),
    formatAnswer: (poll, { optionIds }) =>
      optionIds
        .map((id, index) => joinDetails(formatNumber(index + 1), getOptionLabel(poll, id)))
        .join('\n'),
  },
  seats: { getCount: ({ seatCount }) => seatCount },
  result: {
    Chart: RankedResult,
    listRows(poll, { tally, ballotCount }) {
      if (tally.stv) return listStvRows(poll, tally.stv, ballotCount);
      const { voteCounts } = getDecidingRound(tally.rounds);
      return listCountRows(poll, voteCounts, sumNumbers(Object.values(voteCounts)), formatVotes);
    },
    listLotDraws: ({ tally }) =>
      tally.stv ? listStvLotDraws(tally.stv) : listLotDraws(tally.rounds),
    hasBltExport: true,
    describeSeatMethod: () => ({
      name: i18n.t('seats.stv.method'),
      explanation: i18n.t('seats.stv.explanation'),
    }),
    buildVerdict(poll, { tally, ballotCount }) {
      if (tally.stv) return buildStvVerdict(poll, tally.stv, ballotCount);
      const title = getOptionLabel(poll, tally.winnerId ?? '');
      return { style: 'winner', title, detail: describeRankedWin(tally) };
    },
  },
};

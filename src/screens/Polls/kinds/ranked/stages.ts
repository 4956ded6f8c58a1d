import type { PollDetail, PollOption, StvTally, StvTransfer } from '../../../../api/schema';
import { i18n } from '../../../../i18n';
import type { LotDraw } from '../../lots';
import { formatOptionNames } from '../../seats/seatVerdict';

/** The precision of the count. */
export const STV_FRACTION_DIGITS = 5;

/** Returns `stages.length` for an option that is never excluded. */
export function findExclusionIndex({ stages }: StvTally, optionId: string): number {
  const index = stages.findIndex(
    ({ transfer }) => transfer?.reason === 'exclusion' && transfer.optionId === optionId,
  );
  return index === -1 ? stages.length : index;
}

/** Returns -1 for a loser. A winner below the quota is elected in the last stage. */
export function findElectionIndex({ stages, winnerIds }: StvTally, optionId: string): number {
  const index = stages.findIndex(({ electedIds }) => electedIds.includes(optionId));
  return index === -1 && winnerIds.includes(optionId) ? stages.length - 1 : index;
}

export function listWinnersBelowQuota({ stages, winnerIds }: StvTally): string[] {
  return winnerIds.filter((id) => !stages.some(({ electedIds }) => electedIds.includes(id)));
}

/** The winners in order of election, then the others by how long they lasted. */
export function sortByOutcome(options: PollOption[], tally: StvTally): PollOption[] {
  const getRank = ({ id }: PollOption) =>
    tally.winnerIds.includes(id)
      ? tally.winnerIds.indexOf(id)
      : options.length + tally.stages.length - findExclusionIndex(tally, id);
  return [...options].sort((first, second) => getRank(first) - getRank(second));
}

export function listStvLotDraws({ stages }: StvTally): LotDraw[] {
  return stages.flatMap(({ transfer }) =>
    transfer?.tieBreak?.roundNumber === null
      ? { tiedIds: transfer.tieBreak.tiedIds, drawnId: transfer.optionId }
      : [],
  );
}

function describeTransfer(poll: PollDetail, { optionId, reason, votes }: StvTransfer): string {
  const name = formatOptionNames(poll, [optionId]);
  if (reason === 'exclusion') return i18n.t('seats.stv.exclusion', { name });
  return i18n.t('seats.stv.surplus', {
    name,
    votes: i18n.t('results.voteCount', { count: votes }),
  });
}

function describeTieBreak(poll: PollDetail, { tieBreak }: StvTransfer): string | undefined {
  if (!tieBreak) return undefined;
  const names = formatOptionNames(poll, tieBreak.tiedIds);
  if (tieBreak.roundNumber === null) return i18n.t('seats.stv.tieByLot', { names });
  return i18n.t('seats.stv.tieByRound', { names, round: tieBreak.roundNumber });
}

export function describeStage(poll: PollDetail, tally: StvTally, stageIndex: number): string {
  const { transfer, electedIds = [] } = tally.stages[stageIndex] ?? {};
  const unopposedIds = stageIndex === tally.stages.length - 1 ? listWinnersBelowQuota(tally) : [];
  const sentences = [
    transfer ? describeTransfer(poll, transfer) : i18n.t('seats.stv.firstChoices'),
    transfer && describeTieBreak(poll, transfer),
    electedIds.length > 0 &&
      i18n.t('seats.stv.reachedQuota', { names: formatOptionNames(poll, electedIds) }),
    unopposedIds.length > 0 &&
      i18n.t('seats.stv.unopposed', { names: formatOptionNames(poll, unopposedIds) }),
  ];
  return sentences.filter(Boolean).join(' ');
}

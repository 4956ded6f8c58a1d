import type { Round } from '../../../../api/schema';
import type { LotDraw } from '../../lots';

/** Omits the round that follows a tie of the last two options, in which the winner is alone. */
export function listContestedRounds(rounds: Round[]): Round[] {
  return rounds.filter((round) => Object.keys(round.voteCounts).length > 1);
}

export function getDecidingRound(rounds: Round[]): Round {
  return listContestedRounds(rounds).at(-1) ?? { voteCounts: {}, exhaustedCount: 0 };
}

export function listLotDraws(rounds: Round[]): LotDraw[] {
  return rounds.flatMap(({ tieBreak, eliminatedId }) =>
    tieBreak?.roundNumber === null && eliminatedId
      ? { tiedIds: tieBreak.tiedIds, drawnId: eliminatedId }
      : [],
  );
}

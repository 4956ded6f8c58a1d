import type { Round } from '../../../../api/schema';

/** Omits the round that follows a tie of the last two options, in which the winner is alone. */
export function listContestedRounds(rounds: Round[]): Round[] {
  return rounds.filter((round) => Object.keys(round.voteCounts).length > 1);
}

export function getDecidingRound(rounds: Round[]): Round {
  return listContestedRounds(rounds).at(-1) ?? { voteCounts: {}, exhaustedCount: 0 };
}

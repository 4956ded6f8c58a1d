import type { PollDetail } from '../../../api/schema';

export type Runoff = { optionIds: string[]; seatCount: number };

/** The options that a closed election left tied, and the seats that remain for them. */
export function findRunoff({ status, config, results }: PollDetail): Runoff | undefined {
  const tally = results?.tally;
  if (status !== 'closed' || !('seatCount' in config) || !tally || !('seatCount' in tally)) {
    return undefined;
  }
  const { seatCount, winnerIds, tiedIds } = tally;
  const electedCount = winnerIds.length - tiedIds.length;
  return tiedIds.length > 0
    ? { optionIds: tiedIds, seatCount: seatCount - electedCount }
    : undefined;
}

import type { SeatDefinition } from './definition';

/** The seats of the kinds that elect the highest totals. */
export const PLURALITY_SEATS: SeatDefinition<'approval' | 'multiple_choice'> = {
  getCount: ({ seatCount }) => seatCount,
  findRunoff({ tally: { seatCount, winnerIds, tiedIds } }) {
    if (tiedIds.length === 0) return undefined;
    const electedCount = winnerIds.length - tiedIds.length;
    return { optionIds: tiedIds, seatCount: seatCount - electedCount };
  },
};

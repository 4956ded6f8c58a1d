import type { PollDetail } from '../../../api/schema';
import { addWeeks, countWeeksUntilFuture } from '../../../utils/dates';
import { buildNewPollValues, type PollValues } from '../editor/pollValues';
import { convertToPollValues } from './convertToPollValues';

/** A new poll with the content and rules of `poll`, and the default voting period. */
export function buildDuplicateValues(poll: PollDetail): PollValues {
  const values = convertToPollValues(poll);
  const { opensLater, opensAt, closesAt } = buildNewPollValues(poll.communityId);
  const weekCount = Math.max(
    ...values.slots.map(({ startsAt }) => countWeeksUntilFuture(startsAt)),
  );
  const slots = values.slots.map((slot) => addWeeks(slot, weekCount));
  return { ...values, slots, opensLater, opensAt, closesAt, agendaItemId: undefined };
}

import type { PollDetail } from '../../../api/schema';
import { i18n } from '../../../i18n';
import { NEW_TEXT_VALUES } from '../../../utils/translationValues';
import { buildNewPollValues, type PollValues } from '../editor/pollValues';
import { findRunoff } from '../seats/runoff';
import { convertToPollValues } from './convertToPollValues';

/** A new poll under the rules of `poll`, between its tied options. */
export function buildRunoffValues(poll: PollDetail): PollValues {
  const newValues = buildNewPollValues(poll.communityId);
  const runoff = findRunoff(poll);
  if (!runoff) return newValues;

  const values = convertToPollValues(poll);
  const isTiedByIndex = poll.options.map(({ id }) => runoff.optionIds.includes(id));
  return {
    ...values,
    question: i18n.t('seats.runoffQuestion', { question: values.question }),
    options: values.options.filter((_, index) => isTiedByIndex[index]),
    description: '',
    ...NEW_TEXT_VALUES,
    seatCount: String(runoff.seatCount),
    maxChoices: String(runoff.seatCount),
    opensAt: newValues.opensAt,
    closesAt: newValues.closesAt,
  };
}

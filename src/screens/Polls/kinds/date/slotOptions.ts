import type { OptionContent } from '../../../../api/schema';
import { buildEveningSpan, formatCalendarDate } from '../../../../utils/dates';
import { addFieldError } from '../../../../utils/validation';
import { findDuplicateError, type OptionEditor } from '../../editor/optionEditors';
import type { PollValues } from '../../editor/pollValues';
import { formatOption } from '../../pollOptions';
import { SlotFields } from './SlotFields';

function buildSlots({ slots, hasAllDaySlots }: PollValues): OptionContent[] {
  return slots.map((slot) =>
    hasAllDaySlots
      ? { label: '', date: formatCalendarDate(slot.startsAt) }
      : { label: '', ...slot },
  );
}

export const SLOT_OPTIONS: OptionEditor = {
  Fields: SlotFields,
  checkOptions(values, context) {
    const labels = buildSlots(values).map(formatOption);
    for (const index of labels.keys()) {
      addFieldError(context, ['slots', index, 'startsAt'], findDuplicateError(labels, index));
    }
  },
  buildOptions: buildSlots,
  readOptions: (options) => ({
    hasAllDaySlots: options.every(({ date }) => date),
    slots: options.map(({ date, startsAt, endsAt }) =>
      startsAt && endsAt ? { startsAt, endsAt } : buildEveningSpan(date),
    ),
  }),
};

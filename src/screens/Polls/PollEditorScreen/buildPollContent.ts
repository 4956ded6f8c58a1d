import type { OptionContent, PollContent } from '../../../api/schema';
import { formatCalendarDate } from '../../../utils/dates';
import { parseDecimal, parseNonNegativeInteger } from '../../../utils/numbers';
import { hasOptionLabels, type PollValues } from './pollValues';

function buildConfig(values: PollValues): PollContent['config'] {
  const { kind } = values;
  switch (kind) {
    case 'yes_no':
    case 'yes_no_abstain':
      return { kind, threshold: values.threshold };
    case 'multiple_choice':
      return { kind, max: parseNonNegativeInteger(values.maxChoices).value ?? 0 };
    case 'budget':
      return { kind, total: parseNonNegativeInteger(values.budgetTotal).value ?? 0 };
    case 'numeric_estimate':
      return {
        kind,
        unit: values.unit,
        min: parseDecimal(values.minimum).value,
        max: parseDecimal(values.maximum).value,
      };
    default:
      return { kind };
  }
}

export function buildOptions({
  kind,
  options,
  slots,
  hasAllDaySlots,
}: PollValues): OptionContent[] {
  if (hasOptionLabels(kind)) return options;
  if (kind !== 'date') return [];
  return slots.map((slot) =>
    hasAllDaySlots
      ? { label: '', date: formatCalendarDate(slot.startsAt) }
      : { label: '', ...slot },
  );
}

export function buildPollContent(values: PollValues): PollContent {
  const { kind, question, description, anonymous, liveResults, closesAt } = values;
  return {
    kind,
    question,
    description,
    anonymous,
    liveResults,
    closesAt,
    options: buildOptions(values),
    config: buildConfig(values),
    quorumPercent: parseNonNegativeInteger(values.quorumPercent).value ?? null,
    opensAt: values.opensLater ? values.opensAt : null,
  };
}

import type { PollDetail } from '../../../api/schema';
import { i18n } from '../../../i18n';
import { formatNumber } from '../../../i18n/formatNumbers';
import { joinDetails } from '../../../i18n/joinDetails';
import { formatEstimate, formatOption, getLikertLabel, getOptionLabel } from '../pollOptions';
import type { Answer } from './ballotDraft';

/** One line per answered option, in the poll's order. */
function formatEntries<Value>(
  poll: PollDetail,
  entries: Record<string, Value>,
  formatValue: (value: Value) => string,
): string {
  const lines = poll.options.flatMap((option) => {
    const value = entries[option.id];
    return value === undefined ? [] : joinDetails(formatOption(option), formatValue(value));
  });
  return lines.join('\n');
}

export function formatAnswer(poll: PollDetail, answer: Answer): string {
  const getLabel = (optionId: string) => getOptionLabel(poll, optionId);

  switch (answer.kind) {
    case 'single_choice':
      return getLabel(answer.optionId);
    case 'multiple_choice':
    case 'approval':
      return joinDetails(...answer.optionIds.map(getLabel)) || i18n.t('ballots.none');
    case 'ranked':
      return answer.optionIds
        .map((id, index) => joinDetails(formatNumber(index + 1), getLabel(id)))
        .join('\n');
    case 'yes_no':
    case 'yes_no_abstain':
      return i18n.t(`ballots.choices.${answer.choice}`);
    case 'scoring':
      return formatEntries(poll, answer.scores, formatNumber);
    case 'likert':
      return getLikertLabel(answer.value);
    case 'date':
      return formatEntries(poll, answer.availability, (choice) =>
        i18n.t(`ballots.choices.${choice}`),
      );
    case 'budget':
      return formatEntries(poll, answer.points, formatNumber);
    case 'feature_feedback':
      return formatEntries(poll, answer.feedback, ({ vote }) => i18n.t(`ballots.choices.${vote}`));
    case 'open_text':
      return answer.text;
    case 'numeric_estimate':
      return formatEstimate(poll, answer.value);
  }
}

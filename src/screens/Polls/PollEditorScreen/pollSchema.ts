import dayjs from 'dayjs';
import { z } from 'zod';
import { LIMITS } from '../../../api/limits';
import { i18n } from '../../../i18n';
import { parseDecimal } from '../../../utils/numbers';
import { addFieldError, findLengthError, findWholeNumberError } from '../../../utils/validation';
import { parseEstimate } from '../parseEstimate';
import { formatOption } from '../pollOptions';
import { buildOptions } from './buildPollContent';
import type { PollValues } from './pollValues';

function checkOptions(values: PollValues, context: z.RefinementCtx): void {
  const options = buildOptions(values);
  const labels = options.map((option) =>
    formatOption(option).normalize('NFC').trim().replace(/\s+/g, ' ').toLowerCase(),
  );

  options.forEach((option, index) => {
    const duplicateError =
      labels.indexOf(labels[index] ?? '') < index && i18n.t('pollEditor.duplicate');
    if (values.kind === 'date') {
      addFieldError(context, ['slots', index, 'startsAt'], duplicateError);
    } else {
      addFieldError(
        context,
        ['options', index, 'label'],
        findLengthError(option.label, { ...LIMITS.OptionContent.label, minLength: 1 }) ??
          duplicateError,
      );
    }
  });
}

function findBoundError(text: string): string | undefined {
  return parseEstimate(text, LIMITS.EstimateAnswer.value).errorMessage;
}

function checkEstimateRange(
  { unit, minimum, maximum }: PollValues,
  context: z.RefinementCtx,
): void {
  const [lower, upper] = [parseDecimal(minimum), parseDecimal(maximum)];
  addFieldError(context, ['unit'], findLengthError(unit, LIMITS.EstimateConfig.unit));
  addFieldError(context, ['minimum'], findBoundError(minimum));
  addFieldError(context, ['maximum'], findBoundError(maximum));
  if (!lower.error && !upper.error && lower.value >= upper.value) {
    addFieldError(context, ['maximum'], i18n.t('pollEditor.rangeOrder'));
  }
}

function checkConfig(values: PollValues, context: z.RefinementCtx): void {
  if (values.kind === 'multiple_choice') {
    addFieldError(
      context,
      ['maxChoices'],
      findWholeNumberError(values.maxChoices, { minimum: 1, maximum: values.options.length }),
    );
  } else if (values.kind === 'budget') {
    addFieldError(
      context,
      ['budgetTotal'],
      findWholeNumberError(values.budgetTotal, LIMITS.BudgetConfig.total),
    );
  } else if (values.kind === 'numeric_estimate') {
    checkEstimateRange(values, context);
  }
}

export const POLL_SCHEMA = z.custom<PollValues>().superRefine((values, context) => {
  const limits = LIMITS.PollContent;
  const closesAt = dayjs(values.closesAt);
  const opensInPast = values.opensLater && dayjs().isAfter(values.opensAt);
  const isScheduleValid =
    closesAt.isAfter(dayjs()) && (!values.opensLater || closesAt.isAfter(values.opensAt));

  addFieldError(context, ['question'], findLengthError(values.question, limits.question));
  addFieldError(context, ['description'], findLengthError(values.description, limits.description));
  addFieldError(
    context,
    ['quorumPercent'],
    values.quorumPercent.trim() && findWholeNumberError(values.quorumPercent, limits.quorumPercent),
  );
  addFieldError(context, ['opensAt'], opensInPast && i18n.t('pollEditor.opensInPast'));
  addFieldError(context, ['closesAt'], !isScheduleValid && i18n.t('pollEditor.invalidSchedule'));
  checkOptions(values, context);
  checkConfig(values, context);
});

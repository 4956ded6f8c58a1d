import type { z } from 'zod';
import { LIMITS } from '../../../../api/limits';
import type { EstimateConfig } from '../../../../api/schema';
import { i18n } from '../../../../i18n';
import { formatNumber } from '../../../../i18n/formatNumbers';
import { joinDetails } from '../../../../i18n/joinDetails';
import { formatDecimalInput, parseDecimal } from '../../../../utils/numbers';
import { addFieldError, findLengthError } from '../../../../utils/validation';
import type { AnswerResult } from '../../ballots/answerParts';
import { NO_OPTIONS } from '../../editor/optionEditors';
import type { PollValues } from '../../editor/pollValues';
import type { PollKindDefinition } from '../definition';
import { EstimateBallot } from './EstimateBallot';
import { EstimateFields } from './EstimateFields';
import { EstimateResult } from './EstimateResult';
import { formatRange } from './formatRange';
import { listBinRows } from './listBinRows';
import { parseEstimate } from './parseEstimate';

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

function buildEstimateAnswer(config: EstimateConfig, text: string): AnswerResult {
  const { value, errorMessage } = parseEstimate(text, {
    minimum: config.min ?? LIMITS.EstimateAnswer.value.minimum,
    maximum: config.max ?? LIMITS.EstimateAnswer.value.maximum,
  });
  return value === undefined ? { errorMessage } : { answer: { kind: 'numeric_estimate', value } };
}

function formatEstimate({ unit }: EstimateConfig, value: number): string {
  return `${formatNumber(value)} ${unit}`.trim();
}

export const numericEstimateKind: PollKindDefinition<'numeric_estimate'> = {
  icon: 'numeric',
  group: 'ask',
  editor: {
    options: NO_OPTIONS,
    ConfigFields: EstimateFields,
    checkConfig: checkEstimateRange,
    buildConfig: ({ kind, unit, minimum, maximum }) => ({
      kind,
      unit,
      min: parseDecimal(minimum).value,
      max: parseDecimal(maximum).value,
    }),
    readConfig: ({ unit, min, max }) => ({
      unit,
      minimum: formatDecimalInput(min),
      maximum: formatDecimalInput(max),
    }),
  },
  ballot: {
    Fields: EstimateBallot,
    describeConfig: (config) =>
      joinDetails(i18n.t('ballots.yourEstimate'), config.unit, formatRange(config)),
    buildAnswer: ({ config }, { text }) => buildEstimateAnswer(config, text),
    readAnswer: ({ value }) => ({ text: formatDecimalInput(value) }),
    formatAnswer: ({ config }, { value }) => formatEstimate(config, value),
  },
  result: {
    Chart: EstimateResult,
    listRows: (_poll, { tally, ballotCount }) => listBinRows(tally.histogram, ballotCount),
    buildVerdict: ({ config }, { tally }) => ({
      style: 'summary',
      title: formatEstimate(config, tally.median ?? 0),
      detail: i18n.t('results.median', {
        minimum: formatNumber(tally.minimum ?? 0),
        maximum: formatNumber(tally.maximum ?? 0),
      }),
    }),
  },
};

import type { MotionAnswer, MotionConfig, MotionTally } from '../../../../api/schema';
import { i18n } from '../../../../i18n';
import { formatNumber } from '../../../../i18n/formatNumbers';
import { getShare } from '../../../../utils/numbers';
import { NO_OPTIONS } from '../../editor/optionEditors';
import type { ResultRow } from '../../results/resultRows';
import type { PollKindDefinition } from '../definition';
import { describeThreshold } from './describeThreshold';
import { MotionBallot } from './MotionBallot';
import { MotionResult } from './MotionResult';
import { ThresholdField } from './ThresholdField';

/** In some languages a count of abstentions needs another word than the ballot's "I abstain". */
const COUNT_LABEL_KEYS = {
  yes: 'ballots.choices.yes',
  no: 'ballots.choices.no',
  abstain: 'results.abstained',
} as const;

function listChoices(kind: MotionConfig['kind']) {
  const ids: MotionAnswer['choice'][] =
    kind === 'yes_no' ? ['yes', 'no'] : ['yes', 'no', 'abstain'];
  return ids.map((id) => ({ id, label: i18n.t(COUNT_LABEL_KEYS[id]) }));
}

function listMotionRows(tally: MotionTally, ballotCount: number): ResultRow[] {
  const counts = { yes: tally.yesCount, no: tally.noCount, abstain: tally.abstainCount };
  return listChoices(tally.kind).map(({ id, label }) => ({
    id,
    label,
    valueText: formatNumber(counts[id]),
    share: getShare(counts[id], ballotCount),
  }));
}

export const yesNoKind: PollKindDefinition<MotionConfig['kind']> = {
  icon: 'thumbs-up-down-outline',
  group: 'decide',
  editor: {
    options: NO_OPTIONS,
    RuleFields: ThresholdField,
    buildConfig: ({ kind, threshold, thresholdBase }) => ({ kind, threshold, thresholdBase }),
    readConfig: ({ threshold, thresholdBase }) => ({ threshold, thresholdBase }),
  },
  ballot: {
    Fields: MotionBallot,
    describeConfig: describeThreshold,
    getPaperMarks: ({ config }) => ({
      choices: listChoices(config.kind),
      minPerPaper: 1,
      maxPerPaper: 1,
    }),
    buildAnswer: ({ config: { kind } }, { choice }) => (choice ? { answer: { kind, choice } } : {}),
    readAnswer: ({ choice }) => ({ choice }),
    formatAnswer: (_poll, { choice }) => i18n.t(`ballots.choices.${choice}`),
  },
  result: {
    Chart: MotionResult,
    listRows: (_poll, { tally, ballotCount }) => listMotionRows(tally, ballotCount),
    buildVerdict: (_poll, { tally }) => ({
      style: tally.passed ? 'passed' : 'failed',
      title: tally.passed ? i18n.t('results.passed') : i18n.t('results.notPassed'),
      detail: describeThreshold(tally),
    }),
  },
};

export const yesNoAbstainKind: PollKindDefinition<MotionConfig['kind']> = {
  ...yesNoKind,
  icon: 'gavel',
};

import { i18n } from '../../../../i18n';
import { formatNumber } from '../../../../i18n/formatNumbers';
import { formatEntries, requireEveryOption } from '../../ballots/answerParts';
import { LABEL_OPTIONS } from '../../editor/optionEditors';
import { getOptionLabel } from '../../pollOptions';
import { buildSingleWinnerVerdict } from '../../results/verdicts';
import type { PollKindDefinition } from '../definition';
import { MAX_SCORE } from './scale';
import { ScoringBallot } from './ScoringBallot';
import { ScoringResult } from './ScoringResult';

export const scoringKind: PollKindDefinition<'scoring'> = {
  icon: 'star-outline',
  group: 'prioritize',
  editor: { options: LABEL_OPTIONS, buildConfig: ({ kind }) => ({ kind }) },
  ballot: {
    Fields: ScoringBallot,
    buildAnswer: (poll, { scores }) =>
      requireEveryOption(poll, scores, { kind: 'scoring', scores }),
    readAnswer: ({ scores }) => ({ scores }),
    formatAnswer: (poll, { scores }) => formatEntries(poll, scores, formatNumber),
  },
  result: {
    Chart: ScoringResult,
    listRows: (poll, { tally }) =>
      tally.options.map(({ optionId, mean }) => ({
        id: optionId,
        label: getOptionLabel(poll, optionId),
        share: (mean ?? 0) / MAX_SCORE,
        valueText: i18n.t('results.mean', { mean: formatNumber(mean ?? 0, 2) }),
      })),
    buildVerdict: (_poll, { tally }, rows) => buildSingleWinnerVerdict(tally.winnerIds, rows),
  },
};

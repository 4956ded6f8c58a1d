import { i18n } from '../../../../i18n';
import { formatPercent } from '../../../../i18n/formatNumbers';
import { getShare } from '../../../../utils/numbers';
import { NO_OPTIONS } from '../../editor/optionEditors';
import { formatVotes } from '../../results/resultRows';
import type { PollKindDefinition } from '../definition';
import { getLikertLabel } from './getLikertLabel';
import { LikertBallot } from './LikertBallot';
import { LikertResult } from './LikertResult';

export const likertKind: PollKindDefinition<'likert'> = {
  icon: 'tune-variant',
  group: 'ask',
  editor: { options: NO_OPTIONS, isStatement: true, buildConfig: ({ kind }) => ({ kind }) },
  ballot: {
    Fields: LikertBallot,
    buildAnswer: (_poll, { likertValue }) =>
      likertValue === null ? {} : { answer: { kind: 'likert', value: likertValue } },
    readAnswer: ({ value }) => ({ likertValue: value }),
    formatAnswer: (_poll, { value }) => getLikertLabel(value),
  },
  result: {
    Chart: LikertResult,
    listRows: (_poll, { tally, ballotCount }) =>
      tally.distribution.map((count, index) => ({
        id: String(index + 1),
        label: getLikertLabel(index + 1),
        valueText: formatVotes(count, ballotCount),
        share: getShare(count, ballotCount),
      })),
    buildVerdict: (_poll, { tally, ballotCount }) => ({
      style: 'summary',
      title: i18n.t('results.agreeShare', { share: formatPercent(tally.agreeCount / ballotCount) }),
      detail: i18n.t('results.disagreeShare', {
        share: formatPercent(tally.disagreeCount / ballotCount),
      }),
    }),
  },
};

import type { LikertTally } from '../../../../api/schema';
import { i18n } from '../../../../i18n';
import { formatPercent } from '../../../../i18n/formatNumbers';
import { joinDetails } from '../../../../i18n/joinDetails';
import { getShare } from '../../../../utils/numbers';
import { NO_OPTIONS } from '../../editor/optionEditors';
import { formatVotes } from '../../results/resultRows';
import type { Verdict } from '../../results/verdicts';
import type { PollKindDefinition } from '../definition';
import { getLikertLabel } from './getLikertLabel';
import { LikertBallot } from './LikertBallot';
import { LikertResult } from './LikertResult';

/** The largest group of answers is the headline. */
function buildLikertVerdict(
  { agreeCount, disagreeCount }: LikertTally,
  ballotCount: number,
): Verdict {
  const neutralCount = ballotCount - agreeCount - disagreeCount;
  const formatShare = (count: number) => formatPercent(count / ballotCount);
  const agreeText = i18n.t('results.agreeShare', { share: formatShare(agreeCount) });
  const disagreeText = i18n.t('results.disagreeShare', { share: formatShare(disagreeCount) });
  const neutralText = i18n.t('results.neutralShare', { share: formatShare(neutralCount) });

  function chooseTitle() {
    if (agreeCount > Math.max(disagreeCount, neutralCount)) return agreeText;
    if (disagreeCount > Math.max(agreeCount, neutralCount)) return disagreeText;
    if (neutralCount > Math.max(agreeCount, disagreeCount)) return neutralText;
    return i18n.t('results.splitOpinion');
  }

  const title = chooseTitle();
  const texts = [agreeText, disagreeText, neutralCount > 0 && neutralText];
  return {
    style: 'summary',
    title,
    detail: joinDetails(...texts.filter((text) => text !== title)),
  };
}

export const likertKind: PollKindDefinition<'likert'> = {
  icon: 'tune-variant',
  group: 'ask',
  editor: { options: NO_OPTIONS, isStatement: true, buildConfig: ({ kind }) => ({ kind }) },
  ballot: {
    Fields: LikertBallot,
    getPaperMarks: () => ({
      choices: [1, 2, 3, 4, 5].map((value) => ({
        id: String(value),
        label: getLikertLabel(value),
      })),
      minPerPaper: 1,
      maxPerPaper: 1,
    }),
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
    buildVerdict: (_poll, { tally, ballotCount }) => buildLikertVerdict(tally, ballotCount),
  },
};

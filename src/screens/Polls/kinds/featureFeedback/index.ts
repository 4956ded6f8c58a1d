import { LIMITS } from '../../../../api/limits';
import { i18n } from '../../../../i18n';
import { joinDetails } from '../../../../i18n/joinDetails';
import { getShare } from '../../../../utils/numbers';
import { findLengthError } from '../../../../utils/validation';
import { type AnswerResult, formatEntries } from '../../ballots/answerParts';
import type { BallotDraft } from '../../ballots/ballotDraft';
import { LABEL_OPTIONS } from '../../editor/optionEditors';
import { getOptionLabel } from '../../pollOptions';
import { formatChoiceCount } from '../../results/resultRows';
import { buildSingleWinnerVerdict } from '../../results/verdicts';
import type { PollKindDefinition } from '../definition';
import { FeedbackBallot } from './FeedbackBallot';
import { FeedbackResult } from './FeedbackResult';

function buildFeedbackAnswer(feedback: BallotDraft['feedback']): AnswerResult {
  const entries = Object.values(feedback);
  const errorMessage = entries
    .map(({ comment }) => findLengthError(comment, LIMITS.Feedback.comment))
    .find(Boolean);
  return errorMessage || entries.length === 0
    ? { errorMessage }
    : { answer: { kind: 'feature_feedback', feedback } };
}

export const featureFeedbackKind: PollKindDefinition<'feature_feedback'> = {
  icon: 'lightbulb-on-outline',
  group: 'ask',
  editor: { options: LABEL_OPTIONS, buildConfig: ({ kind }) => ({ kind }) },
  ballot: {
    Fields: FeedbackBallot,
    buildAnswer: (_poll, { feedback }) => buildFeedbackAnswer(feedback),
    readAnswer: ({ feedback }) => ({ feedback }),
    formatAnswer: (poll, { feedback }) =>
      formatEntries(poll, feedback, ({ vote }) => i18n.t(`ballots.choices.${vote}`)),
  },
  result: {
    Chart: FeedbackResult,
    listRows: (poll, { tally, ballotCount }) =>
      tally.options.map(({ optionId, upCount, downCount }) => ({
        id: optionId,
        label: getOptionLabel(poll, optionId),
        share: getShare(upCount, ballotCount),
        valueText: joinDetails(
          formatChoiceCount('up', upCount),
          formatChoiceCount('down', downCount),
        ),
      })),
    buildVerdict: (_poll, { tally }, rows) => buildSingleWinnerVerdict(tally.winnerIds, rows),
  },
};
